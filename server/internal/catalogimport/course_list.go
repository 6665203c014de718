package catalogimport

import (
	"cmp"
	"fmt"

	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

// courseKey identifies a course in a file, which has no ids.
type courseKey struct {
	code      string
	startDate model.Date
}

func buildCourseKey(course *model.Course) courseKey {
	return courseKey{code: course.Code, startDate: course.StartDate}
}

// optionalTexts are the course fields that a file may omit.
var optionalTexts = []struct {
	fieldName string
	access    func(course *model.Course) *string
}{
	{fieldDescription, func(course *model.Course) *string { return &course.Description }},
	{importfield.Provider.Name, func(course *model.Course) *string { return &course.Provider }},
	{fieldCity, func(course *model.Course) *string { return &course.City }},
	{fieldPrice, func(course *model.Course) *string { return &course.PriceText }},
	{fieldRegistrationURL, func(course *model.Course) *string { return &course.RegistrationURL }},
}

// courseList is a parsed file.
type courseList struct {
	courses        []*model.Course
	rowErrors      []*spreadsheet.Error
	ignoredColumns []string
	// absentFields holds the optional fields that the file has no column for.
	absentFields    map[string]bool
	invalidRowCount int
	// invalidCodes holds the code of each invalid row, or unknownCode.
	invalidCodes map[string]bool
}

// unknownCode stands for an invalid row that could be about any course.
const unknownCode = ""

func parseCourseList(
	file spreadsheet.File, options spreadsheet.Options, specialties []model.Specialty,
) (*courseList, error) {
	table, err := spreadsheet.Read(file, courseSchema, options)
	if err != nil {
		return nil, err
	}

	list := &courseList{
		ignoredColumns: table.IgnoredColumns,
		absentFields:   map[string]bool{},
		invalidCodes:   map[string]bool{},
	}
	for _, text := range optionalTexts {
		list.absentFields[text.fieldName] = !table.HasField(text.fieldName)
	}

	specialtyIndex := importfield.NewSpecialtyIndex(specialties)
	firstRows := make(map[courseKey]courseRow, len(table.Rows))

	for _, row := range table.Rows {
		course := parseCourseRow(row, specialtyIndex)
		key := buildCourseKey(course)

		if first, isRepeated := firstRows[key]; row.IsValid() && isRepeated {
			first.merge(courseRow{row, course})
		} else if row.IsValid() {
			firstRows[key] = courseRow{row, course}
			list.courses = append(list.courses, course)
		}

		if !row.IsValid() {
			list.addInvalidRow(row, course.Code)
		}
	}

	return list, nil
}

func (l *courseList) addInvalidRow(row *spreadsheet.Row, code string) {
	if row.Errors()[0].Code == spreadsheet.CodeExtraCells {
		code = unknownCode
	}

	l.invalidCodes[code] = true
	l.invalidRowCount++
	l.rowErrors = append(l.rowErrors, row.Errors()...)
}

type courseRow struct {
	row    *spreadsheet.Row
	course *model.Course
}

// merge adds a later row of the same course, as in a list with one row for each specialty.
// The later row may add specialties and fill blank cells. Any other difference makes it invalid.
func (r courseRow) merge(later courseRow) {
	merged := *r.course

	for _, text := range optionalTexts {
		mergedText, laterText := text.access(&merged), text.access(later.course)
		*mergedText = cmp.Or(*mergedText, *laterText)
		*laterText = cmp.Or(*laterText, *mergedText)
	}

	if fieldName := findDifferentField(&merged, later.course); fieldName != "" {
		message := fmt.Sprintf("%s contradicts row %d, which has the same code and start date", fieldName, r.row.Number)
		later.row.AddError(fieldName, spreadsheet.CodeConflictingValues, message)

		return
	}

	merged.SpecialtyIDs = importfield.MergeIDs(merged.SpecialtyIDs, later.course.SpecialtyIDs)
	*r.course = merged
}

// findDifferentField compares every imported field except the key and the specialties. It returns "" if all are equal.
func findDifferentField(first, second *model.Course) string {
	switch {
	case first.Title != second.Title:
		return importfield.Title.Name
	case first.Kind != second.Kind:
		return importfield.Kind.Name
	case first.Format != second.Format:
		return fieldFormat
	case first.Points != second.Points:
		return importfield.Points.Name
	case first.EndDate != second.EndDate:
		return fieldEndDate
	}

	for _, text := range optionalTexts {
		if *text.access(first) != *text.access(second) {
			return text.fieldName
		}
	}

	return ""
}
