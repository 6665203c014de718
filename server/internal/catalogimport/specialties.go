package catalogimport

import (
	"context"
	"fmt"
	"reflect"
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

const (
	fieldID     = "id"
	fieldName   = "name"
	fieldNameRu = "name_ru"

	maxSpecialtyIDLength   = 100
	maxSpecialtyNameLength = 200
)

var specialtyIDPattern = regexp.MustCompile(`^[a-z][a-z0-9]*(?:-[a-z0-9]+)*$`)

var specialtySchema = spreadsheet.Schema{
	MaxRows:          2000,
	MaxBytes:         5 << 20,
	MaxUnzippedBytes: 50 << 20,
	Fields: []spreadsheet.Field{
		{Name: fieldID, Headers: []string{"specialty id", "идентификатор"}, Required: true},
		{
			Name:            importfield.EducationLevel.Name,
			Headers:         importfield.EducationLevel.Headers,
			FallbackHeaders: importfield.EducationLevel.FallbackHeaders,
			Required:        true,
		},
		{Name: fieldName, Headers: []string{"name en", "english name", "название на английском"}, Required: true},
		{Name: fieldNameRu, Headers: []string{"russian name", "название", "наименование", "специальность"}, Required: true},
		importfield.YearlyTarget,
		importfield.CycleTarget,
	},
}

// SpecialtyOptions control an import of specialties.
type SpecialtyOptions struct {
	Spreadsheet spreadsheet.Options
	// DryRun computes the summary and writes nothing.
	DryRun bool
}

// ImportSpecialties adds and updates the specialties in file, in one transaction.
// It removes none, because people and courses refer to them.
func ImportSpecialties(
	ctx context.Context, db *gorm.DB, file spreadsheet.File, options SpecialtyOptions,
) (Summary, error) {
	table, err := spreadsheet.Read(file, specialtySchema, options.Spreadsheet)
	if err != nil {
		return Summary{}, err
	}

	summary := Summary{IgnoredColumns: table.IgnoredColumns}

	err = updateCatalog(ctx, db, func(w catalogWrite) error {
		storedSpecialties, err := loadSpecialties(w.tx)
		if err != nil {
			return err
		}

		var updates []model.Specialty

		updates, summary = listSpecialtyUpdates(table, storedSpecialties)
		if len(summary.RowErrors) > 0 {
			return ErrInvalidRows
		}

		if options.DryRun {
			return nil
		}

		return w.tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(updates, batchSize).Error
	})

	return summary, err
}

func listSpecialtyUpdates(table *spreadsheet.Table, storedSpecialties []model.Specialty) ([]model.Specialty, Summary) {
	storedByID := map[string]model.Specialty{}
	for _, stored := range storedSpecialties {
		storedByID[stored.ID] = stored
	}

	var updates []model.Specialty

	summary := Summary{IgnoredColumns: table.IgnoredColumns}
	rowNumbersByID := map[string]int{}

	for _, row := range table.Rows {
		stored, exists := storedByID[row.Cell(fieldID)]
		specialty := parseSpecialtyRow(table, row, stored)

		if firstRow, isRepeated := rowNumbersByID[specialty.ID]; isRepeated {
			row.AddError(fieldID, spreadsheet.CodeConflictingValues, fmt.Sprintf("id repeats row %d", firstRow))
		} else if specialty.ID != "" {
			rowNumbersByID[specialty.ID] = row.Number
		}

		switch {
		case !exists:
			summary.AddedCount++
		case !reflect.DeepEqual(specialty, stored):
			summary.ChangedCount++
		default:
			summary.UnchangedCount++

			continue
		}

		updates = append(updates, specialty)
	}

	summary.RowErrors = table.Errors()

	return updates, summary
}

// parseSpecialtyRow applies row to stored, which is the zero value for a new specialty.
func parseSpecialtyRow(table *spreadsheet.Table, row *spreadsheet.Row, stored model.Specialty) model.Specialty {
	specialty := stored
	specialty.ID = row.ReadText(fieldID, maxSpecialtyIDLength)
	specialty.EducationLevel = importfield.ReadEducationLevel(row)
	specialty.Name = row.ReadText(fieldName, maxSpecialtyNameLength)
	specialty.NameRu = row.ReadText(fieldNameRu, maxSpecialtyNameLength)

	if table.HasField(importfield.YearlyTarget.Name) {
		specialty.YearlyTarget = importfield.ReadTarget(row, importfield.YearlyTarget.Name, importfield.YearlyTargetBounds)
	}

	if table.HasField(importfield.CycleTarget.Name) {
		specialty.CycleTarget = importfield.ReadTarget(row, importfield.CycleTarget.Name, importfield.CycleTargetBounds)
	}

	if specialty.ID != "" && !specialtyIDPattern.MatchString(specialty.ID) {
		row.AddError(fieldID, spreadsheet.CodeUnknownValue, "id must be lowercase Latin words joined by hyphens")
	}

	if row.IsValid() {
		checkSpecialtyLevel(row, specialty.EducationLevel, stored)
	}

	return specialty
}

func checkSpecialtyLevel(row *spreadsheet.Row, level model.EducationLevel, stored model.Specialty) {
	switch {
	case level == importfield.AnyLevel:
		row.AddError(importfield.EducationLevel.Name, spreadsheet.CodeUnknownValue, "education_level must be one level")
	case stored.ID != "" && level != stored.EducationLevel:
		// People who have the specialty store its level too.
		message := fmt.Sprintf("education_level of %s is %s and cannot change", stored.ID, stored.EducationLevel)
		row.AddError(importfield.EducationLevel.Name, spreadsheet.CodeConflictingValues, message)
	}
}
