package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
)

func TestFiveFailuresLockOutCorrectCode(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	code := receiveCode(server)

	sendWrongCodes(server, 5)

	body := verifyCode(server, code).RequireError(http.StatusTooManyRequests, apperror.EmailLocked)
	assert.Equal(t, new(15*60), body.RetryAfterSeconds)
}

func TestLockedEmailGetsNoCode(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	sendWrongCodes(server, 5)
	server.Clock.Advance(14 * time.Minute)

	requestCode(server, signInEmail).RequireError(http.StatusTooManyRequests, apperror.EmailLocked)
}

func TestFailuresResetWhenLockEnds(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	sendWrongCodes(server, 5)

	server.Clock.Advance(15 * time.Minute)

	sendWrongCodes(server, 4)
	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)
}

func TestFailuresResetOnSuccess(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	sendWrongCodes(server, 4)

	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)

	sendWrongCodes(server, 5)
}

func TestFailuresSurviveNewCode(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	receiveCode(server)
	sendWrongCodes(server, 4)
	server.Clock.Advance(time.Minute)

	code := receiveCode(server)
	sendWrongCodes(server, 1)

	verifyCode(server, code).RequireError(http.StatusTooManyRequests, apperror.EmailLocked)
}

func TestConcurrentGuessesOnTwoInstancesGetFiveTries(t *testing.T) {
	t.Parallel()

	first := servertest.Start(t)
	instances := []*servertest.Server{first, servertest.StartWith(t, first.Variables)}
	receiveCode(first)

	statusCounts := servertest.SendConcurrently(40, func(index int) servertest.Response {
		return verifyCode(instances[index%2], wrongCode)
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 35}, statusCounts)
}

func TestLockEndsNoAuthSession(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.SignIn(signInEmail)

	sendWrongCodes(server, 5)

	user.Get("/account").RequireStatus(http.StatusOK)
}
