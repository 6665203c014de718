package records

import (
	"fmt"
	"slices"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// A credit of over 50 points is stored as a split group, whose id is that of its first part.
// A write gives the whole credit, and the first part decides for the later ones.
var (
	// partFields depend on how a credit is split, so they change together.
	partFields = []string{"title", "points", "splitGroupId"}
	// sharedFields are equal in all parts.
	sharedFields = []string{"personId", "kind", "completedOn", "certificateUri", "provider", "documentNumber"}
)

// creditChange is the change of an entry that is not a later part.
type creditChange struct {
	change[model.CreditEntry]

	// replacesParts is true if the write's later parts replace the stored ones. Otherwise they are ignored.
	replacesParts bool
}

// alignSplitGroups keeps each split group consistent, even when the device wrote it from a stale copy.
// It adjusts changes, and updates or deletes the stored later parts that changes does not cover.
func alignSplitGroups(w *accountWrite, upsert Upsert[model.CreditEntry], changes []change[model.CreditEntry]) error {
	namesPartField := len(upsert.UpdateMask) == 0 ||
		slices.ContainsFunc(upsert.UpdateMask, func(field string) bool { return slices.Contains(partFields, field) })
	credits := map[string]creditChange{}
	writtenPartIDs := map[string]bool{}

	for index, item := range upsert.Items {
		itemChange := &changes[index]

		if itemChange.stored != nil && getGroupID(itemChange.stored) != getGroupID(&item) {
			return apperror.NewInvalidItem(index, "splitGroupId", "cannot move an entry to another group")
		}

		if getGroupID(&item) == item.ID {
			credits[item.ID] = alignFirstPart(*itemChange, item, namesPartField)

			continue
		}

		credit, exists := credits[getGroupID(&item)]
		if !exists {
			return apperror.NewInvalidItem(index, "splitGroupId", "must be the id of this item or of an earlier first part")
		}

		*itemChange.row = creditEntryFields.Apply(*itemChange.row, item, partFields)
		*itemChange.row = creditEntryFields.Apply(*itemChange.row, *credit.row, sharedFields)

		if credit.replacesParts {
			writtenPartIDs[item.ID] = true
		} else {
			// A row that equals its stored state is neither counted nor saved.
			itemChange.stored = itemChange.row
		}
	}

	return alignStoredParts(w, credits, writtenPartIDs)
}

func alignFirstPart(itemChange change[model.CreditEntry], item model.CreditEntry, namesPartField bool) creditChange {
	if itemChange.stored == nil {
		return creditChange{change: itemChange, replacesParts: true}
	}

	if namesPartField && (itemChange.stored.SplitGroupID != nil || item.SplitGroupID != nil) {
		*itemChange.row = creditEntryFields.Apply(*itemChange.row, item, partFields)
	}

	return creditChange{change: itemChange, replacesParts: namesPartField}
}

func alignStoredParts(w *accountWrite, credits map[string]creditChange, writtenPartIDs map[string]bool) error {
	var groupIDs []string

	for id, credit := range credits {
		if credit.stored != nil && credit.stored.SplitGroupID != nil {
			groupIDs = append(groupIDs, id)
		}
	}

	if len(groupIDs) == 0 {
		return nil
	}

	var parts []model.CreditEntry

	err := w.queryLive().Where("split_group_id IN ? AND id <> split_group_id", groupIDs).Find(&parts).Error
	if err != nil {
		return fmt.Errorf("find parts of split groups: %w", err)
	}

	var changes []change[model.CreditEntry]

	for _, part := range parts {
		if !writtenPartIDs[part.ID] {
			credit := credits[getGroupID(&part)]
			row := creditEntryFields.Apply(part, *credit.row, sharedFields)
			row.IsDeleted = credit.replacesParts
			changes = append(changes, change[model.CreditEntry]{stored: &part, row: &row})
		}
	}

	return saveChanges(w, changes)
}

// getGroupID returns the id of the first part of entry's split group. Any other entry is its own group.
func getGroupID(entry *model.CreditEntry) string {
	if entry.SplitGroupID == nil {
		return entry.ID
	}

	return *entry.SplitGroupID
}
