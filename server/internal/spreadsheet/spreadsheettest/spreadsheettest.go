// Package spreadsheettest builds files for the tests of spreadsheet importers.
package spreadsheettest

import (
	"encoding/csv"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pentad/server/internal/spreadsheet"
)

// FirstSheet is the name of the sheet that NewWorkbook fills.
const FirstSheet = "Sheet1"

// NewFile returns content as an open file.
func NewFile(content string) spreadsheet.File {
	return spreadsheet.File{Content: strings.NewReader(content), Size: int64(len(content))}
}

// EncodeCSV returns records as RFC 4180 text.
func EncodeCSV(t testing.TB, records ...[]string) string {
	t.Helper()

	var content strings.Builder
	require.NoError(t, csv.NewWriter(&content).WriteAll(records))

	return content.String()
}

// NewWorkbook returns a workbook whose first sheet holds rows. A time.Time becomes a date cell.
func NewWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()

	workbook := excelize.NewFile()
	FillSheet(t, workbook, FirstSheet, rows...)

	return workbook
}

// FillSheet writes rows to the named sheet, which it creates if necessary.
func FillSheet(t testing.TB, workbook *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()

	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)

	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

// EncodeWorkbook returns the bytes of the XLSX file.
func EncodeWorkbook(t testing.TB, workbook *excelize.File) string {
	t.Helper()

	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	return content.String()
}

// FormatErrors returns each error as "row column code".
func FormatErrors(rowErrors []*spreadsheet.Error) []string {
	var lines []string
	for _, rowError := range rowErrors {
		lines = append(lines, fmt.Sprintf("%d %s %s", rowError.Row, rowError.Column, rowError.Code))
	}

	return lines
}
