package staffimport

import (
	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

const (
	fieldCompletedOn    = "completed_on"
	fieldIssuedOn       = "issued_on"
	fieldDocumentNumber = "document_number"

	maxDocumentNumberLength = 100
)

var creditSchema = spreadsheet.Schema{
	MaxRows:          20_000,
	MaxBytes:         maxFileBytes,
	MaxUnzippedBytes: maxUnzippedBytes,
	Fields: append(listIdentityFields(fieldEmployeeNumber),
		spreadsheet.Field{Name: fieldSpecialty, Headers: []string{"speciality", "специальность"}, Repeatable: true},
		importfield.Title,
		spreadsheet.Field{
			Name:            importfield.Kind.Name,
			Headers:         importfield.Kind.Headers,
			FallbackHeaders: importfield.Kind.FallbackHeaders,
		},
		importfield.Points,
		spreadsheet.Field{
			Name: fieldCompletedOn,
			Headers: []string{
				"completion date", "date completed", "end date", "дата завершения", "дата окончания", "дата прохождения",
				"дата окончания обучения",
			},
			FallbackHeaders: []string{
				"date", "dates", "дата", "дата проведения", "дата обучения", "сроки обучения", "период обучения",
			},
			Required:     true,
			Alternatives: []string{fieldIssuedOn},
		},
		spreadsheet.Field{
			Name:       fieldIssuedOn,
			Headers:    []string{"issue date", "дата выдачи", "дата выдачи документа", "дата выдачи удостоверения"},
			Repeatable: true,
		},
		importfield.Provider,
		spreadsheet.Field{
			Name: fieldDocumentNumber,
			Headers: []string{
				"document no.", "certificate number", "certificate no.", "номер документа", "№ документа", "номер удостоверения",
				"№ удостоверения", "номер свидетельства", "№ свидетельства", "номер сертификата", "№ сертификата",
			},
			FallbackHeaders: []string{"document", "документ", "код подтверждения"},
			Identifier:      true,
		},
	),
}

// Credit is a valid row of a credit file. It has a DisplayLabel, an EmployeeNumber or both.
type Credit struct {
	RowNumber      int
	DisplayLabel   string
	EmployeeNumber string
	// SpecialtyIDs selects among the profiles of an employee with several specialties.
	SpecialtyIDs []string
	Title        string
	// Kind is empty if the row gives none.
	Kind model.CourseKind
	// Points may exceed what one entry holds; the app splits them.
	Points         int
	CompletedOn    model.Date
	Provider       string
	DocumentNumber string
}

// ParseCredits reads a file of credits completed by latestDate. Its error is that of spreadsheet.Read.
func ParseCredits(
	file spreadsheet.File, options spreadsheet.Options, specialties []model.Specialty, latestDate model.Date,
) (Result[Credit], error) {
	table, err := spreadsheet.Read(file, creditSchema, options)
	if err != nil {
		return Result[Credit]{}, err
	}

	specialtyIndex := importfield.NewSpecialtyIndex(specialties)

	return parseRows(table, func(row *spreadsheet.Row) Credit {
		credit := Credit{
			RowNumber:      row.Number,
			DisplayLabel:   readName(row),
			EmployeeNumber: row.ReadText(fieldEmployeeNumber, maxEmployeeNumberLength),
			SpecialtyIDs:   specialtyIndex.FindIDs(row.Cell(fieldSpecialty), importfield.AnyLevel),
			Title:          row.ReadText(importfield.Title.Name, importfield.MaxTitleLength),
			Kind:           importfield.ReadKind(row),
		}

		credit.Points, _ = row.ReadInteger(importfield.Points.Name, importfield.PointsBounds)
		credit.CompletedOn = readCompletionDate(row, latestDate)
		credit.Provider = row.ReadText(importfield.Provider.Name, importfield.MaxProviderLength)
		credit.DocumentNumber = row.ReadText(fieldDocumentNumber, maxDocumentNumberLength)

		return credit
	}), nil
}

// readCompletionDate returns the cell's date, or the last day of its range, or else the document's issue date.
func readCompletionDate(row *spreadsheet.Row, latestDate model.Date) model.Date {
	fieldName := fieldCompletedOn
	if !row.HasValue(fieldName) {
		fieldName = fieldIssuedOn
	}

	period, _ := row.ReadPeriod(fieldName)

	completedOn := model.NewDate(period.End)
	if completedOn > latestDate {
		row.AddError(fieldName, spreadsheet.CodeFutureDate, fieldName+" must not be in the future")
	}

	return completedOn
}
