// Package testdb gives each test its own migrated PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/database"
	"pentad/server/migrations"
)

const (
	defaultServerURL = "postgres://postgres:postgres@localhost:5432/postgres"
	// Parallel tests share PostgreSQL's default limit of 100 connections.
	maxConnections = 5
)

// Open returns a connection to a new database, which is dropped when the test passes.
func Open(t testing.TB) *gorm.DB {
	t.Helper()

	return Connect(t, Create(t))
}

// Create makes a migrated database on the server at DATABASE_URL and returns its URL.
func Create(t testing.TB) string {
	t.Helper()

	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse DATABASE_URL")

	password, _ := serverURL.User.Password()

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// Connect opens the database at databaseURL until the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()

	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })

	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnections)

	return db
}

// migrator implements pgtestdb.Migrator with the production migrations.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}
