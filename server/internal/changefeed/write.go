package changefeed

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ProgressFunc receives the number of rows written so far, after each batch.
type ProgressFunc func(writtenCount, totalCount int)

// WriteRows inserts newRows and overwrites changedRows, batchSize rows a statement. reportProgress may be nil.
// The new rows are written separately because a plain INSERT costs less than an upsert, in GORM and in PostgreSQL.
func WriteRows[T any](tx *gorm.DB, newRows, changedRows []T, batchSize int, reportProgress ProgressFunc) error {
	writtenCount, totalCount := 0, len(newRows)+len(changedRows)

	writeBatches := func(rows []T, clauses ...clause.Expression) error {
		for batch := range slices.Chunk(rows, batchSize) {
			if err := tx.Clauses(clauses...).Create(batch).Error; err != nil {
				return fmt.Errorf("write %d rows of %T: %w", len(batch), batch[0], err)
			}

			writtenCount += len(batch)
			if reportProgress != nil {
				reportProgress(writtenCount, totalCount)
			}
		}

		return nil
	}

	if err := writeBatches(newRows); err != nil {
		return err
	}

	return writeBatches(changedRows, clause.OnConflict{UpdateAll: true})
}
