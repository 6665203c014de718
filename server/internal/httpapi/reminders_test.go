package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

func TestPutRemindersStoresEveryField(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	expected := servertest.BuildReminder(user.PersonID)
	expected.Type = api.ReminderTypeUpcomingCourse
	expected.Rule = "2027-03-01T09:00"
	expected.CourseID = new(server.CreateCourse().ID)

	user.PutItems("/reminders", expected).RequireNoContent()

	actual := servertest.ListItems[api.Reminder](user.Client, "/reminders")[0]
	expected.UpdatedAt = actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestPutRemindersRejectsInvalidRule(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	reminder := servertest.BuildReminder(user.PersonID)

	for _, rule := range []string{"weekly", "2027-02-30T09:00", "2027-03-01T25:00", "2027-03-01T09:00/P0D"} {
		reminder.Rule = rule

		user.PutItems("/reminders", reminder).RequireInvalidField("items.0.rule")
	}
}

func TestPutRemindersRequiresCourseForUpcomingCourse(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	reminder := servertest.BuildReminder(user.PersonID)
	reminder.Type = api.ReminderTypeUpcomingCourse

	user.PutItems("/reminders", reminder).RequireInvalidField("items.0.courseId")
}
