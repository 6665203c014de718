package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func listCredits(user servertest.User) []api.CreditEntry {
	return servertest.ListItems[api.CreditEntry](user.Client, "/credits")
}

func buildCourseEntry(personID, courseID string) api.CreditEntry {
	entry := servertest.BuildCreditEntry(personID)
	entry.CourseID = &courseID

	return entry
}

func TestPutCreditsStoresEveryField(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	expected := buildCourseEntry(user.PersonID, server.CreateCourse().ID)
	expected.Title = `Программа "Кардиология"; DROP TABLE users; -- <b>🫀`
	expected.CertificateURI = new("/files/" + uuid.NewString())
	expected.Provider = "Northern Institute"
	expected.DocumentNumber = "2025-00137"
	expected.SplitGroupID = &expected.ID

	user.PutItems("/credits", expected).RequireNoContent()

	actual := listCredits(user)[0]
	expected.CreatedAt, expected.UpdatedAt = actual.CreatedAt, actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestPutCreditsKeepsCreatedAtOnUpdate(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	user.PutItems("/credits", entry).RequireNoContent()
	expected := listCredits(user)[0].CreatedAt

	entry.Points = 20
	entry.CreatedAt = new(time.Date(2001, 1, 1, 0, 0, 0, 0, time.UTC))
	user.PutItems("/credits", entry).RequireNoContent()

	assert.Equal(t, expected, listCredits(user)[0].CreatedAt)
}

func TestPutCreditsRejectsInvalidField(t *testing.T) {
	t.Parallel()

	cases := map[string]struct {
		field  string
		modify func(*api.CreditEntry)
	}{
		"0 points":          {"points", func(entry *api.CreditEntry) { entry.Points = 0 }},
		"51 points":         {"points", func(entry *api.CreditEntry) { entry.Points = 51 }},
		"empty title":       {"title", func(entry *api.CreditEntry) { entry.Title = "" }},
		"blank title":       {"title", func(entry *api.CreditEntry) { entry.Title = " \u00a0\n" }},
		"long title":        {"title", func(entry *api.CreditEntry) { entry.Title = strings.Repeat("я", 501) }},
		"U+0000 in title":   {"title", func(entry *api.CreditEntry) { entry.Title = "a\x00b" }},
		"unknown kind":      {"kind", func(entry *api.CreditEntry) { entry.Kind = "lecture" }},
		"30 February":       {"completedOn", func(entry *api.CreditEntry) { entry.CompletedOn = "2025-02-30" }},
		"year 0":            {"completedOn", func(entry *api.CreditEntry) { entry.CompletedOn = "0000-01-01" }},
		"unknown course":    {"courseId", func(entry *api.CreditEntry) { entry.CourseID = new(uuid.NewString()) }},
		"malformed id":      {"id", func(entry *api.CreditEntry) { entry.ID = "1 OR 1=1" }},
		"uppercase id":      {"id", func(entry *api.CreditEntry) { entry.ID = "ABCDEF00-0000-4000-8000-000000000000" }},
		"external file URI": {"certificateUri", func(entry *api.CreditEntry) { entry.CertificateURI = new("/files/../a") }},
	}

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			user := servertest.Start(t).CreateSpecialist()
			entry := servertest.BuildCreditEntry(user.PersonID)
			testCase.modify(&entry)

			user.PutItems("/credits", entry).RequireInvalidField("items.0." + testCase.field)
		})
	}
}

func TestPutCreditsCountsTitleLengthInCodePoints(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	entry.Title = strings.Repeat("🫀", 500)

	user.PutItems("/credits", entry).RequireNoContent()
}

func TestPutCreditsAcceptsDateOnceItStartsInUTCPlus14(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.Clock.Set(time.Date(2027, 3, 1, 9, 59, 0, 0, time.UTC))
	user := server.CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	entry.CompletedOn = "2027-03-02"

	user.PutItems("/credits", entry).RequireInvalidField("items.0.completedOn")

	server.Clock.Advance(time.Minute)
	user.PutItems("/credits", entry).RequireNoContent()
}

func TestPutCreditsRejectsCourseAlreadyRecorded(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, course := server.CreateSpecialist(), server.CreateCourse()
	user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID)).RequireNoContent()

	response := user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID))

	assert.Equal(t, "Already recorded", response.RequireError(http.StatusConflict, apperror.AlreadyRecorded).Message)
}

func TestPutCreditsRejectsCourseTwiceInOneRequest(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, course := server.CreateSpecialist(), server.CreateCourse()

	user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID), buildCourseEntry(user.PersonID, course.ID)).
		RequireError(http.StatusConflict, apperror.AlreadyRecorded)
}

func TestPutCreditsRejectsSwappingCoursesOfTwoEntries(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	first := buildCourseEntry(user.PersonID, server.CreateCourse().ID)
	second := buildCourseEntry(user.PersonID, server.CreateCourse().ID)
	user.PutItems("/credits", first, second).RequireNoContent()

	first.CourseID, second.CourseID = second.CourseID, first.CourseID

	user.PutItems("/credits", first, second).RequireError(http.StatusConflict, apperror.AlreadyRecorded)
}

func TestConcurrentPutCreditsRecordCourseOnce(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, course := server.CreateSpecialist(), server.CreateCourse()

	statusCounts := servertest.SendConcurrently(10, func(int) servertest.Response {
		return user.WithIdempotencyKey(uuid.NewString()).PutItems("/credits", buildCourseEntry(user.PersonID, course.ID))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, statusCounts)
}

func TestPutCreditsAcceptsOneCourseForTwoPeople(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, course := server.CreateHR(), server.CreateCourse()
	user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID)).RequireNoContent()

	user.PutItems("/credits", buildCourseEntry(user.CreatePerson(), course.ID)).RequireNoContent()
}

func TestPutCreditsAcceptsCourseWhoseEntryIsDeleted(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, course := server.CreateSpecialist(), server.CreateCourse()
	deleted := buildCourseEntry(user.PersonID, course.ID)
	user.PutItems("/credits", deleted).RequireNoContent()
	user.Delete("/credits/" + deleted.ID).RequireNoContent()

	user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID)).RequireNoContent()
}

func TestPutCreditsAcceptsArchivedCourse(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	course := servertest.BuildCourse()
	course.Status = model.CourseStatusArchived
	server.InsertCourses(course)

	user.PutItems("/credits", buildCourseEntry(user.PersonID, course.ID)).RequireNoContent()
}

func TestPutCreditsRejectsMovingEntryToAnotherPerson(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()
	entry := servertest.BuildCreditEntry(user.PersonID)
	user.PutItems("/credits", entry).RequireNoContent()

	entry.PersonID = user.CreatePerson()

	user.PutItems("/credits", entry).RequireInvalidField("items.0.personId")
}

func TestConcurrentPutCreditsStopAt2000EntriesAPerson(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	buildEntry := func() api.CreditEntry { return servertest.BuildCreditEntry(user.PersonID) }

	statusCounts := servertest.SendConcurrently(5, func(int) servertest.Response {
		return user.PutItems("/credits", servertest.BuildItems(500, buildEntry)...)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 4, http.StatusConflict: 1}, statusCounts)
	user.PutItems("/credits", buildEntry()).RequireError(http.StatusConflict, apperror.RecordLimitReached)
}
