package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/config"
)

func setRequiredVariables(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/pentad")
	t.Setenv("JWT_SECRET", strings.Repeat("s", 32))
	t.Setenv("FILE_DIRECTORY", "/var/lib/pentad")
	t.Setenv("SMTP_HOST", "smtp.example.com")
	t.Setenv("MAIL_FROM", "no-reply@example.com")
}

func TestDefaultHTTPAddressIsLoopback(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("HTTP_ADDRESS", "")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.HTTPAddress)
}

func TestSMTPDefaultsToSTARTTLS(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("SMTP_TLS", "")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTPTLS)
}

func TestShortSecretIsRejectedWithoutItsValue(t *testing.T) {
	secret := strings.Repeat("s", 31)

	setRequiredVariables(t)
	t.Setenv("JWT_SECRET", secret)

	_, err := config.LoadServer()

	assert.EqualError(t, err, "JWT_SECRET must have at least 32 bytes, got 31")
}

func TestTrustedProxiesIsListOfNetworks(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/24,::1/128")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t,
		[]netip.Prefix{netip.MustParsePrefix("10.0.0.0/24"), netip.MustParsePrefix("::1/128")},
		settings.TrustedProxies,
	)
}
