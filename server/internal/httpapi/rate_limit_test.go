package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
)

func requestCodeFrom(server *servertest.Server, forwardedFor string) servertest.Response {
	return server.NewClient().
		WithHeader("X-Forwarded-For", forwardedFor).
		Post("/auth/code", api.CodeRequest{Email: servertest.GenerateEmail()})
}

func startWithOneSignInRequest(t *testing.T, trustedProxies string) *servertest.Server {
	return servertest.StartWith(t, servertest.Variables{"SIGN_IN_RATE_LIMIT": "1", "TRUSTED_PROXIES": trustedProxies})
}

func TestRateLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()

	server := startWithOneSignInRequest(t, "")
	requestCodeFrom(server, "192.0.2.1").RequireNoContent()

	body := requestCodeFrom(server, "192.0.2.2").RequireError(http.StatusTooManyRequests, apperror.RateLimited)

	assert.Equal(t, new(600), body.RetryAfterSeconds)
}

func TestRateLimitSeparatesAddressesBehindTrustedProxy(t *testing.T) {
	t.Parallel()

	server := startWithOneSignInRequest(t, "127.0.0.1/32")
	requestCodeFrom(server, "192.0.2.1").RequireNoContent()

	requestCodeFrom(server, "192.0.2.2").RequireNoContent()
}

func TestRateLimitIgnoresAddressesThatClientPrepends(t *testing.T) {
	t.Parallel()

	server := startWithOneSignInRequest(t, "127.0.0.1/32")
	requestCodeFrom(server, "192.0.2.1, 10.0.0.7").RequireNoContent()

	requestCodeFrom(server, "192.0.2.2, 10.0.0.7").RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestRateLimitCountsIPv6NetworkAsOneAddress(t *testing.T) {
	t.Parallel()

	server := startWithOneSignInRequest(t, "127.0.0.1/32")
	requestCodeFrom(server, "2001:db8::1").RequireNoContent()

	requestCodeFrom(server, "2001:db8::2").RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestRateLimitExemptsSignedInUsers(t *testing.T) {
	t.Parallel()

	server := startWithOneSignInRequest(t, "")
	requestCode(server, signInEmail).RequireNoContent()
	verifyCode(server, wrongCode).RequireError(http.StatusTooManyRequests, apperror.RateLimited)

	server.CreateSpecialist().Get("/credits").RequireStatus(http.StatusOK)
}

func TestDefaultRateLimitAdmitsClinicBehindOneAddress(t *testing.T) {
	t.Parallel()

	const staffCount, requestsPerSignIn = 200, 3

	client := servertest.Start(t).NewClient()

	// An empty body counts toward the limit like any other, and avoids 600 transactions.
	for range staffCount * requestsPerSignIn {
		client.Post("/auth/verify", nil).RequireStatus(http.StatusBadRequest)
	}
}
