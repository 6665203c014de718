package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func TestListSpecialtiesReturnsShippedList(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleSpecialist)

	specialties := servertest.Decode[api.SpecialtyList](user.Get("/specialties")).Items

	assert.Len(t, specialties, 154)
	assert.Contains(t, specialties, api.Specialty{
		ID:             "cardiology",
		Name:           "Cardiology",
		NameRu:         "Кардиология",
		EducationLevel: api.EducationLevelHigher,
	})
}

func TestListCoursesReturnsEveryFieldOfArchivedCourse(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	course := servertest.BuildCourse()
	course.City, course.PriceText, course.RegistrationURL = "Kazan", "4,500 ₽", "https://example.com/ecg"
	course.Status = model.CourseStatusArchived
	server.InsertCourses(course)

	actual := servertest.ListItems[api.Course](server.CreateSpecialist().Client, "/courses")[0]

	assert.Equal(t, api.Course{
		ID:              course.ID,
		Code:            course.Code,
		Title:           course.Title,
		Description:     course.Description,
		SpecialtyIDs:    []string{"cardiology"},
		Kind:            api.CourseKindProgram,
		Format:          api.CourseFormatOnline,
		Points:          18,
		StartDate:       "2025-02-10",
		EndDate:         "2025-02-14",
		Provider:        course.Provider,
		City:            "Kazan",
		PriceText:       "4,500 ₽",
		RegistrationURL: "https://example.com/ecg",
		Status:          api.CourseStatusArchived,
		UpdatedAt:       actual.UpdatedAt,
	}, actual)
}

func TestListCoursesGivesTotalCountOnFirstPageOnly(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.InsertCourses(servertest.BuildCourse(), servertest.BuildCourse(), servertest.BuildCourse())
	user := server.CreateSpecialist()

	first := servertest.Decode[api.CoursePage](user.Get("/courses?limit=1"))
	second := servertest.Decode[api.CoursePage](user.Get("/courses?updatedSince=" + first.NextUpdatedSince))

	assert.Equal(t, new(3), first.TotalCount)
	assert.Nil(t, second.TotalCount)
}

func TestListCoursesCompressesPage(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	for range 20 {
		server.CreateCourse()
	}

	response := server.CreateSpecialist().Get("/courses")

	assert.True(t, response.WasCompressed)
}
