package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
)

// header is a row of labels matched to a schema.
type header struct {
	labels []string
	// columnsByField holds the column indexes of each field, in the schema's order.
	columnsByField [][]int
	fieldCount     int
	// missingFields are the required fields that have neither a column nor a default.
	missingFields []string
}

func (h header) isBetterThan(other header) bool {
	switch {
	case len(h.missingFields) != len(other.missingFields):
		return len(h.missingFields) < len(other.missingFields)
	case h.fieldCount > 0 || other.fieldCount > 0:
		return h.fieldCount > other.fieldCount
	default:
		// With no match, the fullest row is the one for the error to quote.
		return countFilledCells(h.labels) > countFilledCells(other.labels)
	}
}

// isSupersetOf reports whether h matches every field that other does, and more.
func (h header) isSupersetOf(other header) bool {
	for fieldIndex, columns := range other.columnsByField {
		if len(columns) > 0 && len(h.columnsByField[fieldIndex]) == 0 {
			return false
		}
	}

	return h.fieldCount > other.fieldCount
}

func (h header) hasField(fieldName string, schema Schema, options Options) bool {
	return len(h.columnsByField[schema.findField(fieldName)]) > 0 || options.Defaults[fieldName] != ""
}

func (h header) formatLabel(columnIndex int) string {
	return truncateValue(cleanLine(h.labels[columnIndex]))
}

func (h header) listIgnoredColumns() []string {
	isMatched := make([]bool, len(h.labels))
	for _, columnIndex := range slices.Concat(h.columnsByField...) {
		isMatched[columnIndex] = true
	}

	ignored := []string{}

	for columnIndex := range h.labels {
		if label := h.formatLabel(columnIndex); label != "" && !isMatched[columnIndex] {
			ignored = append(ignored, label)
		}
	}

	return ignored
}

func (h header) checkMissingColumns(schema Schema, options Options) error {
	for fieldIndex, field := range schema.Fields {
		if label, isMapped := options.Columns[field.Name]; isMapped && len(h.columnsByField[fieldIndex]) == 0 {
			return h.newMissingColumnError(field.Name, fmt.Sprintf("file has no column %q for %s", label, field.Name))
		}
	}

	if len(h.missingFields) > 0 {
		return h.newMissingColumnError(h.missingFields[0], "file has no column for "+strings.Join(h.missingFields, ", "))
	}

	return nil
}

func (h header) newMissingColumnError(fieldName, message string) *Error {
	if ignored := h.listIgnoredColumns(); len(ignored) > 0 {
		message += fmt.Sprintf(" (unrecognized columns: %s)", strings.Join(ignored, ", "))
	}

	return &Error{Code: CodeMissingColumn, Column: fieldName, Message: message}
}

func (h header) checkDuplicateColumns(schema Schema) error {
	for fieldIndex, field := range schema.Fields {
		if columns := h.columnsByField[fieldIndex]; len(columns) > 1 && !field.Repeatable {
			first, second := h.formatLabel(columns[0]), h.formatLabel(columns[1])

			return &Error{
				Code:    CodeDuplicateColumn,
				Column:  second,
				Value:   first,
				Message: fmt.Sprintf("columns %q and %q both hold %s", first, second, field.Name),
			}
		}
	}

	return nil
}

// selectCells returns one cleaned cell for each field of the schema.
func (h header) selectCells(record []string) []string {
	cells := make([]string, len(h.columnsByField))

	for fieldIndex, columns := range h.columnsByField {
		var values []string

		for _, columnIndex := range columns {
			if columnIndex < len(record) && !isBlank(record[columnIndex]) {
				values = append(values, cleanCell(record[columnIndex]))
			}
		}

		cells[fieldIndex] = strings.Join(values, "\n")
	}

	return cells
}
