package catalogimport

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"pentad/server/internal/model"
)

// ErrUnknownCode means that no course has the code given to SetStatus.
var ErrUnknownCode = errors.New("no course has the code")

// SetStatus archives or activates the courses with code by hand, and returns how many changed.
// A course archived this way stays archived when an import lists it.
func SetStatus(ctx context.Context, db *gorm.DB, code string, status model.CourseStatus) (changedCount int, err error) {
	var changes changeSet

	isArchivedByEditor := status == model.CourseStatusArchived

	err = updateCatalog(ctx, db, func(w catalogWrite) error {
		var courses []*model.Course
		if err := w.tx.Where("code = ?", code).Find(&courses).Error; err != nil {
			return fmt.Errorf("load courses with code %q: %w", code, err)
		}

		if len(courses) == 0 {
			return fmt.Errorf("%w %q", ErrUnknownCode, code)
		}

		for _, course := range selectCurrentRuns(courses) {
			if course.Status != status || course.IsArchivedByEditor != isArchivedByEditor {
				course.Status, course.IsArchivedByEditor = status, isArchivedByEditor
				changes.changed = append(changes.changed, course)
			}
		}

		return w.writeChanges(ctx, changes, Options{})
	})
	if err != nil {
		return 0, err
	}

	return len(changes.changed), nil
}

// selectCurrentRuns omits the dates that an import archived, unless the code has no other.
// Archiving a code and then activating it therefore restores no cancelled date.
func selectCurrentRuns(courses []*model.Course) []*model.Course {
	current := slices.DeleteFunc(slices.Clone(courses), func(course *model.Course) bool {
		return course.Status == model.CourseStatusArchived && !course.IsArchivedByEditor
	})
	if len(current) == 0 {
		return courses
	}

	return current
}
