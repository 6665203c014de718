package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
)

func TestRepeatedKeyDoesNotUndoLaterEdit(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	firstWrite := user.WithIdempotencyKey(uuid.NewString())
	firstWrite.PutItems("/credits", entry).RequireNoContent()

	edited := entry
	edited.Points = 30
	user.PutFields("/credits", edited, "points").RequireNoContent()

	firstWrite.PutItems("/credits", entry).RequireNoContent()

	assert.Equal(t, 30, listCredits(user)[0].Points)
}

func TestRepeatedKeySucceedsAfterRecordIsDeleted(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	write := user.WithIdempotencyKey(uuid.NewString())
	write.PutItems("/credits", entry).RequireNoContent()
	user.Delete("/credits/" + entry.ID).RequireNoContent()

	write.PutItems("/credits", entry).RequireNoContent()

	assert.Empty(t, listCredits(user))
}

func TestRepeatedKeyRepeatsRejection(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	secondPerson := servertest.BuildPerson()
	write := user.WithIdempotencyKey(uuid.NewString())
	expected := write.PutItems("/people", secondPerson).RequireError(http.StatusConflict, apperror.PersonLimitReached)
	user.Put("/account", api.AccountUpdate{Role: "hr"}).RequireNoContent()

	actual := write.PutItems("/people", secondPerson).RequireError(http.StatusConflict, apperror.PersonLimitReached)

	assert.Equal(t, expected, actual)
	assert.Len(t, listPeople(user), 1)
}

func TestConcurrentRequestsWithOneKeyWriteOnce(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	write := user.WithIdempotencyKey(uuid.NewString())

	statusCounts := servertest.SendConcurrently(10, func(int) servertest.Response {
		return write.PutItems("/credits", servertest.BuildCreditEntry(user.PersonID))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, statusCounts)
	assert.Len(t, listCredits(user), 1)
}

func TestKeysOfTwoUsersAreIndependent(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	key := uuid.NewString()

	for _, user := range []servertest.User{server.CreateSpecialist(), server.CreateSpecialist()} {
		user.WithIdempotencyKey(key).PutItems("/credits", servertest.BuildCreditEntry(user.PersonID)).RequireNoContent()

		assert.Len(t, listCredits(user), 1)
	}
}
