package changefeed

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// WriteRows inserts newRows and overwrites changedRows, batchSize rows a statement. reportWritten may be nil.
// The new rows are written separately because a plain INSERT costs less than an upsert, in GORM and in PostgreSQL.
func WriteRows[T any](tx *gorm.DB, newRows, changedRows []T, batchSize int, reportWritten func(rowCount int)) error {
	writeBatches := func(rows []T, clauses ...clause.Expression) error {
		for batch := range slices.Chunk(rows, batchSize) {
			if err := tx.Clauses(clauses...).Create(batch).Error; err != nil {
				return fmt.Errorf("write %d rows of %T: %w", len(batch), batch[0], err)
			}

			if reportWritten != nil {
				reportWritten(len(batch))
			}
		}

		return nil
	}

	if err := writeBatches(newRows); err != nil {
		return err
	}

	return writeBatches(changedRows, clause.OnConflict{UpdateAll: true})
}
