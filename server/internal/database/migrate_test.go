package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/database"
	"pentad/server/internal/testdb"
)

func TestMigrateAcceptsCurrentDatabase(t *testing.T) {
	t.Parallel()

	assert.NoError(t, database.Migrate(t.Context(), testdb.Create(t)))
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()

	url := testdb.Create(t)

	require.NoError(t, database.MigrateDown(t.Context(), url))

	tables, err := testdb.Connect(t, url).Migrator().GetTables()
	require.NoError(t, err)
	assert.Equal(t, []string{"schema_migrations"}, tables)
}

func TestCheckMigratedRejectsOlderSchema(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	require.NoError(t, database.CheckMigrated(t.Context(), db))

	require.NoError(t, db.Exec("UPDATE schema_migrations SET version = version - 1").Error)

	assert.ErrorContains(t, database.CheckMigrated(t.Context(), db), "pentad migrate")
}
