package systemtest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/testprocess"
)

// TestAccountLifecycleOnTwoServersAndTwoWorkers sends each step to the other server.
func TestAccountLifecycleOnTwoServersAndTwoWorkers(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	firstServer, firstURL := d.startServe()
	secondServer, secondURL := d.startServe()
	processes := []*testprocess.Process{firstServer, secondServer, d.startCommand("worker"), d.startCommand("worker")}
	consultant := d.CreateUser(model.RoleConsultant).WithBaseURL(secondURL)
	email := servertest.GenerateEmail()

	servertest.NewClient(t, firstURL).Post("/auth/code", api.CodeRequest{Email: email}).RequireNoContent()
	verifyRequest := api.VerifyRequest{Email: email, Code: servertest.ExtractCode(d.smtp.ListMessages()[0].Body)}
	signIn := servertest.Decode[api.VerifyResult](servertest.NewClient(t, secondURL).Post("/auth/verify", verifyRequest))

	onFirst := servertest.User{Client: servertest.NewClient(t, firstURL).WithToken(signIn.Token)}
	onSecond := servertest.User{Client: onFirst.WithBaseURL(secondURL)}
	onFirst.PersonID = onSecond.CreatePerson()

	content := servertest.BuildPDF(1000)
	assert.Equal(t, content, onSecond.Get(onFirst.CreateCertificate(content)).Body)

	consultant.AddMessage(onFirst.CreateThread(), "They do.")
	servertest.WaitUntil(t, "a worker sends the reply notice", func() bool { return d.countMailTo(email) > 1 })

	onFirst.Delete("/account").RequireStatus(http.StatusAccepted)
	onSecond.Get("/credits").RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
	servertest.WaitUntil(t, "a worker erases the account", func() bool { return d.CountRows(&model.User{}) == 1 })

	for _, process := range processes {
		require.NoError(t, process.Terminate())
		require.NoError(t, process.Wait())
		assert.NotContains(t, process.ReadLog(), `"level":"ERROR"`)
	}

	assert.Zero(t, d.countStoredFiles())
	assert.Equal(t, 2, d.countMailTo(email), "one sign-in code and one reply notice")
}

func (d *deployment) countMailTo(email string) int {
	messageCount := 0

	for _, message := range d.smtp.ListMessages() {
		if message.To == "<"+email+">" {
			messageCount++
		}
	}

	return messageCount
}
