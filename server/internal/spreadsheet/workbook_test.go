package spreadsheet_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

func readWorkbook(t *testing.T, workbook *excelize.File) *spreadsheet.Table {
	t.Helper()

	return readTable(t, spreadsheettest.EncodeWorkbook(t, workbook), spreadsheet.Options{})
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cellName, format string) {
	t.Helper()

	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(spreadsheettest.FirstSheet, cellName, cellName, styleID))
}

func buildWorkbookWithTwoTables(t *testing.T) *excelize.File {
	t.Helper()

	workbook := spreadsheettest.NewWorkbook(t, []any{"code", "title"}, []any{"A", "ECG"})
	spreadsheettest.FillSheet(t, workbook, "March", []any{"code", "title"}, []any{"B", "EEG"})

	return workbook
}

func TestWorkbookDateCellsInBothDateSystems(t *testing.T) {
	t.Parallel()

	for _, uses1904 := range []bool{false, true} {
		workbook := excelize.NewFile()
		require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &uses1904}))
		spreadsheettest.FillSheet(t, workbook, spreadsheettest.FirstSheet,
			[]any{"code", "title", "start_date"}, []any{"A", "ECG", time.Date(2031, 4, 3, 18, 0, 0, 0, time.UTC)})

		assert.Equal(t, "2031-04-03", readStartDate(readWorkbook(t, workbook).Rows[0]))
	}
}

func TestWorkbookKeepsDisplayedZerosOfIdentifier(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t,
		[]any{"code", "title"}, []any{"A", "ECG"}, nil, []any{417, "EEG"}, []any{123456789012345, "MRI"})
	setNumberFormat(t, workbook, "A4", "00000")

	assert.Equal(t, []string{"A", "00417", "123456789012345"}, listCells(readWorkbook(t, workbook), "code"))
}

func TestWorkbookDoesNotRoundNumberToItsFormat(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t, []any{"code", "title", "points"}, []any{"A", "ECG", 1.25})
	setNumberFormat(t, workbook, "C2", "0")

	assert.Equal(t, []string{"1.25"}, listCells(readWorkbook(t, workbook), "points"))
}

func TestWorkbookRepeatsMergedCellInEachRow(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t,
		[]any{"code", "title", "tag"}, []any{"A", "ECG", "heart"}, []any{"B", "Echo"}, []any{"C", "EEG"})
	require.NoError(t, workbook.MergeCell(spreadsheettest.FirstSheet, "C2", "C3"))

	assert.Equal(t, []string{"heart", "heart", ""}, listCells(readWorkbook(t, workbook), "tag"))
}

func TestWorkbookFlattensMergedHeader(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t,
		[]any{"Код", "Наименование", "Дата"},
		[]any{nil, nil, "начала", "окончания"},
		[]any{"A", "ECG", "1.2.2031", "3.2.2031"},
	)
	for _, cells := range [][2]string{{"A1", "A2"}, {"B1", "B2"}, {"C1", "D1"}} {
		require.NoError(t, workbook.MergeCell(spreadsheettest.FirstSheet, cells[0], cells[1]))
	}

	table := readWorkbook(t, workbook)

	assert.Equal(t, []string{"A|1.2.2031|3.2.2031"}, listCells(table, "code", "start_date", "end_date"))
}

func TestWorkbookFindsTableAfterNotesSheet(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t, []any{"Title", "The list for April"}, []any{"Author", "Editorial office"})
	spreadsheettest.FillSheet(t, workbook, "List", []any{"code", "title"}, []any{"A", "ECG"})

	assert.Equal(t, []string{"A"}, listCells(readWorkbook(t, workbook), "code"))
}

func TestWorkbookIgnoresHiddenSheet(t *testing.T) {
	t.Parallel()

	workbook := buildWorkbookWithTwoTables(t)
	require.NoError(t, workbook.SetSheetVisible("March", false))

	assert.Equal(t, []string{"A"}, listCells(readWorkbook(t, workbook), "code"))
}

func TestWorkbookWithTwoTablesIsAmbiguous(t *testing.T) {
	t.Parallel()

	actual := readFileError(t, spreadsheettest.EncodeWorkbook(t, buildWorkbookWithTwoTables(t)), spreadsheet.Options{})

	assert.Equal(t, spreadsheet.CodeAmbiguousSheet, actual.Code)
	assert.Equal(t, "Sheet1, March", actual.Value)
}

func TestWorkbookReadsNamedSheet(t *testing.T) {
	t.Parallel()

	content := spreadsheettest.EncodeWorkbook(t, buildWorkbookWithTwoTables(t))

	table := readTable(t, content, spreadsheet.Options{Sheet: "March"})

	assert.Equal(t, []string{"B"}, listCells(table, "code"))
}

func TestWorkbookOverUnzipLimitIsRejected(t *testing.T) {
	t.Parallel()

	schema := testSchema
	schema.MaxUnzippedBytes = 1000
	content := spreadsheettest.EncodeWorkbook(t, buildWorkbookWithTwoTables(t))

	_, err := spreadsheet.Read(spreadsheettest.NewFile(content), schema, spreadsheet.Options{})

	assert.ErrorIs(t, err, spreadsheet.ErrFileTooLarge)
}

func TestWorkbookCountsRepeatedSharedStringTowardUnzipLimit(t *testing.T) {
	t.Parallel()

	rows := append([][]any{{"code", "title"}}, slices.Repeat([][]any{{"A", strings.Repeat("x", 30_000)}}, 40)...)
	content := spreadsheettest.EncodeWorkbook(t, spreadsheettest.NewWorkbook(t, rows...))

	_, err := spreadsheet.Read(spreadsheettest.NewFile(content), testSchema, spreadsheet.Options{})

	assert.ErrorIs(t, err, spreadsheet.ErrFileTooLarge)
}
