package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

const tokenLifetime = 90 * 24 * time.Hour

func refreshToken(user servertest.User) servertest.Client {
	return user.WithToken(servertest.Decode[api.RefreshResult](user.Post("/auth/refresh", nil)).Token)
}

func TestTokenLasts90Days(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()

	server.Clock.Advance(tokenLifetime - time.Minute)
	user.Get("/account").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Minute)
	user.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestRefreshedTokenOutlivesOriginal(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	server.Clock.Advance(tokenLifetime / 2)

	refreshed := refreshToken(user)
	server.Clock.Advance(tokenLifetime - time.Minute)
	require.NoError(t, server.App.Accounts.PruneExpired(t.Context()))

	refreshed.Get("/account").RequireStatus(http.StatusOK)
}

func TestEarlierTokenWorksAfterRefresh(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	server.Clock.Advance(time.Hour)

	refreshToken(user)

	user.Get("/account").RequireStatus(http.StatusOK)
}

func TestSignOutEndsEveryTokenOfSession(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	server.Clock.Advance(time.Hour)
	refreshed := refreshToken(user)

	refreshed.Post("/auth/sign-out", nil).RequireNoContent()

	user.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
	refreshed.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestSignOutKeepsOtherDeviceSignedIn(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	otherDevice := server.SignIn(user.Email)

	user.Post("/auth/sign-out", nil).RequireNoContent()

	otherDevice.Get("/account").RequireStatus(http.StatusOK)
}

func TestExistingTokenGetsCurrentRole(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()

	server.SetRole(user.Email, model.RoleConsultant)

	user.Get("/credits").RequireError(http.StatusForbidden, apperror.Forbidden)
}

func TestPruneExpiredDeletesExpiredSession(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.CreateSpecialist()
	server.Clock.Advance(tokenLifetime + time.Minute)

	require.NoError(t, server.App.Accounts.PruneExpired(t.Context()))

	assert.Zero(t, server.CountRows(&model.AuthSession{}))
}

func TestPruneExpiredDeletesAttemptAfterAnHour(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	receiveCode(server)
	server.Clock.Advance(time.Hour + time.Minute)

	require.NoError(t, server.App.Accounts.PruneExpired(t.Context()))

	assert.Zero(t, server.CountRows(&model.SignInAttempt{}))
}

func TestPruneExpiredKeepsLock(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	sendWrongCodes(server, 5)
	server.Clock.Advance(14 * time.Minute)

	require.NoError(t, server.App.Accounts.PruneExpired(t.Context()))

	verifyCode(server, wrongCode).RequireError(http.StatusTooManyRequests, apperror.EmailLocked)
}
