package catalogimport

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
)

// batchSize keeps a statement under the parameter limits of PostgreSQL and SQLite.
const batchSize = 500

// updateCatalog runs write in a transaction that holds the catalog's lock.
func updateCatalog(ctx context.Context, db *gorm.DB, write func(tx *gorm.DB, clock *changefeed.Clock) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return changefeed.WithCatalogLock(tx, func(clock *changefeed.Clock) error { return write(tx, clock) })
	})
}

func writeChanges(
	tx *gorm.DB, clock *changefeed.Clock, changes changeSet, reportProgress changefeed.ProgressFunc,
) error {
	updated := slices.Concat(changes.changed, changes.archived)

	for _, course := range slices.Concat(changes.added, updated) {
		course.UpdatedAt = clock.Next()
	}

	return changefeed.WriteRows(tx, changes.added, updated, batchSize, reportProgress)
}

func loadSpecialties(db *gorm.DB) ([]model.Specialty, error) {
	var specialties []model.Specialty
	if err := db.Find(&specialties).Error; err != nil {
		return nil, fmt.Errorf("load specialties: %w", err)
	}

	return specialties, nil
}
