package catalogimport

import (
	"pentad/server/internal/model"
)

// courseMatcher finds the stored course that a listed course updates.
type courseMatcher struct {
	storedByKey   map[courseKey]*model.Course
	movableByCode map[string]*model.Course
}

func newCourseMatcher(list *courseList, storedCourses []*model.Course, today model.Date) courseMatcher {
	listedCounts, storedCounts := countByCode(list.courses), countByCode(storedCourses)
	matcher := courseMatcher{storedByKey: map[courseKey]*model.Course{}, movableByCode: map[string]*model.Course{}}

	for _, stored := range storedCourses {
		matcher.storedByKey[buildCourseKey(stored)] = stored

		// With several runs of one code, nothing says which of them a new date replaces.
		isOnlyRun := storedCounts[stored.Code] == 1 && listedCounts[stored.Code] == 1 && !list.invalidCodes[stored.Code]
		if isOnlyRun && stored.StartDate > today {
			matcher.movableByCode[stored.Code] = stored
		}
	}

	return matcher
}

func (m courseMatcher) findStoredCourse(course *model.Course) *model.Course {
	if stored, exists := m.storedByKey[buildCourseKey(course)]; exists {
		return stored
	}

	return m.movableByCode[course.Code]
}

func countByCode(courses []*model.Course) map[string]int {
	counts := make(map[string]int, len(courses))
	for _, course := range courses {
		counts[course.Code]++
	}

	return counts
}
