package catalogimport

import (
	"fmt"

	"pentad/server/internal/model"
)

// An import may archive one in bulkArchiveDivisor of the courses that have not ended.
const bulkArchiveDivisor = 5

func checkBulkArchive(archived, storedCourses []*model.Course, options Options) error {
	archivedCount := countNotEnded(archived, model.CourseStatusArchived, options.Today)
	activeCount := countNotEnded(storedCourses, model.CourseStatusActive, options.Today)

	if archivedCount*bulkArchiveDivisor > activeCount && !options.AllowBulkArchive {
		return fmt.Errorf("%w: it would archive %d of the %d active courses that have not ended",
			ErrBulkArchive, archivedCount, activeCount)
	}

	return nil
}

func countNotEnded(courses []*model.Course, status model.CourseStatus, today model.Date) int {
	courseCount := 0

	for _, course := range courses {
		if course.Status == status && course.EndDate >= today {
			courseCount++
		}
	}

	return courseCount
}
