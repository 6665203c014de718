package httpapi_test

import (
	"errors"
	"fmt"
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

const (
	signInEmail = "olga@example.com"
	// No generated code has seven digits.
	wrongCode = "0000000"
)

func requestCode(server *servertest.Server, email string) servertest.Response {
	return server.NewClient().Post("/auth/code", api.CodeRequest{Email: email})
}

func verifyCode(server *servertest.Server, code string) servertest.Response {
	return server.NewClient().Post("/auth/verify", api.VerifyRequest{Email: signInEmail, Code: code})
}

// receiveCode requests a code for signInEmail and reads it from the mail.
func receiveCode(server *servertest.Server) string {
	requestCode(server, signInEmail).RequireNoContent()
	messages := server.Mailbox.ListMessages(signInEmail)

	return servertest.ExtractCode(messages[len(messages)-1].Body)
}

func sendWrongCodes(server *servertest.Server, guessCount int) {
	for range guessCount {
		verifyCode(server, wrongCode).RequireError(http.StatusUnauthorized, apperror.InvalidCode)
	}
}

func TestVerifyCodeCreatesAccount(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	result := servertest.Decode[api.VerifyResult](verifyCode(server, receiveCode(server)))

	account := servertest.Decode[api.Account](server.NewClient().WithToken(result.Token).Get("/account"))
	assert.True(t, result.IsNew)
	assert.Equal(t, result.UserID, account.ID)
	assert.Equal(t, signInEmail, account.Email)
	assert.Equal(t, api.RoleSpecialist, account.Role)
}

func TestVerifyCodeReturnsExistingAccount(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.SignIn(signInEmail)
	user.CreatePerson()

	result := servertest.Decode[api.VerifyResult](verifyCode(server, receiveCode(server)))

	assert.Equal(t, user.ID, result.UserID)
	assert.False(t, result.IsNew)
}

func TestRequestCodeTrimsAndLowercasesEmail(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	requestCode(server, "  Olga@Example.COM\n").RequireNoContent()

	assert.Len(t, server.Mailbox.ListMessages(signInEmail), 1)
}

func TestRequestCodeAcceptsOnlyBareAddress(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	for _, email := range []string{
		"",
		"olga",
		"olga@localhost",
		"Olga <olga@example.com>",
		"olga@example.com (home)",
		`"olga"@example.com`,
		"olga@example.com.",
		"olga..l@example.com",
		"olga@example.com, ivan@example.com",
		"olga@example.com\r\nBcc: ivan@example.com",
	} {
		requestCode(server, email).RequireInvalidField("email")
	}
}

func TestRequestCodeWritesInRequestedLanguage(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	server.NewClient().Post("/auth/code", api.CodeRequest{Email: signInEmail, Language: new(api.LanguageRu)}).
		RequireNoContent()

	assert.Equal(t, "Код для входа в Pentad", server.Mailbox.ListMessages(signInEmail)[0].Subject)
}

func TestVerifyCodeStoresLanguage(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	request := api.VerifyRequest{Email: signInEmail, Code: receiveCode(server), Language: new(api.LanguageRu)}

	server.NewClient().Post("/auth/verify", request).RequireStatus(http.StatusOK)

	var user model.User

	require.NoError(t, server.DB.Take(&user).Error)
	assert.Equal(t, model.LanguageRussian, user.Language)
}

func TestCodeHashDependsOnSecret(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	serverWithOtherSecret := servertest.StartWith(t, servertest.Variables{
		"DATABASE_URL": server.Variables["DATABASE_URL"],
		"JWT_SECRET":   "another-" + servertest.JWTSecret,
	})

	verifyCode(serverWithOtherSecret, receiveCode(server)).RequireError(http.StatusUnauthorized, apperror.InvalidCode)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	code := receiveCode(server)

	statusCounts := servertest.SendConcurrently(4, func(int) servertest.Response { return verifyCode(server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statusCounts)
}

func TestCodeWorksOnlyForItsEmail(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	server.NewClient().Post("/auth/verify", api.VerifyRequest{Email: "ivan@example.com", Code: receiveCode(server)}).
		RequireError(http.StatusUnauthorized, apperror.InvalidCode)
}

func TestCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()

	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnauthorized,
	} {
		server := servertest.Start(t)
		code := receiveCode(server)

		server.Clock.Advance(age)

		verifyCode(server, code).RequireStatus(expectedStatus)
	}
}

func TestNewerCodeReplacesOlder(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	olderCode := receiveCode(server)
	server.Clock.Advance(time.Minute)

	newerCode := receiveCode(server)

	verifyCode(server, olderCode).RequireError(http.StatusUnauthorized, apperror.InvalidCode)
	verifyCode(server, newerCode).RequireStatus(http.StatusOK)
}

func TestRequestCodeRefusesResendWithinMinute(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	receiveCode(server)
	server.Clock.Advance(15 * time.Second)

	response := requestCode(server, signInEmail)

	body := response.RequireError(http.StatusTooManyRequests, apperror.CodeRateLimited)
	assert.Equal(t, new(45), body.RetryAfterSeconds)
	assert.Equal(t, "45", response.Header.Get("Retry-After"))
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	servertest.SendConcurrently(10, func(int) servertest.Response { return requestCode(server, signInEmail) })

	assert.Len(t, server.Mailbox.ListMessages(signInEmail), 1)
}

func TestRequestCodeRefusesSixthCodeUntilHourPasses(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)

	for range 5 {
		receiveCode(server)
		server.Clock.Advance(2 * time.Minute)
	}

	body := requestCode(server, signInEmail).RequireError(http.StatusTooManyRequests, apperror.CodeRateLimited)
	assert.Equal(t, new(50*60), body.RetryAfterSeconds)

	server.Clock.Advance(50 * time.Minute)
	requestCode(server, signInEmail).RequireNoContent()
}

func TestRequestCodeSendsAtOnceAfterCodeIsUsed(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)

	requestCode(server, signInEmail).RequireNoContent()
}

func TestFailedSendCountsTowardNoLimit(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.Mailbox.SetFailure(errors.New("connection refused"))

	for range 6 {
		requestCode(server, signInEmail).RequireError(http.StatusServiceUnavailable, apperror.MailUnavailable)
	}

	server.Mailbox.SetFailure(nil)
	requestCode(server, signInEmail).RequireNoContent()
}

func TestFailedSendKeepsEarlierCode(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	code := receiveCode(server)
	server.Clock.Advance(time.Minute)
	server.Mailbox.SetFailure(errors.New("connection refused"))

	requestCode(server, signInEmail).RequireStatus(http.StatusServiceUnavailable)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestLogHoldsNoEmailCodeOrToken(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	code := receiveCode(server)
	token := servertest.Decode[api.VerifyResult](verifyCode(server, code)).Token

	server.NewClient().WithToken(token).Get("/account?token=" + token)
	server.NewClient().Get("/unknown/" + signInEmail)
	requestCode(server, "Olga <"+signInEmail+">")

	log := server.Log.String()
	assert.Contains(t, log, `"route":"/auth/verify"`)
	assert.NotContains(t, log, signInEmail)
	assert.NotContains(t, log, token)
	assert.NotRegexp(t, fmt.Sprintf(`[^\d.]%s\D`, code), log)
}
