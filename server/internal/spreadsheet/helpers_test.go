package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

var testSchema = spreadsheet.Schema{
	MaxRows:          100,
	MaxBytes:         1 << 20,
	MaxUnzippedBytes: 1 << 20,
	Fields: []spreadsheet.Field{
		{Name: "code", Headers: []string{"код"}, Required: true, Identifier: true},
		{Name: "title", Headers: []string{"наименование"}, FallbackHeaders: []string{"name"}, Required: true},
		{Name: "start_date", Headers: []string{"дата начала"}},
		{Name: "end_date", Headers: []string{"дата окончания"}},
		{Name: "points"},
		{Name: "tag", Repeatable: true},
	},
}

func readTable(t *testing.T, content string, options spreadsheet.Options) *spreadsheet.Table {
	t.Helper()

	table, err := spreadsheet.Read(spreadsheettest.NewFile(content), testSchema, options)
	require.NoError(t, err)

	return table
}

func readFileError(t *testing.T, content string, options spreadsheet.Options) *spreadsheet.Error {
	t.Helper()

	_, err := spreadsheet.Read(spreadsheettest.NewFile(content), testSchema, options)

	var fileError *spreadsheet.Error
	require.ErrorAs(t, err, &fileError)

	return fileError
}

// readColumn returns one row for each of cells, which fill the named field.
func readColumn(t *testing.T, fieldName string, options spreadsheet.Options, cells ...string) []*spreadsheet.Row {
	t.Helper()

	records := [][]string{{"code", "title", fieldName}}
	for _, cell := range cells {
		records = append(records, []string{"A", "ECG", cell})
	}

	return readTable(t, spreadsheettest.EncodeCSV(t, records...), options).Rows
}

// listCells returns the named cells of each row, joined with "|".
func listCells(table *spreadsheet.Table, fieldNames ...string) []string {
	var lines []string

	for _, row := range table.Rows {
		var cells []string
		for _, fieldName := range fieldNames {
			cells = append(cells, row.Cell(fieldName))
		}

		lines = append(lines, strings.Join(cells, "|"))
	}

	return lines
}

func requireErrorCode(t *testing.T, expected spreadsheet.Code, row *spreadsheet.Row) {
	t.Helper()

	require.Len(t, row.Errors(), 1)
	require.Equal(t, expected, row.Errors()[0].Code)
}
