package catalogimport

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/database"
	"pentad/server/internal/model"
)

const (
	// batchSize keeps a statement under the parameter limits of PostgreSQL and SQLite.
	batchSize = 500
	// copyBatchSize only sets how often progress is reported.
	copyBatchSize = 5000
)

// catalogWrite is a transaction that holds the catalog's lock.
type catalogWrite struct {
	// connection is the one on which tx runs.
	connection *gorm.DB
	tx         *gorm.DB
	clock      *changefeed.Clock
}

func updateCatalog(ctx context.Context, db *gorm.DB, write func(catalogWrite) error) error {
	return db.WithContext(ctx).Connection(func(connection *gorm.DB) error {
		return connection.Session(&gorm.Session{}).Transaction(func(tx *gorm.DB) error {
			return changefeed.WithCatalogLock(tx, func(clock *changefeed.Clock) error {
				return write(catalogWrite{connection: connection, tx: tx, clock: clock})
			})
		})
	})
}

func (w catalogWrite) writeChanges(ctx context.Context, changes changeSet, options Options) error {
	added, updated := changes.added, slices.Concat(changes.changed, changes.archived)

	for _, course := range slices.Concat(added, updated) {
		course.UpdatedAt = w.clock.Next()
	}

	writtenCount, totalCount := 0, len(added)+len(updated)
	reportWritten := func(rowCount int) {
		writtenCount += rowCount

		if options.ReportProgress != nil {
			options.ReportProgress(writtenCount, totalCount)
		}
	}

	if !options.UseCopy {
		return changefeed.WriteRows(w.tx, added, updated, batchSize, reportWritten)
	}

	for batch := range slices.Chunk(added, copyBatchSize) {
		if err := database.CopyRows(ctx, w.connection, batch); err != nil {
			return fmt.Errorf("copy %d courses: %w", len(batch), err)
		}

		reportWritten(len(batch))
	}

	return changefeed.WriteRows(w.tx, nil, updated, batchSize, reportWritten)
}

func loadSpecialties(db *gorm.DB) ([]model.Specialty, error) {
	var specialties []model.Specialty
	if err := db.Find(&specialties).Error; err != nil {
		return nil, fmt.Errorf("load specialties: %w", err)
	}

	return specialties, nil
}
