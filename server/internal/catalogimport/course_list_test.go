package catalogimport

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

var testSpecialties = []model.Specialty{
	{ID: "cardiology", EducationLevel: model.EducationLevelHigher, Name: "Cardiology", NameRu: "Кардиология"},
}

// parseRowsWith parses one valid row for each of cells, which replace the named field.
func parseRowsWith(t *testing.T, fieldName string, cells ...string) *courseList {
	t.Helper()

	row := map[string]string{
		"code": "A", "title": "ECG", "specialties": "Cardiology", "kind": "event", "format": "online", "points": "6",
		"start_date": "2031-02-08",
	}
	row[fieldName] = ""
	records := [][]string{slices.Sorted(maps.Keys(row))}

	for _, cell := range cells {
		row[fieldName] = cell

		var record []string
		for _, column := range records[0] {
			record = append(record, row[column])
		}

		records = append(records, record)
	}

	file := spreadsheettest.NewFile(spreadsheettest.EncodeCSV(t, records...))

	list, err := parseCourseList(file, spreadsheet.Options{}, testSpecialties)
	require.NoError(t, err)

	return list
}

func TestFormatMatchesWholeTerms(t *testing.T) {
	t.Parallel()

	cellsByFormat := map[model.CourseFormat][]string{
		model.CourseFormatOnline:   {"Заочная", "Заочная с применением ДОТ и ЭО", "Дистанционно", "On-line"},
		model.CourseFormatInPerson: {"Очная", "inPerson", "In-person.", "Очная, без ДОТ"},
		model.CourseFormatMixed:    {"Очно-заочная", "Очная с применением ДОТ", "Hybrid", "Online / in person"},
	}

	for expected, cells := range cellsByFormat {
		for _, cell := range cells {
			assert.Equal(t, expected, parseRowsWith(t, fieldFormat, cell).courses[0].Format, cell)
		}
	}
}

func TestUnknownFormatIsRejected(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 2, parseRowsWith(t, fieldFormat, "Краткосрочная", "not online").invalidRowCount)
}

func TestStartDateCellMayHoldRange(t *testing.T) {
	t.Parallel()

	course := parseRowsWith(t, fieldStartDate, "8–13 февраля 2031").courses[0]

	assert.Equal(t, []model.Date{"2031-02-08", "2031-02-13"}, []model.Date{course.StartDate, course.EndDate})
}

func TestTextFieldsAcceptOnlyTheirMaximumLength(t *testing.T) {
	t.Parallel()

	for fieldName, maxLength := range map[string]int{"title": 500, fieldDescription: 20_000} {
		list := parseRowsWith(t, fieldName, strings.Repeat("я", maxLength), strings.Repeat("я", maxLength+1))

		assert.Equal(t, []string{"3 " + fieldName + " too_long"}, spreadsheettest.FormatErrors(list.rowErrors))
	}
}

func TestRegistrationURLIsNormalized(t *testing.T) {
	t.Parallel()

	for _, scheme := range []string{"https://", "HTTPS://", ""} {
		course := parseRowsWith(t, fieldRegistrationURL, scheme+"www.example.org/ЭКГ?a=1").courses[0]

		assert.Equal(t, "https://www.example.org/ЭКГ?a=1", course.RegistrationURL)
	}
}

func TestRegistrationURLMustBeHTTP(t *testing.T) {
	t.Parallel()

	list := parseRowsWith(t, fieldRegistrationURL, "javascript:alert(1)", "ftp://example.org", "https://", "by phone")

	assert.Equal(t, 4, list.invalidRowCount)
}

func TestRowsOfOneCourseFillEachOthersBlankCells(t *testing.T) {
	t.Parallel()

	list := parseRowsWith(t, fieldCity, "", "Kazan", "")

	assert.Empty(t, list.rowErrors)
	assert.Equal(t, "Kazan", list.courses[0].City)
}

func FuzzParseCourseListGivesOnlyStorableCourses(f *testing.F) {
	f.Add("A;ЭКГ;31.08.36 Кардиология;Программа;Очная;36 ЗЕТ;08.02.2031;13 февраля 2031\n" +
		"A;ЭКГ;all;курс;очно;36;8.2.31;47892\n")

	f.Fuzz(func(t *testing.T, rows string) {
		file := spreadsheettest.NewFile("code;title;specialties;kind;format;points;start_date;end_date\n" + rows)

		list, err := parseCourseList(file, spreadsheet.Options{}, testSpecialties)
		if err != nil {
			require.ErrorAs(t, err, new(*spreadsheet.Error))

			return
		}

		keys := map[courseKey]bool{}

		for _, course := range list.courses {
			require.NotContains(t, []string{course.Code, course.Title, string(course.Kind), string(course.Format)}, "")
			require.NotEmpty(t, course.SpecialtyIDs)
			require.Positive(t, course.Points)
			require.True(t, slices.IsSorted([]model.Date{"1900-01-01", course.StartDate, course.EndDate, "2099-12-31"}))

			keys[buildCourseKey(course)] = true
		}

		require.Len(t, keys, len(list.courses))
	})
}
