package catalogimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

func setStatus(t *testing.T, db *gorm.DB, code string, status model.CourseStatus) (changedCount int) {
	t.Helper()

	changedCount, err := catalogimport.SetStatus(t.Context(), db, code, status)
	require.NoError(t, err)

	return changedCount
}

func TestImportArchivesAFifthOfCourses(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A", "B", "C", "D", "E"))

	requireImport(t, db, buildListOfCodes("B", "C", "D", "E"), catalogimport.Options{})

	assert.Equal(t, "A 2031-02-01 archived", listStatuses(t, db)[0])
}

func TestImportRejectsArchivingOverAFifth(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A", "B", "C", "D"))
	expected := listCourses(t, db)

	_, err := importCourses(t, db, buildListOfCodes("B", "C", "D", "E"), catalogimport.Options{})

	require.ErrorIs(t, err, catalogimport.ErrBulkArchive)
	assert.Equal(t, expected, listCourses(t, db))
}

func TestEndedCoursesDoNotCountTowardBulkArchive(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildList(buildRow("A", pastDate), buildRow("B", futureDate)))

	summary := requireImport(t, db, buildListOfCodes("B"), catalogimport.Options{})

	assert.Equal(t, 1, summary.ArchivedCount)
}

func TestKeepMissingArchivesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))

	requireImport(t, db, buildListOfCodes("B"), catalogimport.Options{KeepMissing: true})

	assert.Equal(t, []string{"A 2031-02-01 active", "B 2031-02-01 active"}, listStatuses(t, db))
}

func TestSkippedRowDoesNotArchiveItsCourse(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A", "B", "C"))

	list := buildList(buildRow("A", "soon"), buildRow("B", futureDate))
	requireImport(t, db, list, catalogimport.Options{SkipInvalid: true, AllowBulkArchive: true})

	assert.Equal(t, []string{"A 2031-02-01 active", "B 2031-02-01 active", "C 2031-02-01 archived"}, listStatuses(t, db))
}

func TestSkippedRowWithUnreliableCodeArchivesNoCourse(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A", "B"))

	for _, invalidRow := range []string{buildRow("", futureDate), "1," + buildRow("A", futureDate)} {
		list := buildList(invalidRow, buildRow("B", futureDate))

		summary := requireImport(t, db, list, catalogimport.Options{SkipInvalid: true, AllowBulkArchive: true})

		assert.Zero(t, summary.ArchivedCount)
	}
}

func TestSkipInvalidFailsWhenNoRowIsValid(t *testing.T) {
	t.Parallel()

	_, err := importCourses(t, testdb.Open(t), buildList(buildRow("A", "soon")), catalogimport.Options{SkipInvalid: true})

	assert.ErrorIs(t, err, catalogimport.ErrInvalidRows)
}

func TestCourseThatReturnsToListBecomesActive(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))
	replaceCatalog(t, db, buildListOfCodes("B"))

	replaceCatalog(t, db, buildListOfCodes("A", "B"))

	assert.Equal(t, []string{"A 2031-02-01 active", "B 2031-02-01 active"}, listStatuses(t, db))
}

func TestCourseArchivedByEditorStaysArchivedWhenListed(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))
	setStatus(t, db, "A", model.CourseStatusArchived)

	replaceCatalog(t, db, buildList(buildRowWithPoints("A", futureDate, "8")))
	replaceCatalog(t, db, buildListOfCodes("A"))

	assert.Equal(t, []string{"A 2031-02-01 archived"}, listStatuses(t, db))
}

func TestActivateAfterArchiveRestoresNoCancelledDate(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildList(buildRow("A", futureDate), buildRow("A", laterDate)))
	replaceCatalog(t, db, buildList(buildRow("A", laterDate)))

	setStatus(t, db, "A", model.CourseStatusArchived)
	setStatus(t, db, "A", model.CourseStatusActive)

	assert.Equal(t, []string{"A 2031-02-01 archived", "A 2031-03-01 active"}, listStatuses(t, db))
}

func TestActivateRestoresCourseThatImportArchived(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("B"))
	replaceCatalog(t, db, buildListOfCodes("C"))

	setStatus(t, db, "B", model.CourseStatusActive)

	assert.Equal(t, "B 2031-02-01 active", listStatuses(t, db)[0])
}

func TestSetStatusToCurrentStatusChangesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildListOfCodes("A"))

	assert.Zero(t, setStatus(t, db, "A", model.CourseStatusActive))
}
