package records

import (
	"fmt"

	"pentad/server/internal/model"
)

// personCourse links a credit entry to a plan item. A person has at most one live row of each for a course.
type personCourse struct {
	personID string
	courseID string
}

// appendLinkedCourse appends the person and course of entry, if it has a course.
func appendLinkedCourse(courses []personCourse, entry *model.CreditEntry) []personCourse {
	if entry.CourseID == nil {
		return courses
	}

	return append(courses, personCourse{personID: entry.PersonID, courseID: *entry.CourseID})
}

// findEntryIDs returns the id of the live credit entry for each of courses that has one.
func findEntryIDs(w *accountWrite, courses []personCourse) (map[personCourse]string, error) {
	entryIDs := map[personCourse]string{}
	if len(courses) == 0 {
		return entryIDs, nil
	}

	var personIDs, courseIDs []string

	for _, course := range courses {
		personIDs = append(personIDs, course.personID)
		courseIDs = append(courseIDs, course.courseID)
	}

	var entries []model.CreditEntry

	err := w.queryLive().
		Select("id", "person_id", "course_id").
		Where("person_id IN ? AND course_id IN ?", personIDs, courseIDs).
		Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("find credit entries by course: %w", err)
	}

	for _, entry := range entries {
		entryIDs[personCourse{personID: entry.PersonID, courseID: *entry.CourseID}] = entry.ID
	}

	return entryIDs, nil
}

// recomputePlanStatuses updates the plan items for courses after a write to their credit entries.
func recomputePlanStatuses(w *accountWrite, courses []personCourse) error {
	if len(courses) == 0 {
		return nil
	}

	ids := make([]string, len(courses))
	for index, course := range courses {
		ids[index] = DerivePlanItemID(course.personID, course.courseID)
	}

	var items []model.PlanItem

	if err := w.queryLive().Where("id IN ?", ids).Find(&items).Error; err != nil {
		return fmt.Errorf("find plan items: %w", err)
	}

	changes := make([]change[model.PlanItem], len(items))
	for index, item := range items {
		changes[index] = change[model.PlanItem]{stored: new(item), row: new(item)}
	}

	return savePlanItems(w, changes)
}

// savePlanItems saves items so that each is done exactly when its person has an entry for its course.
func savePlanItems(w *accountWrite, changes []change[model.PlanItem]) error {
	courses := make([]personCourse, len(changes))
	for index, change := range changes {
		courses[index] = personCourse{personID: change.row.PersonID, courseID: change.row.CourseID}
	}

	entryIDs, err := findEntryIDs(w, courses)
	if err != nil {
		return err
	}

	for index, change := range changes {
		if _, isRecorded := entryIDs[courses[index]]; isRecorded {
			change.row.Status = model.PlanItemStatusDone
		} else if change.row.Status == model.PlanItemStatusDone {
			change.row.Status = model.PlanItemStatusInProgress
		}
	}

	return saveChanges(w, changes)
}
