// Package services connects to the developer's PostgreSQL and Redis.
package services

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"pentad/server/internal/database"
)

const defaultDatabaseURL = "postgres://postgres:postgres@localhost:5432/pentad_dev"

// Database is an open, migrated PostgreSQL database.
type Database struct {
	DB  *gorm.DB
	URL string

	address     url.URL
	isTemporary bool
}

// GenerateTemporaryName returns a unique name for a database or a Redis namespace.
func GenerateTemporaryName() string {
	return "pentad_temporary_" + strings.ToLower(rand.Text())
}

// OpenDatabase opens the database at DATABASE_URL, which it creates if necessary.
func OpenDatabase(ctx context.Context) (*Database, error) {
	return openDatabase(ctx, false)
}

// OpenTemporaryDatabase creates a database on the server at DATABASE_URL. Close drops it.
func OpenTemporaryDatabase(ctx context.Context) (*Database, error) {
	return openDatabase(ctx, true)
}

func openDatabase(ctx context.Context, isTemporary bool) (*Database, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return nil, errors.New("DATABASE_URL must be a URL such as " + defaultDatabaseURL)
	}

	if isTemporary {
		address.Path = "/" + GenerateTemporaryName()
	}

	result := &Database{URL: address.String(), address: *address, isTemporary: isTemporary}

	if result.DB, err = result.connect(ctx); err != nil {
		return nil, describeConnectionError("PostgreSQL", address.Redacted(), "DATABASE_URL", err)
	}

	if err := database.Migrate(ctx, result.URL); err != nil {
		result.Close()

		return nil, err
	}

	return result, nil
}

// Close closes the connections, and drops a temporary database.
func (d *Database) Close() {
	database.Close(d.DB)

	if !d.isTemporary {
		return
	}

	if err := d.runAdminStatement(context.Background(), "DROP DATABASE %s WITH (FORCE)"); err != nil {
		fmt.Fprintln(os.Stderr, "drop temporary database:", err)
	}
}

func (d *Database) connect(ctx context.Context) (*gorm.DB, error) {
	db, err := database.Open(ctx, d.URL)

	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != pgerrcode.InvalidCatalogName {
		return db, err
	}

	if err := d.runAdminStatement(ctx, "CREATE DATABASE %s"); err != nil {
		return nil, err
	}

	return database.Open(ctx, d.URL)
}

// runAdminStatement runs format, with the database's name, from the server's maintenance database.
func (d *Database) runAdminStatement(ctx context.Context, format string) error {
	adminAddress := d.address
	adminAddress.Path = "/postgres"

	connection, err := pgx.Connect(ctx, adminAddress.String())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	name := pgx.Identifier{strings.TrimPrefix(d.address.Path, "/")}
	_, err = connection.Exec(ctx, fmt.Sprintf(format, name.Sanitize()))

	return err
}

func describeConnectionError(service, address, variable string, cause error) error {
	return fmt.Errorf("cannot use %s at %s: %w\n\nStart %s, set %s to another address or login, or use `npm run dev:fake`",
		service, address, cause, service, variable)
}
