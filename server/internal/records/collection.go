package records

import (
	"fmt"
	"reflect"

	"gorm.io/gorm/clause"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

const writeBatchSize = 100

// Upsert is the content of a PUT. With an UpdateMask, an existing record takes only the named fields of its item.
type Upsert[T any] struct {
	Items      []T
	UpdateMask []string
}

// recordPointer is a pointer to a model T that embeds model.Record.
type recordPointer[T any] interface {
	*T
	Base() *model.Record
}

// change is the effect of one upsert item. A slice of changes has the order of the items.
type change[T any] struct {
	// stored is nil for a new record.
	stored *T
	// row is the record as it will be saved.
	row *T
}

// mergeItems applies each item to its stored record, if there is one. It writes nothing.
func mergeItems[T changefeed.Row](w *accountWrite, upsert Upsert[T], fields updatemask.Fields[T]) ([]change[T], error) {
	storedRows, err := changefeed.FindStoredRows(w.queryOwned(), upsert.Items)
	if err != nil {
		return nil, err
	}

	changes := make([]change[T], len(upsert.Items))

	for index, item := range upsert.Items {
		if stored, exists := storedRows[item.FeedEntry().ID]; exists {
			changes[index] = change[T]{stored: &stored, row: new(fields.Apply(stored, item, upsert.UpdateMask))}
		} else {
			changes[index] = change[T]{row: &item}
		}
	}

	return changes, nil
}

// saveChanges saves the rows that differ from the stored ones. The others keep their updatedAt.
func saveChanges[T any, P recordPointer[T]](w *accountWrite, changes []change[T]) error {
	var rows []T

	for _, change := range changes {
		if !reflect.DeepEqual(change.stored, change.row) {
			rows = append(rows, *change.row)
		}
	}

	return saveRows[T, P](w, rows)
}

// deleteRows marks as deleted the live rows whose column has value, and returns them.
func deleteRows[T any, P recordPointer[T]](w *accountWrite, column, value string) ([]T, error) {
	var rows []T

	if err := w.queryLive().Where(clause.Eq{Column: column, Value: value}).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find rows by %s: %w", column, err)
	}

	for index := range rows {
		P(&rows[index]).Base().IsDeleted = true
	}

	return rows, saveRows[T, P](w, rows)
}

// saveRows is the only writer of owned rows. It gives each row its owner and its own position in the feed.
func saveRows[T any, P recordPointer[T]](w *accountWrite, rows []T) error {
	var newRows, changedRows []T

	for _, row := range rows {
		record := P(&row).Base()
		record.OwnerUserID = w.ownerID
		record.UpdatedAt = w.clock.Next()

		if record.CreatedAt.IsZero() {
			record.CreatedAt = record.UpdatedAt
			newRows = append(newRows, row)
		} else {
			changedRows = append(changedRows, row)
		}
	}

	return changefeed.WriteRows(w.tx, newRows, changedRows, writeBatchSize, nil)
}
