package catalogimport_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/testdb"
)

func TestImportGivesSameCoursesForEveryFileForm(t *testing.T) {
	t.Parallel()

	encodingsByFile := map[string]string{
		"clean.csv":                "",
		"russian-excel.csv":        "",
		"russian-unicode-text.txt": "",
		"russian-workbook.xlsx":    "",
		"row-per-specialty.csv":    "",
		"russian-windows-1251.csv": "windows-1251",
	}

	var expected []model.Course
	require.NoError(t, json.Unmarshal([]byte(readTestFile(t, "expected.json")), &expected))

	for name, encoding := range encodingsByFile {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			db := testdb.Open(t)
			options := catalogimport.Options{Spreadsheet: spreadsheet.Options{Encoding: encoding}}
			requireImport(t, db, readTestFile(t, name), options)

			actual := listCourses(t, db)
			for index := range actual {
				actual[index].ID, actual[index].Status, actual[index].UpdatedAt = "", "", time.Time{}
			}

			assert.ElementsMatch(t, expected, actual)
		})
	}
}

func TestImportMakesOneCourseForEachStartDate(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, readTestFile(t, "two-start-dates.csv"))

	assert.Equal(t, []string{"00417 2031-04-03 active", "00417 2031-10-02 active"}, listStatuses(t, db))
}

func TestImportReportsEveryInvalidRow(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	summary, err := importCourses(t, db, readTestFile(t, "invalid-rows.csv"), catalogimport.Options{})

	require.ErrorIs(t, err, catalogimport.ErrInvalidRows)
	assert.Equal(t, []string{
		"3 specialties unknown_specialty",
		"4 points invalid_integer",
		"5 start_date ambiguous_date",
		"6 end_date conflicting_values",
		"7 start_date invalid_date",
		"8 title required",
		"9 points conflicting_values",
	}, spreadsheettest.FormatErrors(summary.RowErrors))
}

func TestImportWithInvalidRowWritesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	_, err := importCourses(t, db, readTestFile(t, "invalid-rows.csv"), catalogimport.Options{})

	require.ErrorIs(t, err, catalogimport.ErrInvalidRows)
	assert.Empty(t, listCourses(t, db))
}

func TestSkipInvalidImportsValidRows(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	summary := requireImport(t, db, readTestFile(t, "invalid-rows.csv"), catalogimport.Options{SkipInvalid: true})

	assert.Equal(t, 7, summary.SkippedRowCount)
	assert.Equal(t, []string{"00417 2031-04-03 active"}, listStatuses(t, db))
}
