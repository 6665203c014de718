package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"gorm.io/gorm"

	"pentad/server/migrations"
)

// Migrate applies the migrations that the database at url lacks.
func Migrate(ctx context.Context, url string) error {
	return runMigrator(ctx, url, (*migrate.Migrate).Up)
}

// CheckMigrated fails if db lacks a migration of this build. It accepts a newer schema,
// so that the previous build can still start during an upgrade.
func CheckMigrated(ctx context.Context, db *gorm.DB) error {
	// Migrations are numbered from 1 without gaps, so their count is the latest version.
	files, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}

	var version int

	if db = db.WithContext(ctx); db.Migrator().HasTable("schema_migrations") {
		if err := db.Raw("SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version).Error; err != nil {
			return fmt.Errorf("read schema version: %w", err)
		}
	}

	if version < len(files) {
		return fmt.Errorf("the schema at DATABASE_URL has version %d, expected %d: run `pentad migrate`", version, len(files))
	}

	return nil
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
