package importfield

import (
	"fmt"
	"strings"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

// listSeparators excludes "и" and the hyphen, which occur inside names.
const listSeparators = ",;|\n•●"

// ReadSpecialties returns the sorted ids of the specialties that the field lists, at the row's education level.
// Without a level, a name that exists at both levels gives both ids.
func (i *SpecialtyIndex) ReadSpecialties(row *spreadsheet.Row, fieldName string) []string {
	level := ReadEducationLevel(row)

	var idLists [][]string

	for _, name := range splitList(row.Cell(fieldName)) {
		idLists = append(idLists, i.resolveName(row, fieldName, name, level))
	}

	return MergeIDs(idLists...)
}

// ReadSpecialty is ReadSpecialties for a field that names one specialty. It returns at most one id for each level.
func (i *SpecialtyIndex) ReadSpecialty(row *spreadsheet.Row, fieldName string) []string {
	level := ReadEducationLevel(row)

	// With one specialty in a cell, a line break only wraps its name.
	names := splitList(strings.ReplaceAll(row.Cell(fieldName), "\n", " "))
	if len(names) == 0 {
		return nil
	}

	higherIDs := i.FindIDs(names[0], model.EducationLevelHigher)
	secondaryIDs := i.FindIDs(names[0], model.EducationLevelSecondary)

	if len(names) > 1 || len(higherIDs) > 1 || len(secondaryIDs) > 1 {
		row.AddError(fieldName, spreadsheet.CodeAmbiguousSpecialty, fieldName+" must name one specialty")

		return nil
	}

	return i.resolveName(row, fieldName, names[0], level)
}

func (i *SpecialtyIndex) resolveName(
	row *spreadsheet.Row, fieldName, name string, level model.EducationLevel,
) []string {
	ids := i.FindIDs(name, level)
	if len(ids) > 0 {
		return ids
	}

	if len(i.FindIDs(name, AnyLevel)) > 0 {
		message := fmt.Sprintf("specialty does not exist at the %s education level", level)
		row.AddValueError(fieldName, name, spreadsheet.CodeConflictingValues, message)
	} else {
		row.AddValueError(fieldName, name, spreadsheet.CodeUnknownSpecialty, "unknown specialty")
	}

	return nil
}

// splitList splits cell at the separators that are outside parentheses.
func splitList(cell string) []string {
	var names []string

	depth, nameStart := 0, 0

	addName := func(text string) {
		if name := strings.Trim(text, " .-"+listSeparators); name != "" {
			names = append(names, name)
		}
	}

	for index, character := range cell {
		switch {
		case character == '(':
			depth++
		case character == ')':
			depth = max(depth-1, 0)
		case depth == 0 && strings.ContainsRune(listSeparators, character):
			addName(cell[nameStart:index])
			nameStart = index
		}
	}

	addName(cell[nameStart:])

	return names
}
