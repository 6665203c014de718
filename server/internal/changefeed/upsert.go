package changefeed

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
)

// FindStoredRows returns, by id, the live rows of scope that the items of an upsert name.
// It fails with InvalidField for a repeated id, and with RecordDeleted for the id of a deleted row.
func FindStoredRows[T Row](scope *gorm.DB, items []T) (map[string]T, error) {
	ids := make([]string, 0, len(items))

	for index, item := range items {
		id := item.FeedEntry().ID
		if slices.Contains(ids, id) {
			return nil, apperror.NewInvalidItem(index, "id", "must not repeat within a request")
		}

		ids = append(ids, id)
	}

	// GORM allocates 20 rows for a slice without capacity, and most writes have one item.
	rows := make([]T, 0, len(ids))

	if err := scope.Where("id IN ?", ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find stored rows: %w", err)
	}

	rowsByID := make(map[string]T, len(rows))

	for _, row := range rows {
		entry := row.FeedEntry()
		if entry.IsDeleted {
			return nil, apperror.New(apperror.RecordDeleted, "record %s is deleted", entry.ID)
		}

		rowsByID[entry.ID] = row
	}

	return rowsByID, nil
}
