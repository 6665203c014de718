package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func TestWorkerPrunesExpiredAuthSession(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.CreateSpecialist()
	server.Clock.Advance(tokenLifetime + time.Minute)

	server.StartWorker()

	servertest.WaitUntil(t, "the session is pruned", func() bool { return server.CountRows(&model.AuthSession{}) == 0 })
}

func TestWorkerRemovesUnreferencedFile(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	createStoredFile(server.CreateSpecialist())
	// This is the state after a server stops between a deletion's commit and the file's removal.
	require.NoError(t, server.DB.Exec("UPDATE credit_entries SET is_deleted = true").Error)

	server.StartWorker()

	servertest.WaitUntil(t, "the file is removed", func() bool { return len(listFilePaths(t, server)) == 0 })
}
