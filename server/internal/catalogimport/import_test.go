package catalogimport_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/testdb"
)

func TestImportCountsAddedChangedUnchangedAndArchived(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A", "B", "C"))

	list := buildList(buildRow("A", futureDate), buildRowWithPoints("B", futureDate, "8"), buildRow("D", futureDate))
	actual := replaceCatalog(t, db, list)

	expected := catalogimport.Summary{
		AddedCount: 1, ChangedCount: 1, UnchangedCount: 1, ArchivedCount: 1, IgnoredColumns: []string{},
	}
	assert.Equal(t, expected, actual)
}

func TestRepeatedImportChangesNoRow(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, readTestFile(t, "clean.csv"))
	expected := listCourses(t, db)

	replaceCatalog(t, db, readTestFile(t, "clean.csv"))

	assert.Equal(t, expected, listCourses(t, db))
}

func TestChangedCourseKeepsIDAndGetsLaterUpdatedAt(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))
	before := listCourses(t, db)[0]

	replaceCatalog(t, db, buildList(buildRowWithPoints("A", futureDate, "8")))

	after := listCourses(t, db)[0]
	assert.Equal(t, before.ID, after.ID)
	assert.Equal(t, 8, after.Points)
	assert.Greater(t, after.UpdatedAt, before.UpdatedAt)
}

func TestDryRunWritesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	summary := requireImport(t, db, buildListOfCodes("A"), catalogimport.Options{DryRun: true})

	assert.Equal(t, 1, summary.AddedCount)
	assert.Empty(t, listCourses(t, db))
}

func TestImportCanceledWhileWritingWritesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))

	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	options := catalogimport.Options{AllowBulkArchive: true, UseCopy: true, ReportProgress: func(int, int) { cancel() }}
	_, err := catalogimport.ImportCourses(ctx, db, spreadsheettest.NewFile(buildListOfCodes("B")), options)

	require.Error(t, err)
	assert.Equal(t, []string{"A 2031-02-01 active"}, listStatuses(t, db))
}

func TestFailedUpdateRollsBackCopiedCourses(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))
	require.NoError(t, db.Exec("ALTER TABLE courses ADD CHECK (status = 'active')").Error)

	_, err := importCourses(t, db, buildListOfCodes("B"), catalogimport.Options{AllowBulkArchive: true})

	require.Error(t, err)
	assert.Equal(t, []string{"A 2031-02-01 active"}, listStatuses(t, db))
}

func TestNewDateMovesOnlyRunOfCode(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildList(buildRow("A", futureDate)))
	expectedID := listCourses(t, db)[0].ID

	replaceCatalog(t, db, buildList(buildRow("A", laterDate)))

	assert.Equal(t, []string{"A 2031-03-01 active"}, listStatuses(t, db))
	assert.Equal(t, expectedID, listCourses(t, db)[0].ID)
}

func TestNewDateDoesNotMoveStartedCourse(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildList(buildRow("A", today)))

	replaceCatalog(t, db, buildList(buildRow("A", laterDate)))

	assert.Equal(t, []string{"A 2031-01-15 archived", "A 2031-03-01 active"}, listStatuses(t, db))
}

func TestNewDateDoesNotMoveOneOfSeveralRuns(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildList(buildRow("A", futureDate), buildRow("A", laterDate)))

	replaceCatalog(t, db, buildList(buildRow("A", "2031-04-01")))

	assert.Equal(t, []string{"A 2031-02-01 archived", "A 2031-03-01 archived", "A 2031-04-01 active"}, listStatuses(t, db))
}

func TestNewDateDoesNotMoveCourseOfSkippedRow(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))

	list := buildList(buildRowWithPoints("A", futureDate, "many"), buildRow("A", laterDate))
	requireImport(t, db, list, catalogimport.Options{SkipInvalid: true})

	assert.Equal(t, []string{"A 2031-02-01 active", "A 2031-03-01 active"}, listStatuses(t, db))
}

func TestAbsentColumnKeepsStoredValue(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListWithCity("Kazan"))

	replaceCatalog(t, db, buildListOfCodes("A"))

	assert.Equal(t, "Kazan", listCourses(t, db)[0].City)
}

func TestBlankCellClearsStoredValue(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListWithCity("Kazan"))

	replaceCatalog(t, db, buildListWithCity(""))

	assert.Empty(t, listCourses(t, db)[0].City)
}
