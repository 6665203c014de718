package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"pentad/server/migrations"
)

// Migrate applies the migrations that the database at url lacks.
func Migrate(ctx context.Context, url string) error {
	return runMigrator(ctx, url, (*migrate.Migrate).Up)
}

func runMigrator(ctx context.Context, url string, run func(*migrate.Migrate) error) error {
	// The migrator closes the pool that it is given, so it gets its own.
	pool, err := openPool(ctx, url)
	if err != nil {
		return err
	}
	defer pool.Close()

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}

	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	defer migrator.Close()

	if err := run(migrator); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("run migrations: %w", err)
	}

	return nil
}
