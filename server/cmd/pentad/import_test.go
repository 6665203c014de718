package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

const sampleListDirectory = "../../internal/catalogimport/testdata/"

// executeEditorCommand returns what the command wrote to both output streams.
func executeEditorCommand(t *testing.T, databaseURL string, args ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", databaseURL)

	var output strings.Builder

	root := newRootCommand()
	root.SetArgs(args)
	root.SetOut(&output)
	root.SetErr(&output)
	err := root.ExecuteContext(t.Context())

	return output.String(), err
}

func writeImportFile(t *testing.T, content string) (path string) {
	t.Helper()

	path = filepath.Join(t.TempDir(), "list.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	return path
}

func importOneCourse(t *testing.T, databaseURL, code string, flags ...string) (string, error) {
	t.Helper()

	path := writeImportFile(t, "code,title,specialties,kind,format,points,start_date\n"+
		code+",ECG,Cardiology,event,online,6,2099-01-01\n")

	return executeEditorCommand(t, databaseURL, append([]string{"catalog", "import", path}, flags...)...)
}

func TestCatalogImportPrintsProgress(t *testing.T) {
	output, err := importOneCourse(t, testdb.Create(t), "A")

	require.NoError(t, err)
	assert.Contains(t, output, "Writing")
}

func TestCatalogImportPrintsSummary(t *testing.T) {
	output, err := executeEditorCommand(t, testdb.Create(t),
		"catalog", "import", sampleListDirectory+"russian-windows-1251.csv", "--encoding", "windows-1251")

	require.NoError(t, err)
	assert.Contains(t, output, "Ignored columns: №\n3 added, 0 changed, 0 unchanged, 0 archived.\n")
}

func TestCatalogImportNamesEncodingFlag(t *testing.T) {
	_, err := executeEditorCommand(t, testdb.Create(t),
		"catalog", "import", sampleListDirectory+"russian-windows-1251.csv")

	assert.ErrorContains(t, err, "--encoding windows-1251")
}

func TestCatalogImportPrintsRowErrorWithItsFlag(t *testing.T) {
	output, err := executeEditorCommand(t, testdb.Create(t), "catalog", "import", sampleListDirectory+"invalid-rows.csv")

	require.ErrorContains(t, err, "--skip-invalid")
	assert.Contains(t, output,
		`row 5, column "start_date": the order of day and month is ambiguous, got "03/04/2031"; pass --date-order`)
}

func TestCatalogImportAppliesColumnDefaultAndDateOrderFlags(t *testing.T) {
	databaseURL := testdb.Create(t)
	path := writeImportFile(t, "ID,Activity Name,Specialty,Format,Credits,Date\n7,ECG,Cardiology,Online,6,03/04/2031\n")

	_, err := executeEditorCommand(t, databaseURL, "catalog", "import", path, "--date-order", "mdy",
		"--column", "title=Activity Name", "--default", "kind=event", "--default", `provider=Kazan, "Heart"`)
	require.NoError(t, err)

	var course model.Course
	require.NoError(t, testdb.Connect(t, databaseURL).Take(&course).Error)

	actual := []string{course.Title, string(course.Kind), course.Provider, string(course.StartDate)}
	assert.Equal(t, []string{"ECG", "event", `Kazan, "Heart"`, "2031-03-04"}, actual)
}

func TestCatalogImportFlagsDecideWhatIsArchived(t *testing.T) {
	databaseURL := testdb.Create(t)
	_, err := importOneCourse(t, databaseURL, "A")
	require.NoError(t, err)

	expectedByFlag := map[string]string{
		"--skip-invalid":       "it would archive 1 of the 1 active courses that have not ended; pass --keep-missing",
		"--keep-missing":       "0 archived.\nDry run: nothing was written.",
		"--allow-bulk-archive": "1 archived.\nDry run: nothing was written.",
	}

	for flag, expected := range expectedByFlag {
		output, _ := importOneCourse(t, databaseURL, "B", "--dry-run", flag)

		assert.Contains(t, output, expected)
	}
}

func TestCatalogActivateUndoesArchive(t *testing.T) {
	databaseURL := testdb.Create(t)
	_, err := importOneCourse(t, databaseURL, "A")
	require.NoError(t, err)

	archiveOutput, _ := executeEditorCommand(t, databaseURL, "catalog", "archive", "A")
	activateOutput, _ := executeEditorCommand(t, databaseURL, "catalog", "activate", "A")

	assert.Equal(t, "A is archived. Courses changed: 1.\n", archiveOutput)
	assert.Equal(t, "A is active. Courses changed: 1.\n", activateOutput)
}

func TestCatalogArchiveRejectsUnknownCode(t *testing.T) {
	_, err := executeEditorCommand(t, testdb.Create(t), "catalog", "archive", "A")

	assert.EqualError(t, err, `no course has the code "A"`)
}

func TestSpecialtyImportDryRunLeavesSpecialtyToAdd(t *testing.T) {
	databaseURL := testdb.Create(t)
	path := writeImportFile(t, "id,education_level,name,name_ru\nsomnology,higher,Somnology,Сомнология\n")

	_, err := executeEditorCommand(t, databaseURL, "specialty", "import", path, "--dry-run")
	require.NoError(t, err)

	output, err := executeEditorCommand(t, databaseURL, "specialty", "import", path)

	require.NoError(t, err)
	assert.Contains(t, output, "1 added")
}
