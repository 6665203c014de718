package systemtest

import (
	"io/fs"
	"maps"
	"net"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/internal/servertest"
	"pentad/server/internal/testnet"
	"pentad/server/internal/testprocess"
)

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

// startServeWithSpecialist returns a specialist whose requests go to a new serve process.
func (d *deployment) startServeWithSpecialist() servertest.User {
	_, url := d.startServe()
	user := d.CreateSpecialist()
	user.Client = user.WithBaseURL(url)

	return user
}

func (d *deployment) countStoredFiles() int {
	fileCount := 0

	// A file may vanish during the walk, which then skips it.
	_ = filepath.WalkDir(d.Settings.FileDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}

		return nil
	})

	return fileCount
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
