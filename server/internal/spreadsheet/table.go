package spreadsheet

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"slices"
)

// headerSearchRows is how far down a sheet the header may be.
const headerSearchRows = 50

// Table holds the data rows of a file. It is not safe for concurrent use.
type Table struct {
	Rows []*Row
	// IgnoredColumns are the headers that match no field.
	IgnoredColumns []string

	schema   Schema
	options  Options
	header   header
	uses1904 bool

	// A long table repeats a few hundred dates and terms, so each is parsed once.
	dateOrdersByField map[string]DateOrder
	datesByCell       map[string][2]dateParts
	wordsByCell       map[string][]string
}

// rowHook applies the rules of one file format to a new row, given the record that it came from.
type rowHook func(row *Row, record []string) error

// readTable finds the header among the first records and reads every data row below it.
func readTable(records recordReader, matcher *headerMatcher, finishRow rowHook) (*Table, error) {
	leadingRecords, err := readLeadingRecords(records)
	if err != nil {
		return nil, err
	}

	tableHeader, dataIndex := matcher.findHeader(leadingRecords)

	table, err := newTable(tableHeader, matcher.schema, matcher.options)
	if err != nil {
		return nil, err
	}

	for index := dataIndex; ; index++ {
		var record []string

		if index < len(leadingRecords) {
			record = leadingRecords[index]
		} else if record, err = records.readRecord(); errors.Is(err, io.EOF) {
			break
		} else if err != nil {
			return nil, err
		}

		if err := table.addRow(index+1, record, finishRow); err != nil {
			return nil, err
		}
	}

	if len(table.Rows) == 0 {
		return nil, newNoRowsError()
	}

	return table, nil
}

// readLeadingRecords returns the records that may hold the header. On an error it returns those before it.
func readLeadingRecords(records recordReader) ([][]string, error) {
	var leadingRecords [][]string

	for len(leadingRecords) < headerSearchRows {
		record, err := records.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}

		if err != nil {
			return leadingRecords, err
		}

		leadingRecords = append(leadingRecords, record)
	}

	return leadingRecords, nil
}

func newTable(tableHeader header, schema Schema, options Options) (*Table, error) {
	if !hasFilledCell(tableHeader.labels) {
		return nil, newNoRowsError()
	}

	if err := tableHeader.checkMissingColumns(schema, options); err != nil {
		return nil, err
	}

	if err := tableHeader.checkDuplicateColumns(schema); err != nil {
		return nil, err
	}

	return &Table{
		IgnoredColumns:    tableHeader.listIgnoredColumns(),
		schema:            schema,
		options:           options,
		header:            tableHeader,
		dateOrdersByField: map[string]DateOrder{},
		datesByCell:       map[string][2]dateParts{},
		wordsByCell:       map[string][]string{},
	}, nil
}

func (t *Table) addRow(rowNumber int, record []string, finishRow rowHook) error {
	cells := t.header.selectCells(record)
	if !hasFilledCell(cells) || isLayoutRow(record, t.header) {
		return nil
	}

	if len(t.Rows) == t.schema.MaxRows {
		return &Error{
			Code:    CodeTooManyRows,
			Bounds:  &Bounds{Minimum: 1, Maximum: t.schema.MaxRows},
			Message: fmt.Sprintf("file exceeds the limit of %d rows", t.schema.MaxRows),
		}
	}

	for fieldName, value := range t.options.Defaults {
		fieldIndex := t.schema.findField(fieldName)
		cells[fieldIndex] = cmp.Or(cells[fieldIndex], cleanCell(value))
	}

	row := &Row{Number: rowNumber, table: t, cells: cells}
	for _, fieldName := range t.schema.listMissingFields(row.HasValue) {
		presentName := t.findPresentField(fieldName)
		row.AddError(presentName, CodeRequired, presentName+" is required")
	}

	t.Rows = append(t.Rows, row)

	return finishRow(row, record)
}

// findPresentField returns fieldName, or the alternative that the file has instead of it.
func (t *Table) findPresentField(fieldName string) string {
	alternatives := t.schema.Fields[t.schema.findField(fieldName)].Alternatives

	if index := slices.IndexFunc(alternatives, t.HasField); index >= 0 && !t.HasField(fieldName) {
		return alternatives[index]
	}

	return fieldName
}

// HasField reports whether a column or a default supplies the field.
func (t *Table) HasField(fieldName string) bool {
	return t.header.hasField(fieldName, t.schema, t.options)
}

// Errors returns the errors that the rows have collected so far, in row order.
func (t *Table) Errors() []*Error {
	var rowErrors []*Error
	for _, row := range t.Rows {
		rowErrors = append(rowErrors, row.Errors()...)
	}

	return rowErrors
}
