package spreadsheet

import (
	"errors"
	"fmt"
)

// ErrFileTooLarge reports a file that exceeds Schema.MaxBytes or Schema.MaxUnzippedBytes.
var ErrFileTooLarge = errors.New("file is too large")

// Code classifies an Error. The values are those of ImportErrorCode in openapi.yaml.
type Code string

// Problems that stop the whole file.
const (
	CodeUnreadableFile  Code = "unreadable_file"
	CodeWrongEncoding   Code = "wrong_encoding"
	CodeUnclosedQuote   Code = "unclosed_quote"
	CodeTooManyRows     Code = "too_many_rows"
	CodeNoRows          Code = "no_rows"
	CodeMissingColumn   Code = "missing_column"
	CodeDuplicateColumn Code = "duplicate_column"
	CodeAmbiguousSheet  Code = "ambiguous_sheet"
)

// Problems with one row.
const (
	CodeExtraCells         Code = "extra_cells"
	CodeRequired           Code = "required"
	CodeTooLong            Code = "too_long"
	CodeInvalidInteger     Code = "invalid_integer"
	CodeOutOfRange         Code = "out_of_range"
	CodeInvalidDate        Code = "invalid_date"
	CodeAmbiguousDate      Code = "ambiguous_date"
	CodeFutureDate         Code = "future_date"
	CodeConflictingValues  Code = "conflicting_values"
	CodeUnknownSpecialty   Code = "unknown_specialty"
	CodeAmbiguousSpecialty Code = "ambiguous_specialty"
	CodeUnknownValue       Code = "unknown_value"
)

// Bounds are the inclusive limits that a number or a text's length must be within.
type Bounds struct {
	Minimum int
	Maximum int
}

// Error is a problem with a file's content that its author can correct.
type Error struct {
	Code    Code
	Message string
	// Row is the number that a spreadsheet program shows, or 0 for the whole file.
	Row int
	// Column is the header as the file spells it, or the field's name if the file has no such column.
	Column string
	Value  string
	// Bounds is set for CodeOutOfRange, CodeTooLong and CodeTooManyRows.
	Bounds *Bounds
}

func (e *Error) Error() string {
	switch {
	case e.Row == 0:
		return e.Message
	case e.Column == "":
		return fmt.Sprintf("row %d: %s", e.Row, e.Message)
	case e.Value == "":
		return fmt.Sprintf("row %d, column %q: %s", e.Row, e.Column, e.Message)
	default:
		return fmt.Sprintf("row %d, column %q: %s, got %q", e.Row, e.Column, e.Message, e.Value)
	}
}

func newNoRowsError() *Error {
	return &Error{Code: CodeNoRows, Message: "file has no data rows"}
}

func newUnreadableError(cause error) *Error {
	return &Error{Code: CodeUnreadableFile, Message: fmt.Sprintf("file is not a readable XLSX or CSV file: %v", cause)}
}
