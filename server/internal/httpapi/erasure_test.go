package httpapi_test

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/testredis"
)

// sharedTables hold no data of any user. Every other table must be filled by createUserWithRowsInEveryTable.
var sharedTables = []string{"articles", "catalog_clocks", "courses", "schema_migrations", "specialties"}

func createUserWithRowsInEveryTable(server *servertest.Server, email string) servertest.User {
	user := server.SignIn(email)
	user.PersonID = user.CreatePerson()

	user.CreateCertificate(servertest.BuildPDF(1000))
	user.CreateThread()
	user.PutItems("/plan", servertest.BuildPlanItem(user.PersonID, server.CreateCourse().ID)).RequireNoContent()
	user.PutItems("/reminders", servertest.BuildReminder(user.PersonID)).RequireNoContent()
	user.WithIdempotencyKey(uuid.NewString()).
		PutItems("/education", servertest.BuildEducationRecord(user.PersonID)).
		RequireNoContent()
	requestCode(server, email).RequireNoContent()

	return user
}

// readUserTables returns the rows of every table that is not shared, as found in the schema.
func readUserTables(server *servertest.Server) map[string][]string {
	tables := server.ReadTables()
	for _, table := range sharedTables {
		delete(tables, table)
	}

	return tables
}

// listStoredPaths returns every file and directory under FILE_DIRECTORY.
func listStoredPaths(t *testing.T, server *servertest.Server) []string {
	var paths []string

	err := fs.WalkDir(os.DirFS(server.Settings.FileDirectory), ".", func(path string, _ fs.DirEntry, err error) error {
		paths = append(paths, path)

		return err
	})
	require.NoError(t, err)

	return paths
}

func deleteAccount(user servertest.User) {
	user.Delete("/account").RequireStatus(http.StatusAccepted)
}

func TestDeleteAccountEndsAccessOnEveryDevice(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	otherDevice := server.SignIn(user.Email)

	deleteAccount(user)

	otherDevice.Get("/credits").RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
}

func TestTokenReportsDeletedAccountAfterErasure(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	deleteAccount(user)

	require.NoError(t, server.App.Accounts.EraseDeletedAccounts(t.Context()))

	user.Get("/credits").RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
}

func TestSignInAfterDeletionStartsEmptyAccount(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	deleted := createUserWithRowsInEveryTable(server, signInEmail)
	deleteAccount(deleted)

	result := servertest.Decode[api.VerifyResult](verifyCode(server, receiveCode(server)))

	assert.True(t, result.IsNew)
	assert.NotEqual(t, deleted.ID, result.UserID)
	assert.Empty(t, servertest.ListItems[api.CreditEntry](server.NewClient().WithToken(result.Token), "/credits"))
}

func TestErasureFixtureFillsEveryUserTable(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	createUserWithRowsInEveryTable(server, signInEmail)
	deleteAccount(server.CreateUser(model.RoleSpecialist))

	for table, rows := range readUserTables(server) {
		assert.NotEmpty(t, rows, "add table %s to createUserWithRowsInEveryTable or to sharedTables", table)
	}
}

func TestErasureEmptiesEveryUserTable(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	deleteAccount(createUserWithRowsInEveryTable(server, signInEmail))

	require.NoError(t, server.App.Accounts.EraseDeletedAccounts(t.Context()))

	for table, rows := range readUserTables(server) {
		assert.Empty(t, rows, table)
	}
}

func TestErasureRemovesFiles(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.CreateSpecialist().CreateCertificate(servertest.BuildPDF(1000))
	expected := listStoredPaths(t, server)
	deleteAccount(createUserWithRowsInEveryTable(server, signInEmail))
	require.NotEqual(t, expected, listStoredPaths(t, server))

	require.NoError(t, server.App.Accounts.EraseDeletedAccounts(t.Context()))

	assert.Equal(t, expected, listStoredPaths(t, server))
}

func TestErasureKeepsNewAccountWithSameEmail(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	deleteAccount(createUserWithRowsInEveryTable(server, signInEmail))
	deletedRows := readUserTables(server)
	createUserWithRowsInEveryTable(server, signInEmail)
	allRows := readUserTables(server)

	require.NoError(t, server.App.Accounts.EraseDeletedAccounts(t.Context()))

	for table, remainingRows := range readUserTables(server) {
		assert.ElementsMatch(t, allRows[table], slices.Concat(remainingRows, deletedRows[table]), table)
	}
}

func TestErasureKeepsConsultantWorkWithoutLink(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	consultant := server.CreateUser(model.RoleConsultant)
	threadID := server.CreateSpecialist().CreateThread()
	consultant.AddMessage(threadID, "They do.")
	consultant.WithIdempotencyKey(uuid.NewString()).
		PutItems("/support/articles", servertest.BuildArticle()).
		RequireNoContent()
	deleteAccount(consultant)

	require.NoError(t, server.App.Accounts.EraseDeletedAccounts(t.Context()))

	tables := server.ReadTables()
	assert.Len(t, tables["articles"], 1)
	assert.Len(t, tables["messages"], 2)
	assert.NotContains(t, fmt.Sprint(tables), consultant.ID)
	assert.NotContains(t, fmt.Sprint(tables), consultant.Email)
}

func TestErasureRequestOutlivesRedisKeys(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	deleteAccount(createUserWithRowsInEveryTable(server, signInEmail))
	redisClient := testredis.Connect(t, server.Settings.RedisURL)
	require.NoError(t, testredis.DeleteNamespace(redisClient, server.Settings.RedisNamespace))

	server.StartWorker()

	servertest.WaitUntil(t, "the user is erased", func() bool { return server.CountRows(&model.User{}) == 0 })
}

func TestRunningWorkerErasesAccountAfterRedisKeysAreLost(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	redisClient, namespace := testredis.Connect(t, server.Settings.RedisURL), server.Settings.RedisNamespace
	server.StartWorker()
	servertest.WaitUntil(t, "the worker's queue exists", func() bool {
		return redisClient.SIsMember(t.Context(), "asynq:queues", namespace).Val()
	})

	require.NoError(t, testredis.DeleteNamespace(redisClient, namespace))
	deleteAccount(createUserWithRowsInEveryTable(server, signInEmail))

	servertest.WaitUntil(t, "the user is erased", func() bool { return server.CountRows(&model.User{}) == 0 })
}
