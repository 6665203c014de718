package catalogimport_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

const (
	today        = "2031-01-15"
	pastDate     = "2031-01-10"
	futureDate   = "2031-02-01"
	laterDate    = "2031-03-01"
	courseHeader = "code,start_date,points,title,specialties,kind,format"
)

func readTestFile(t testing.TB, name string) string {
	t.Helper()

	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)

	return string(content)
}

func buildRow(code, startDate string) string {
	return buildRowWithPoints(code, startDate, "6")
}

func buildRowWithPoints(code, startDate, points string) string {
	return strings.Join([]string{code, startDate, points, "ECG", "Cardiology", "event", "online"}, ",")
}

func buildList(rows ...string) string {
	return courseHeader + "\n" + strings.Join(rows, "\n")
}

func buildListOfCodes(codes ...string) string {
	var rows []string
	for _, code := range codes {
		rows = append(rows, buildRow(code, futureDate))
	}

	return buildList(rows...)
}

func buildListWithCity(city string) string {
	return courseHeader + ",city\n" + buildRow("A", futureDate) + "," + city
}

func importCourses(
	t *testing.T, db *gorm.DB, content string, options catalogimport.Options,
) (catalogimport.Summary, error) {
	t.Helper()

	options.Today, options.UseCopy = today, true

	return catalogimport.ImportCourses(t.Context(), db, spreadsheettest.NewFile(content), options)
}

func requireImport(t *testing.T, db *gorm.DB, content string, options catalogimport.Options) catalogimport.Summary {
	t.Helper()

	summary, err := importCourses(t, db, content, options)
	require.NoError(t, err, "row errors: %v", summary.RowErrors)

	return summary
}

// replaceCatalog imports content as the complete list, however much that archives.
func replaceCatalog(t *testing.T, db *gorm.DB, content string) catalogimport.Summary {
	t.Helper()

	return requireImport(t, db, content, catalogimport.Options{AllowBulkArchive: true})
}

func listCourses(t *testing.T, db *gorm.DB) []model.Course {
	t.Helper()

	var courses []model.Course
	require.NoError(t, db.Order("code, start_date").Find(&courses).Error)

	return courses
}

// listStatuses returns each course as "code startDate status".
func listStatuses(t *testing.T, db *gorm.DB) []string {
	t.Helper()

	var lines []string
	for _, course := range listCourses(t, db) {
		lines = append(lines, course.Code+" "+string(course.StartDate)+" "+string(course.Status))
	}

	return lines
}
