package records

import (
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// maxRecordsPerPerson applies to each collection separately.
const maxRecordsPerPerson = 2000

// checkPeople requires that each record belongs to a live person of the account, stays with that person,
// and does not take the person past maxRecordsPerPerson rows in tableName.
func checkPeople[T any](w *accountWrite, tableName string, changes []change[T], getPersonID func(*T) string) error {
	addedCounts := map[string]int{}

	for index, change := range changes {
		personID := getPersonID(change.row)

		// The person of a live record is live, since deleting a person deletes their records.
		if change.stored == nil {
			addedCounts[personID]++
		} else if personID != getPersonID(change.stored) {
			return apperror.NewInvalidItem(index, "personId", "cannot change")
		}
	}

	if len(addedCounts) == 0 {
		return nil
	}

	return checkAddedRecords(w, tableName, addedCounts)
}

// checkAddedRecords takes the number of new records in tableName by person id.
func checkAddedRecords(w *accountWrite, tableName string, addedCounts map[string]int) error {
	var people []struct {
		ID          string
		IsDeleted   bool
		RecordCount int
	}

	err := w.tx.Raw(`
		SELECT id, is_deleted, (
			SELECT count(*) FROM ? WHERE owner_user_id = people.owner_user_id AND person_id = people.id AND NOT is_deleted
		) AS record_count
		FROM people WHERE owner_user_id = ? AND id IN ?`,
		clause.Table{Name: tableName}, w.ownerID, slices.Collect(maps.Keys(addedCounts)),
	).Find(&people).Error
	if err != nil {
		return fmt.Errorf("count records by person: %w", err)
	}

	if len(people) < len(addedCounts) {
		return apperror.New(apperror.NotFound, "personId names no person of this account")
	}

	for _, person := range people {
		if person.IsDeleted {
			return apperror.New(apperror.RecordDeleted, "person %s is deleted", person.ID)
		}

		if person.RecordCount+addedCounts[person.ID] > maxRecordsPerPerson {
			return apperror.New(apperror.RecordLimitReached,
				"person %s may have at most %d records of one type", person.ID, maxRecordsPerPerson)
		}
	}

	return nil
}

// checkCourses requires that each course id is in the catalog. An archived course is accepted.
func checkCourses[T any](w *accountWrite, changes []change[T], getCourseID func(*T) *string) error {
	var courseIDs, knownIDs []string

	for _, change := range changes {
		if courseID := getCourseID(change.row); courseID != nil {
			courseIDs = append(courseIDs, *courseID)
		}
	}

	if len(courseIDs) == 0 {
		return nil
	}

	if err := w.tx.Model(&model.Course{}).Where("id IN ?", courseIDs).Pluck("id", &knownIDs).Error; err != nil {
		return fmt.Errorf("find courses: %w", err)
	}

	for index, change := range changes {
		if courseID := getCourseID(change.row); courseID != nil && !slices.Contains(knownIDs, *courseID) {
			return apperror.NewInvalidItem(index, "courseId", "names no course of the catalog")
		}
	}

	return nil
}
