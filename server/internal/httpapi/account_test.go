package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func getAccount(user servertest.User) api.Account {
	return servertest.Decode[api.Account](user.Get("/account"))
}

func TestAccountIsNewUntilFirstPerson(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleSpecialist)

	user.Put("/account", api.AccountUpdate{Role: "hr"}).RequireNoContent()
	assert.True(t, getAccount(user).IsNew)

	user.CreatePerson()
	assert.False(t, getAccount(user).IsNew)
}

func TestAccountIsNotNewAfterLastPersonIsDeleted(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()

	user.Delete("/people/" + user.PersonID).RequireNoContent()

	assert.False(t, getAccount(user).IsNew)
}

func TestConsultantSkipsOnboarding(t *testing.T) {
	t.Parallel()

	consultant := servertest.Start(t).CreateUser(model.RoleConsultant)

	assert.False(t, getAccount(consultant).IsNew)
}

func TestSpecialistBecomesHR(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.Put("/account", api.AccountUpdate{Role: "hr"}).RequireNoContent()

	assert.Equal(t, api.RoleHr, getAccount(user).Role)
}

func TestHRBecomesSpecialistOnlyWithOnePerson(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()
	secondPersonID := user.CreatePerson()
	update := api.AccountUpdate{Role: "specialist"}

	user.Put("/account", update).RequireError(http.StatusConflict, apperror.RoleChangeBlocked)

	user.Delete("/people/" + secondPersonID).RequireNoContent()
	user.Put("/account", update).RequireNoContent()
}

func TestRoleChangeAndSecondPersonExcludeEachOther(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()

	statusCounts := servertest.SendConcurrently(2, func(index int) servertest.Response {
		if index == 0 {
			return user.Put("/account", api.AccountUpdate{Role: "specialist"})
		}

		return user.PutItems("/people", servertest.BuildPerson())
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, statusCounts)
}

func TestUserCannotBecomeConsultant(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.Put("/account", api.AccountUpdate{Role: "consultant"}).RequireInvalidField("role")
}

func TestRepeatedRoleChangeDoesNotUndoLaterOne(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	firstWrite := user.WithIdempotencyKey(uuid.NewString())
	firstWrite.Put("/account", api.AccountUpdate{Role: "hr"}).RequireNoContent()
	user.Put("/account", api.AccountUpdate{Role: "specialist"}).RequireNoContent()

	firstWrite.Put("/account", api.AccountUpdate{Role: "hr"}).RequireNoContent()

	assert.Equal(t, api.RoleSpecialist, getAccount(user).Role)
}

func TestResponsesForbidCaching(t *testing.T) {
	t.Parallel()

	response := servertest.Start(t).CreateSpecialist().Get("/account")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
