// Package spreadsheettest builds files for the tests of spreadsheet importers.
package spreadsheettest

import (
	"archive/zip"
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pentad/server/internal/spreadsheet"
)

// FirstSheet is the name of the sheet that NewWorkbook fills.
const FirstSheet = "Sheet1"

// The paths of parts in a file from EncodeWorkbook.
const (
	FirstSheetPath    = "xl/worksheets/sheet1.xml"
	SharedStringsPath = "xl/sharedStrings.xml"
	StylesPath        = "xl/styles.xml"
)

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

// ReplacePart returns the XLSX file encodedWorkbook with partXML as its part at partPath.
func ReplacePart(t testing.TB, encodedWorkbook, partPath, partXML string) string {
	t.Helper()

	source, err := zip.NewReader(strings.NewReader(encodedWorkbook), int64(len(encodedWorkbook)))
	require.NoError(t, err)

	var content strings.Builder

	archive := zip.NewWriter(&content)

	for _, entry := range source.File {
		if entry.Name != partPath {
			require.NoError(t, archive.Copy(entry))
		}
	}

	part, err := archive.Create(partPath)
	require.NoError(t, err)

	_, err = io.WriteString(part, partXML)
	require.NoError(t, err)
	require.NoError(t, archive.Close())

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

// RequireNoInternalError fails the test unless err is nil or a *spreadsheet.Error, which a file's author can correct.
func RequireNoInternalError(t testing.TB, err error) {
	t.Helper()

	if err != nil {
		require.ErrorAs(t, err, new(*spreadsheet.Error))
	}
}
