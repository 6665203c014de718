package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func listPeople(user servertest.User) []api.Person {
	return servertest.ListItems[api.Person](user.Client, "/people")
}

func getTargets(person api.Person) []int {
	return []int{*person.YearlyTarget, *person.CycleTarget, *person.ProgramTarget}
}

func TestPutPeopleStoresEveryField(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleSpecialist)
	expected := servertest.BuildPerson()
	expected.YearlyTarget, expected.CycleTarget, expected.ProgramTarget = new(30), new(144), new(0)
	expected.Department, expected.EmployeeNumber = "Кардиология", "0042"
	expected.PreviousCycles = &[]api.PreviousCycle{
		{StartDate: "2019-03-01", EndDate: "2024-02-28", YearlyTarget: 50, CycleTarget: 250},
	}

	user.PutItems("/people", expected).RequireNoContent()

	actual := listPeople(user)[0]
	expected.OwnerUserID, expected.UpdatedAt = user.ID, actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestPutPeopleIgnoresOwnerInRequest(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user, otherUser := server.CreateUser(model.RoleHR), server.CreateUser(model.RoleHR)
	person := servertest.BuildPerson()
	person.OwnerUserID = otherUser.ID

	user.PutItems("/people", person).RequireNoContent()

	assert.Equal(t, user.ID, listPeople(user)[0].OwnerUserID)
	assert.Empty(t, listPeople(otherUser))
}

func TestPutPeopleAppliesDefaultTargets(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	assert.Equal(t, []int{50, 250, 72}, getTargets(listPeople(user)[0]))
}

func TestPutPeopleAppliesTargetsOfSpecialty(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	specialty := model.Specialty{ID: "cardiology", YearlyTarget: new(30), CycleTarget: new(144)}
	require.NoError(t, server.DB.Updates(&specialty).Error)

	user := server.CreateSpecialist()

	assert.Equal(t, []int{30, 144, 72}, getTargets(listPeople(user)[0]))
}

func TestPutPeopleRejectsInvalidField(t *testing.T) {
	t.Parallel()

	reversedCycle := api.PreviousCycle{StartDate: "2024-01-02", EndDate: "2024-01-01", YearlyTarget: 1, CycleTarget: 1}
	cases := map[string]struct {
		field  string
		modify func(*api.Person)
	}{
		"blank name":        {"displayLabel", func(person *api.Person) { person.DisplayLabel = "  " }},
		"unknown specialty": {"specialtyId", func(person *api.Person) { person.SpecialtyID = "alchemy" }},
		"other level":       {"specialtyId", func(person *api.Person) { person.SpecialtyID = "nursing-secondary" }},
		"zero target":       {"yearlyTarget", func(person *api.Person) { person.YearlyTarget = new(0) }},
		"reversed cycle": {"previousCycles", func(person *api.Person) {
			person.PreviousCycles = &[]api.PreviousCycle{reversedCycle}
		}},
	}

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			user := servertest.Start(t).CreateUser(model.RoleSpecialist)
			person := servertest.BuildPerson()
			testCase.modify(&person)

			user.PutItems("/people", person).RequireInvalidField("items.0." + testCase.field)
		})
	}
}

func TestSpecialistHasOnePerson(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.PutItems("/people", servertest.BuildPerson()).RequireError(http.StatusConflict, apperror.PersonLimitReached)
}

func TestDeletedPersonDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	user.Delete("/people/" + user.PersonID).RequireNoContent()

	user.PutItems("/people", servertest.BuildPerson()).RequireNoContent()
}

func TestConcurrentPutPeopleStopAt200(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleHR)
	user.PutItems("/people", servertest.BuildItems(195, servertest.BuildPerson)...).RequireNoContent()

	statusCounts := servertest.SendConcurrently(20, func(int) servertest.Response {
		return user.WithIdempotencyKey(uuid.NewString()).PutItems("/people", servertest.BuildPerson())
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusConflict: 15}, statusCounts)
	assert.Len(t, listPeople(user), 200)
}
