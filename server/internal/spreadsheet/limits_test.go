package spreadsheet_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

func TestReadAcceptsRowAsWideAsExcelSheet(t *testing.T) {
	t.Parallel()

	table := readTable(t, "code,title\nA,ECG"+strings.Repeat(",", 16_382), spreadsheet.Options{})

	assert.Equal(t, []string{"A|ECG"}, listCells(table, "code", "title"))
}

func TestReadRejectsRowWiderThanExcelSheet(t *testing.T) {
	t.Parallel()

	actual := readFileError(t, "code,title\nA,ECG"+strings.Repeat(",", 16_383), spreadsheet.Options{})

	assert.Contains(t, actual.Message, "row 2 has more than 16384 columns")
}

func TestReadDoesNotTakeLongTextForLabel(t *testing.T) {
	t.Parallel()

	actual := readFileError(t, "code,title ("+strings.Repeat("x", 1000)+")\nA,ECG", spreadsheet.Options{})

	assert.Equal(t, spreadsheet.CodeMissingColumn, actual.Code)
}

func TestWorkbookWithOver255SheetsIsRejected(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t, []any{"code", "title"}, []any{"A", "ECG"})
	for index := range 255 {
		spreadsheettest.FillSheet(t, workbook, strconv.Itoa(index))
	}

	actual := readFileError(t, spreadsheettest.EncodeWorkbook(t, workbook), spreadsheet.Options{})

	assert.Contains(t, actual.Message, "more than 255 sheets")
}

func TestWorkbookWithTooManyElementsIsRejected(t *testing.T) {
	t.Parallel()

	content := spreadsheettest.EncodeWorkbook(t, spreadsheettest.NewWorkbook(t, []any{"code", "title"}, []any{"A", "ECG"}))
	styles := "<styleSheet><cellXfs>" + strings.Repeat("<xf/>", 30_000) + "</cellXfs></styleSheet>"
	content = spreadsheettest.ReplacePart(t, content, spreadsheettest.StylesPath, styles)

	_, err := spreadsheet.Read(spreadsheettest.NewFile(content), testSchema, spreadsheet.Options{})

	assert.ErrorIs(t, err, spreadsheet.ErrFileTooLarge)
}
