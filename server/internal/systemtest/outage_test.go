package systemtest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/testnet"
)

// startProxy routes the processes' connections to the service at the URL in variable through a proxy.
func (d *deployment) startProxy(variable string) *testnet.Proxy {
	proxy, url := testnet.StartURLProxy(d.t, d.variables[variable])
	d.variables[variable] = url

	return proxy
}

func TestPostgreSQLOutageUnderLoadLosesNoWrite(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	postgres := d.startProxy("DATABASE_URL")
	user := d.startServeWithSpecialist()
	load := startWriteLoad(t, user)

	// Repeated outages catch writes at different statements.
	for range 5 {
		load.waitForResponses(http.StatusNoContent)
		postgres.StartOutage()
		load.waitForResponses(http.StatusServiceUnavailable)
		postgres.EndOutage()
	}

	load.waitForResponses(http.StatusNoContent)
	load.stop()

	assert.Equal(t, []int{http.StatusNoContent, http.StatusServiceUnavailable}, load.listStatuses())
	assert.Subset(t, listEntryIDs(user.WithBaseURL(d.URL)), load.acknowledgedIDs)
}

func TestOnlyReadinessFailsDuringPostgreSQLOutage(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	postgres := d.startProxy("DATABASE_URL")
	client := d.startServeWithSpecialist()

	postgres.StartOutage()
	client.Get("/healthz").RequireNoContent()
	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, apperror.Unavailable)

	postgres.EndOutage()
	client.Get("/readyz").RequireNoContent()
}

func TestRecordsSyncDuringRedisOutage(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	redis := d.startProxy("REDIS_URL")
	user := d.startServeWithSpecialist()
	load := startWriteLoad(t, user)
	load.waitForResponses(http.StatusNoContent)

	redis.StartOutage()
	load.waitForResponses(http.StatusNoContent)
	load.stop()

	assert.Equal(t, []int{http.StatusNoContent}, load.listStatuses())
	assert.ElementsMatch(t, load.acknowledgedIDs, listEntryIDs(user.Client))
}

func TestServerStartsAndSignsOutWithoutRedis(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	d.startProxy("REDIS_URL").StartOutage()
	user := d.startServeWithSpecialist()

	user.Post("/auth/sign-out", nil).RequireNoContent()

	user.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestAccountDeletedDuringRedisOutageIsErasedAfterIt(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	redis := d.startProxy("REDIS_URL")
	worker := d.startCommand("worker")
	user := d.startServeWithSpecialist()

	redis.StartOutage()
	servertest.WaitUntil(t, "the worker notices the outage", func() bool {
		return strings.Contains(worker.ReadLog(), `"level":"ERROR"`)
	})
	user.Delete("/account").RequireStatus(http.StatusAccepted)
	redis.EndOutage()

	servertest.WaitUntil(t, "the user is erased", func() bool { return d.CountRows(&model.User{}) == 0 })
}

func TestSMTPOutageFailsOnlyCodeRequests(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	smtp := testnet.StartProxy(t, d.smtp.Address)
	d.setSMTPAddress(smtp.Address)
	user := d.startServeWithSpecialist()
	load := startWriteLoad(t, user)
	request := api.CodeRequest{Email: user.Email}

	smtp.StartOutage()
	user.Post("/auth/code", request).RequireError(http.StatusServiceUnavailable, apperror.MailUnavailable)
	load.waitForResponses(http.StatusNoContent)

	smtp.EndOutage()
	user.Post("/auth/code", request).RequireNoContent()
	load.stop()

	assert.Len(t, d.smtp.ListMessages(), 1)
	assert.Equal(t, []int{http.StatusNoContent}, load.listStatuses())
}
