package spreadsheet_test

import (
	"errors"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

// requireStorableOrRejected holds for any content: a classified error, or cells that PostgreSQL can store.
func requireStorableOrRejected(t *testing.T, content string) {
	t.Helper()

	table, err := spreadsheet.Read(spreadsheettest.NewFile(content), testSchema, spreadsheet.Options{})
	if errors.As(err, new(*spreadsheet.Error)) || errors.Is(err, spreadsheet.ErrFileTooLarge) {
		return
	}

	require.NoError(t, err)

	for _, line := range listCells(table, "code", "title") {
		require.True(t, utf8.ValidString(line))
		require.NotContains(t, line, "\x00")
	}
}

func FuzzReadText(f *testing.F) {
	f.Add("code,title\nA,\"E\"\"CG\nB\"\n")
	f.Add("sep=;\r\nСписок\r\nКод;Наименование;Дата\r;;начала\r=\"01\";\"ЭКГ\" цикл\x00")
	f.Add("\uFEFFcode,title\nA,\xdd\xca\xc3\n")
	f.Add("\xff\xfec\x00o\x00d\x00e\x00")

	f.Fuzz(requireStorableOrRejected)
}

// The input is the sheet's XML, because a mutated archive rarely passes its checksum.
func FuzzReadWorksheet(f *testing.F) {
	template := spreadsheettest.EncodeWorkbook(f, spreadsheettest.NewWorkbook(f, []any{"code", "title"}))

	f.Add(`<worksheet><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c t="s"><v>1</v></c></row>` +
		`<row r="3"><c s="0"><v>17</v></c><c t="inlineStr"><is><t>_x0000_ECG</t></is></c></row></sheetData>` +
		`<mergeCells><mergeCell ref="A3:A4"/></mergeCells></worksheet>`)
	f.Add(`<worksheet><sheetData><row r="-1"><c t="s" s="-9"><v>-1</v></c></row></sheetData></worksheet>`)

	f.Fuzz(func(t *testing.T, sheetXML string) {
		requireStorableOrRejected(t, spreadsheettest.ReplacePart(t, template, spreadsheettest.FirstSheetPath, sheetXML))
	})
}
