package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// formulaErrors are what English and Russian Excel show for a failed formula.
var formulaErrors = []string{
	"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!",
	"#Н/Д", "#ССЫЛКА!", "#ЗНАЧ!", "#ИМЯ?", "#ДЕЛ/0!", "#ЧИСЛО!", "#ПУСТО!",
}

// Row is one data row. Its Read methods take the name of a field in the schema. They return the
// zero value for a blank or invalid cell and record the error, so one pass finds every error.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int

	table      *Table
	cells      []string
	cellErrors []*Error
	// layoutError replaces cellErrors, which mean nothing when the cells are in the wrong columns.
	layoutError *Error
}

// Cell returns the field's trimmed text, or "" if it is blank.
func (r *Row) Cell(fieldName string) string {
	return r.cells[r.table.schema.findField(fieldName)]
}

// HasValue reports whether the field's cell is filled.
func (r *Row) HasValue(fieldName string) bool {
	return r.Cell(fieldName) != ""
}

// ReadText returns the field as one line of at most maxLength characters.
func (r *Row) ReadText(fieldName string, maxLength int) string {
	return r.CheckText(fieldName, collapseSpaces(r.Cell(fieldName)), maxLength)
}

// ReadMultilineText is ReadText that keeps line breaks.
func (r *Row) ReadMultilineText(fieldName string, maxLength int) string {
	return r.CheckText(fieldName, r.Cell(fieldName), maxLength)
}

// CheckText applies the rules of ReadText to text that the caller derived from the field.
func (r *Row) CheckText(fieldName, text string, maxLength int) string {
	if slices.Contains(formulaErrors, text) || isOverflowMarker(text) {
		r.AddError(fieldName, CodeUnknownValue, fieldName+" must not be a spreadsheet error")

		return ""
	}

	if len(text) > maxLength && utf8.RuneCountInString(text) > maxLength {
		message := fmt.Sprintf("%s must have at most %d characters", fieldName, maxLength)
		r.addBoundsError(fieldName, CodeTooLong, message, Bounds{Maximum: maxLength})

		return ""
	}

	return text
}

// AddError records an error about the field's cell.
func (r *Row) AddError(fieldName string, code Code, message string) {
	r.AddValueError(fieldName, r.Cell(fieldName), code, message)
}

// AddValueError is AddError for one value of a cell that holds a list.
func (r *Row) AddValueError(fieldName, value string, code Code, message string) {
	r.addCellError(fieldName, value, &Error{Code: code, Message: message})
}

func (r *Row) addBoundsError(fieldName string, code Code, message string, bounds Bounds) {
	r.addCellError(fieldName, r.Cell(fieldName), &Error{Code: code, Message: message, Bounds: &bounds})
}

func (r *Row) addCellError(fieldName, value string, cellError *Error) {
	cellError.Row = r.Number
	cellError.Column = r.formatColumn(fieldName)
	cellError.Value = truncateValue(value)

	r.cellErrors = append(r.cellErrors, cellError)
}

// Errors returns the errors recorded so far.
func (r *Row) Errors() []*Error {
	if r.layoutError != nil {
		return []*Error{r.layoutError}
	}

	return r.cellErrors
}

// IsValid reports whether the row has no error so far.
func (r *Row) IsValid() bool {
	return len(r.Errors()) == 0
}

func (r *Row) formatColumn(fieldName string) string {
	var labels []string
	for _, columnIndex := range r.table.header.columnsByField[r.table.schema.findField(fieldName)] {
		labels = append(labels, r.table.header.formatLabel(columnIndex))
	}

	if len(labels) == 0 {
		return fieldName
	}

	return truncateValue(strings.Join(labels, " / "))
}
