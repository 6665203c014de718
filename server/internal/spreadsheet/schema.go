// Package spreadsheet reads one table from a CSV, TSV or XLSX file as people save them.
//
// A Schema names the fields that the caller needs. Read finds their columns, and the
// methods of Row parse the cells and collect errors by row and column.
package spreadsheet

import (
	"fmt"
	"slices"
	"strings"
)

// Field is one value that a row can hold.
type Field struct {
	// Name identifies the field in code and in Options. It is also an accepted header.
	Name string
	// Headers are synonyms of Name. Case, spaces and punctuation are ignored.
	Headers []string
	// FallbackHeaders are generic words, such as "date". They match only when no column has one of Headers.
	FallbackHeaders []string
	// Required makes a missing column a file error and a blank cell a row error.
	Required bool
	// Alternatives are fields that satisfy Required instead of this one.
	Alternatives []string
	// Repeatable lets several columns hold the field. Their cells are joined with line breaks.
	Repeatable bool
	// Identifier keeps the zeros of an XLSX number that is stored as 417 and displayed as 00417.
	Identifier bool
}

// Schema describes a table and the limits on its file.
type Schema struct {
	Fields   []Field
	MaxRows  int
	MaxBytes int64
	// MaxUnzippedBytes bounds what an XLSX file unpacks to.
	MaxUnzippedBytes int64
	// IsTrusted marks a file that an operator supplies. It skips the two passes that detect a crafted workbook.
	IsTrusted bool
}

// Options hold what a file cannot say about itself. The zero value suits most files.
type Options struct {
	// Encoding is the WHATWG label for a text file without a byte order mark. The default is UTF-8.
	Encoding string
	// DateOrder applies to a column whose own dates do not show the order of day and month.
	DateOrder DateOrder
	// Sheet names the worksheet to read. The default is the one that has the schema's columns.
	Sheet string
	// Columns maps a field name to its header in the file.
	Columns map[string]string
	// Defaults maps a field name to the value for a missing column or a blank cell.
	Defaults map[string]string
}

func (s Schema) findField(name string) int {
	for index := range s.Fields {
		if s.Fields[index].Name == name {
			return index
		}
	}

	return -1
}

func (s Schema) validateOptions(options Options) error {
	if !slices.Contains([]DateOrder{"", DayFirst, MonthFirst}, options.DateOrder) {
		return fmt.Errorf("date order must be %s or %s, got %q", DayFirst, MonthFirst, options.DateOrder)
	}

	fieldNames := make([]string, len(s.Fields))
	for index, field := range s.Fields {
		fieldNames[index] = field.Name
	}

	for _, valuesByField := range []map[string]string{options.Columns, options.Defaults} {
		for name := range valuesByField {
			if !slices.Contains(fieldNames, name) {
				return fmt.Errorf("unknown field %q; the fields are %s", name, strings.Join(fieldNames, ", "))
			}
		}
	}

	return nil
}

// listMissingFields returns the required fields for which neither the field nor an alternative is present.
func (s Schema) listMissingFields(isPresent func(fieldName string) bool) []string {
	var names []string

	for _, field := range s.Fields {
		if field.Required && !isPresent(field.Name) && !slices.ContainsFunc(field.Alternatives, isPresent) {
			names = append(names, field.Name)
		}
	}

	return names
}
