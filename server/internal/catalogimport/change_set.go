package catalogimport

import (
	"slices"

	"github.com/google/uuid"

	"pentad/server/internal/model"
)

// changeSet holds the rows to write so that the stored catalog matches a list.
type changeSet struct {
	added          []*model.Course
	changed        []*model.Course
	archived       []*model.Course
	unchangedCount int
}

func buildChangeSet(list *courseList, storedCourses []*model.Course, options Options) changeSet {
	var changes changeSet

	matcher := newCourseMatcher(list, storedCourses, options.Today)
	isListed := make(map[string]bool, len(storedCourses))

	for _, course := range list.courses {
		stored := matcher.findStoredCourse(course)
		if stored == nil {
			// Time-ordered ids append to the primary key's index.
			course.ID = uuid.Must(uuid.NewV7()).String()
			course.Status = model.CourseStatusActive
			changes.added = append(changes.added, course)

			continue
		}

		isListed[stored.ID] = true
		copyStoredFields(course, stored, list.absentFields)

		if isUnchanged(course, stored) {
			changes.unchangedCount++
		} else {
			changes.changed = append(changes.changed, course)
		}
	}

	if options.KeepMissing || list.invalidCodes[unknownCode] {
		return changes
	}

	for _, stored := range storedCourses {
		if stored.Status == model.CourseStatusActive && !isListed[stored.ID] && !list.invalidCodes[stored.Code] {
			archived := *stored
			archived.Status = model.CourseStatusArchived
			changes.archived = append(changes.archived, &archived)
		}
	}

	return changes
}

// copyStoredFields gives course the values that the file does not decide.
func copyStoredFields(course, stored *model.Course, absentFields map[string]bool) {
	course.ID = stored.ID
	course.IsArchivedByEditor = stored.IsArchivedByEditor

	course.Status = model.CourseStatusActive
	if stored.IsArchivedByEditor {
		course.Status = model.CourseStatusArchived
	}

	for _, text := range optionalTexts {
		if absentFields[text.fieldName] {
			*text.access(course) = *text.access(stored)
		}
	}
}

func isUnchanged(course, stored *model.Course) bool {
	return course.StartDate == stored.StartDate &&
		course.Status == stored.Status &&
		slices.Equal(course.SpecialtyIDs, stored.SpecialtyIDs) &&
		findDifferentField(course, stored) == ""
}
