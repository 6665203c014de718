// Package staffimport parses HR's spreadsheets of staff and of their credits. It stores nothing:
// the app matches the rows to its people and saves them through its write queue.
package staffimport

import (
	"cmp"
	"strings"

	"pentad/server/internal/spreadsheet"
)

const (
	maxFileBytes     = 5 << 20
	maxUnzippedBytes = 50 << 20
)

// The limits of Person in openapi.yaml.
const (
	maxNameLength           = 200
	maxEmployeeNumberLength = 50
)

const (
	fieldName           = "name"
	fieldSurname        = "surname"
	fieldFirstName      = "first_name"
	fieldPatronymic     = "patronymic"
	fieldEmployeeNumber = "employee_number"
)

// Result holds a file's valid rows and the errors of the others.
type Result[Row any] struct {
	Rows           []Row
	Errors         []*spreadsheet.Error
	IgnoredColumns []string
}

func parseRows[Row any](table *spreadsheet.Table, parseRow func(row *spreadsheet.Row) Row) Result[Row] {
	var rows []Row

	for _, row := range table.Rows {
		if parsed := parseRow(row); row.IsValid() {
			rows = append(rows, parsed)
		}
	}

	return Result[Row]{Rows: rows, Errors: table.Errors(), IgnoredColumns: table.IgnoredColumns}
}

// listIdentityFields returns the fields that say whom a row is about. A name, or one of nameAlternatives, is required.
func listIdentityFields(nameAlternatives ...string) []spreadsheet.Field {
	return []spreadsheet.Field{
		{
			Name: fieldName,
			Headers: []string{
				"full name", "employee name", "staff name", "фио", "фио сотрудника", "фио работника", "фио специалиста",
				"фио врача", "фио полностью", "фамилия, имя, отчество", "фамилия и.о.", "фамилия и имя",
			},
			FallbackHeaders: []string{"employee", "person", "staff member", "сотрудник", "работник", "специалист", "слушатель"},
			Required:        true,
			Alternatives:    append([]string{fieldSurname, fieldFirstName}, nameAlternatives...),
		},
		{Name: fieldSurname, Headers: []string{"last name", "family name", "фамилия"}},
		{Name: fieldFirstName, Headers: []string{"given name", "имя"}},
		{Name: fieldPatronymic, Headers: []string{"middle name", "отчество"}},
		{
			Name: fieldEmployeeNumber,
			Headers: []string{
				"employee no.", "employee id", "staff number", "staff no.", "staff id", "personnel number", "табельный номер",
				"табельный №", "табельный", "таб. номер", "таб. №",
			},
			Identifier: true,
		},
	}
}

// readName returns the full name, or joins its parts as "surname, first name, patronymic" are written in Russian.
func readName(row *spreadsheet.Row) string {
	name := row.ReadText(fieldName, maxNameLength)
	surname := row.ReadText(fieldSurname, maxNameLength)
	firstName := row.ReadText(fieldFirstName, maxNameLength)

	// Beside a surname and no first name, a column called "Name" may hold the first name.
	isFirstName := surname != "" && firstName == "" && !strings.Contains(" "+name+" ", " "+surname+" ")
	if name != "" && !isFirstName {
		return name
	}

	parts := surname + " " + cmp.Or(firstName, name) + " " + row.ReadText(fieldPatronymic, maxNameLength)

	return row.CheckText(fieldSurname, strings.Join(strings.Fields(parts), " "), maxNameLength)
}
