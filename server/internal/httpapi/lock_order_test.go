package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
)

func waitForBlockedTransactions(t *testing.T, server *servertest.Server, expectedCount int) {
	servertest.WaitUntil(t, "the transactions wait for a lock", func() bool {
		var blockedCount int

		require.NoError(t, server.DB.Raw(
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		).Scan(&blockedCount).Error)

		return blockedCount == expectedCount
	})
}

func TestSignInDuringAccountDeletionDoesNotDeadlock(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.SignIn(signInEmail)
	// A new language makes the sign-in update the user's row.
	request := api.VerifyRequest{Email: signInEmail, Code: receiveCode(server), Language: new(api.Language("ru"))}

	tx := server.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec("SELECT 1 FROM users FOR NO KEY UPDATE").Error)

	var (
		group            sync.WaitGroup
		deletion, signIn servertest.Response
	)

	group.Go(func() { deletion = user.Delete("/account") })
	waitForBlockedTransactions(t, server, 1)
	group.Go(func() { signIn = server.NewClient().Post("/auth/verify", request) })
	waitForBlockedTransactions(t, server, 2)
	require.NoError(t, tx.Rollback().Error)
	group.Wait()

	deletion.RequireStatus(http.StatusAccepted)
	signIn.RequireError(http.StatusUnauthorized, apperror.InvalidCode)
}
