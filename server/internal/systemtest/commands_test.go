package systemtest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func TestServeNamesBadSetting(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	badValues := map[string]string{
		"DATABASE_URL":         "mysql://localhost/pentad",
		"REDIS_URL":            "localhost:6379",
		"HTTP_ADDRESS":         "8080",
		"JWT_SECRET":           "too short",
		"FILE_DIRECTORY":       "",
		"SMTP_HOST":            "",
		"SMTP_PORT":            "smtp",
		"SMTP_TLS":             "yes",
		"MAIL_FROM":            "Pentad",
		"TRUSTED_PROXIES":      "proxy.example",
		"SIGN_IN_RATE_LIMIT":   "0",
		"MAINTENANCE_INTERVAL": "48h",
		"SOCKET_PING_INTERVAL": "25",
		"LOG_LEVEL":            "verbose",
	}

	for variable, badValue := range badValues {
		goodValue := d.variables[variable]
		d.variables[variable] = badValue

		_, err := d.startCommand("serve").WaitForURL(t.Context())

		require.ErrorContains(t, err, variable)
		d.variables[variable] = goodValue
	}
}

func TestServeStartsOnlyAfterMigrate(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	require.NoError(t, d.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	require.ErrorContains(t, d.startCommand("serve").Wait(), "run `pentad migrate`")
	require.NoError(t, d.startCommand("migrate").Wait())

	_, url := d.startServe()
	servertest.NewClient(t, url).Get("/readyz").RequireNoContent()
}

func TestSetRoleCreatesConsultant(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)

	require.NoError(t, d.startCommand("user", "set-role", "Expert@Example.com", "consultant").Wait())

	account := servertest.Decode[api.Account](d.SignIn("expert@example.com").Get("/account"))
	assert.Equal(t, api.RoleConsultant, account.Role)
}

func TestSetRoleRejectsUnknownRole(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)

	err := d.startCommand("user", "set-role", "expert@example.com", "admin").Wait()

	require.ErrorContains(t, err, `ROLE must be specialist, hr or consultant, got "admin"`)
	assert.Zero(t, d.CountRows(&model.User{}))
}
