// Package systemtest tests the built pentad command, and the server under outages of its dependencies.
package systemtest

import (
	"context"
	"fmt"
	"maps"
	"net"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/internal/servertest"
	"pentad/server/internal/testnet"
	"pentad/server/internal/testprocess"
)

var binary testprocess.Binary

func TestMain(m *testing.M) {
	exitCode, err := buildAndRunTests(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}

	os.Exit(exitCode)
}

func buildAndRunTests(m *testing.M) (int, error) {
	buildDirectory, err := os.MkdirTemp("", "pentad-test-")
	if err != nil {
		return 1, err
	}
	defer os.RemoveAll(buildDirectory)

	if binary, err = testprocess.Build(context.Background(), buildDirectory); err != nil {
		return 1, err
	}

	return m.Run(), nil
}

// deployment starts pentad processes on the storage of an in-process server, which supplies fixtures and tokens.
type deployment struct {
	*servertest.Server
	smtp *testnet.SMTPServer
	// variables is the environment of the processes that start from now on.
	variables servertest.Variables

	t *testing.T
}

func createDeployment(t *testing.T) *deployment {
	server := servertest.Start(t)
	d := &deployment{Server: server, smtp: testnet.StartSMTPServer(t), variables: maps.Clone(server.Variables), t: t}

	d.variables["HTTP_ADDRESS"] = "127.0.0.1:0"
	d.variables["MAIL_FROM"] = "Pentad <no-reply@pentad.example>"
	d.variables["SMTP_TLS"] = "none"
	d.setSMTPAddress(d.smtp.Address)

	return d
}

func (d *deployment) setSMTPAddress(address string) {
	host, port, err := net.SplitHostPort(address)
	require.NoError(d.t, err)

	d.variables["SMTP_HOST"], d.variables["SMTP_PORT"] = host, port
}

func (d *deployment) startCommand(args ...string) *testprocess.Process {
	process, err := binary.Start(d.variables, args...)
	require.NoError(d.t, err)

	d.t.Cleanup(func() {
		process.Kill()

		if d.t.Failed() {
			d.t.Logf("output of pentad %v:\n%s", args, process.ReadLog())
		}
	})

	return process
}

func (d *deployment) startServe() (process *testprocess.Process, url string) {
	process = d.startCommand("serve")

	url, err := process.WaitForURL(d.t.Context())
	require.NoError(d.t, err)

	return process, url
}

// blockUpdates makes every change to table wait until the returned function is called. Row locks are still granted.
// A write updates its feed's clock last, so blocking that table holds the write just before its commit.
func (d *deployment) blockUpdates(table string) (unblock func()) {
	tx := d.DB.Begin()
	d.t.Cleanup(func() { tx.Rollback() })
	require.NoError(d.t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)

	return func() { require.NoError(d.t, tx.Rollback().Error) }
}

func (d *deployment) waitUntilUpdateIsBlocked() {
	servertest.WaitUntil(d.t, "an UPDATE waits for the table lock", func() bool {
		var isBlocked bool

		require.NoError(d.t, d.DB.Raw(`
			SELECT EXISTS (
				SELECT 1 FROM pg_stat_activity
				WHERE datname = current_database() AND wait_event = 'relation' AND query LIKE 'UPDATE%'
			)`).Scan(&isBlocked).Error)

		return isBlocked
	})
}
