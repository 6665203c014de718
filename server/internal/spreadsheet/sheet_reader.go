package spreadsheet

import (
	"io"
	"strings"

	"github.com/xuri/excelize/v2"
)

var (
	// storedValues gives a date as its serial number and a number without rounding.
	storedValues    = excelize.Options{RawCellValue: true}
	displayedValues = excelize.Options{}
)

// sheetReader streams the rows of a worksheet, repeating a merged cell in each row that it spans.
type sheetReader struct {
	rows        *excelize.Rows
	cellOptions excelize.Options
	schema      Schema
	merges      verticalMerges

	mergedCellsByColumn map[int]mergedCell
	rowNumber           int
	record              []string
	byteCount           int64
}

type mergedCell struct {
	value   string
	lastRow int
}

func (w *workbook) openSheet(name string, merges verticalMerges, cellOptions excelize.Options) (*sheetReader, error) {
	rows, err := w.file.Rows(name)
	if err != nil {
		return nil, newUnreadableError(err)
	}

	w.openRows = append(w.openRows, rows)

	return &sheetReader{
		rows:                rows,
		cellOptions:         cellOptions,
		schema:              w.matcher.schema,
		merges:              merges,
		mergedCellsByColumn: map[int]mergedCell{},
	}, nil
}

func (r *sheetReader) readRecord() ([]string, error) {
	if !r.rows.Next() {
		if err := r.rows.Error(); err != nil {
			return nil, newUnreadableError(err)
		}

		return nil, io.EOF
	}

	record, err := r.rows.Columns(r.cellOptions)
	if err != nil {
		return nil, newUnreadableError(err)
	}

	r.rowNumber++
	r.record = r.fillMergedCells(record)

	// Shared strings and omitted cells let a sheet hold far more text than its XML does.
	for _, cell := range r.record {
		r.byteCount += int64(len(cell)) + 1
	}

	if r.byteCount > r.schema.MaxUnzippedBytes {
		return nil, newUnzipLimitError(r.schema)
	}

	return r.record, nil
}

func (r *sheetReader) fillMergedCells(record []string) []string {
	if len(record) == 0 {
		return record
	}

	for _, merge := range r.merges[r.rowNumber] {
		if merge.columnIndex < len(record) {
			r.mergedCellsByColumn[merge.columnIndex] = mergedCell{value: record[merge.columnIndex], lastRow: merge.lastRow}
		}
	}

	for columnIndex, cell := range r.mergedCellsByColumn {
		if r.rowNumber > cell.lastRow {
			delete(r.mergedCellsByColumn, columnIndex)

			continue
		}

		for len(record) <= columnIndex {
			record = append(record, "")
		}

		record[columnIndex] = cell.value
	}

	return record
}

// restoreLeadingZeros replaces each numeric identifier in row with its zero-padded displayed value.
// displayed advances only on demand, so a sheet without numeric identifiers is parsed once.
func restoreLeadingZeros(row *Row, displayed *sheetReader) error {
	for fieldIndex, field := range row.table.schema.Fields {
		stored := row.cells[fieldIndex]
		if !field.Identifier || stored == "" || strings.Trim(stored, digits) != "" {
			continue
		}

		for displayed.rowNumber < row.Number {
			if _, err := displayed.readRecord(); err != nil {
				return err
			}
		}

		if text := row.table.header.selectCells(displayed.record)[fieldIndex]; strings.TrimLeft(text, "0") == stored {
			row.cells[fieldIndex] = text
		}
	}

	return nil
}
