package database

import (
	"context"

	"github.com/golang-migrate/migrate/v4"
)

// MigrateDown reverts every migration.
func MigrateDown(ctx context.Context, url string) error {
	return runMigrator(ctx, url, (*migrate.Migrate).Down)
}
