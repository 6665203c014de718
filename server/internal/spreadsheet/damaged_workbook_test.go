package spreadsheet_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

// largePartPadding makes excelize unpack a part to a temporary file, which it does for over 16 MB.
var largePartPadding = strings.Repeat(" ", 17<<20)

func readLargeWorkbook(content string) error {
	schema := testSchema
	schema.MaxUnzippedBytes = 20 << 20

	_, err := spreadsheet.Read(spreadsheettest.NewFile(content), schema, spreadsheet.Options{})

	return err
}

func encodeWorkbookWithTwoRows(t *testing.T) string {
	t.Helper()

	workbook := spreadsheettest.NewWorkbook(t, []any{"code", "title"}, []any{"A", "ECG"}, []any{"B", "EEG"})

	return spreadsheettest.EncodeWorkbook(t, workbook)
}

func TestSheetThatIsMalformedAfterFirstRowIsUnreadable(t *testing.T) {
	t.Parallel()

	sheet := `<worksheet><sheetData>
		<row r="1"><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>
		<row r="2"><c t="s"><v>2</v></c><c t="s"><v>3</v></c></row>
		<row r="3"><c t="str"><v>B & C</v></c><c t="s"><v>5</v></c></row>
	</sheetData></worksheet>`
	content := spreadsheettest.ReplacePart(t, encodeWorkbookWithTwoRows(t), spreadsheettest.FirstSheetPath, sheet)

	assert.Equal(t, spreadsheet.CodeUnreadableFile, readFileError(t, content, spreadsheet.Options{}).Code)
}

func TestSharedStringsThatAreMalformedAfterFirstRowAreUnreadable(t *testing.T) {
	t.Parallel()

	const items = `<si><t>code</t></si><si><t>title</t></si>
		<si><t>A</t></si><si><t>ECG</t></si>
		<si><t>B & C</t></si><si><t>EEG</t></si>`

	for name, padding := range map[string]string{"small": "", "large": largePartPadding} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			part := `<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">` + items + padding + `</sst>`
			content := spreadsheettest.ReplacePart(t, encodeWorkbookWithTwoRows(t), spreadsheettest.SharedStringsPath, part)

			var actual *spreadsheet.Error

			require.ErrorAs(t, readLargeWorkbook(content), &actual)
			assert.Equal(t, spreadsheet.CodeUnreadableFile, actual.Code)
		})
	}
}

func TestDamagedWorkbookLeavesNoTemporaryFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	content := spreadsheettest.EncodeWorkbook(t, spreadsheettest.NewWorkbook(t))
	content = spreadsheettest.ReplacePart(t, content, spreadsheettest.FirstSheetPath, largePartPadding)
	content = spreadsheettest.ReplacePart(t, content, spreadsheettest.StylesPath, "<styleSheet>")

	require.ErrorAs(t, readLargeWorkbook(content), new(*spreadsheet.Error))

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
