package staffimport

import (
	"fmt"
	"time"

	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

const (
	fieldSpecialty     = "specialty"
	fieldCycleStart    = "cycle_start"
	fieldValidUntil    = "valid_until"
	fieldDepartment    = "department"
	fieldProgramTarget = "program_target"

	maxDepartmentLength = 200
	cycleYearCount      = 5
)

var peopleSchema = spreadsheet.Schema{
	MaxRows:          2000,
	MaxBytes:         maxFileBytes,
	MaxUnzippedBytes: maxUnzippedBytes,
	Fields: append(listIdentityFields(),
		spreadsheet.Field{
			Name: fieldSpecialty,
			Headers: []string{
				"speciality", "специальность", "основная специальность", "специальность по аккредитации",
				"специальность по сертификату",
			},
			FallbackHeaders: []string{"specialty id", "specialization", "специализация"},
			Required:        true,
		},
		importfield.EducationLevel,
		spreadsheet.Field{
			Name: fieldCycleStart,
			Headers: []string{
				"cycle start date", "accreditation date", "last accreditation", "accredited on", "начало цикла",
				"дата начала цикла", "дата аккредитации", "дата последней аккредитации", "последняя аккредитация",
				"дата прохождения аккредитации",
			},
			Required:     true,
			Alternatives: []string{fieldValidUntil},
		},
		spreadsheet.Field{
			Name: fieldValidUntil,
			Headers: []string{
				"valid to", "valid through", "expires", "expiry date", "cycle end", "cycle ends", "cycle end date",
				"accreditation valid until", "действует до", "действительна до", "действителен до", "действительно до",
				"аккредитация до", "аккредитация действует до", "аккредитация действительна до", "срок действия",
				"срок действия до", "срок действия аккредитации", "дата окончания аккредитации", "окончание цикла",
				"конец цикла", "дата окончания цикла",
			},
		},
		spreadsheet.Field{
			Name:            fieldDepartment,
			Headers:         []string{"dept", "отделение"},
			FallbackHeaders: []string{"unit", "ward", "подразделение", "структурное подразделение", "отдел"},
		},
		importfield.YearlyTarget,
		importfield.CycleTarget,
		spreadsheet.Field{
			Name: fieldProgramTarget,
			Headers: []string{
				"course target", "points from courses", "цель по курсам", "цель по программам", "норма по курсам",
				"норма по программам", "баллов за курсы",
			},
		},
	),
}

// Person is a valid row of a staff file. A nil target was not given.
type Person struct {
	RowNumber    int
	DisplayLabel string
	// SpecialtyIDs has two ids when the specialty exists at both levels and the row gives no level.
	SpecialtyIDs   []string
	CycleStart     model.Date
	Department     string
	EmployeeNumber string
	YearlyTarget   *int
	CycleTarget    *int
	ProgramTarget  *int
}

// ParsePeople reads a staff file. Its error is that of spreadsheet.Read.
func ParsePeople(
	file spreadsheet.File, options spreadsheet.Options, specialties []model.Specialty,
) (Result[Person], error) {
	table, err := spreadsheet.Read(file, peopleSchema, options)
	if err != nil {
		return Result[Person]{}, err
	}

	specialtyIndex := importfield.NewSpecialtyIndex(specialties)

	return parseRows(table, func(row *spreadsheet.Row) Person {
		return Person{
			RowNumber:      row.Number,
			DisplayLabel:   readName(row),
			SpecialtyIDs:   specialtyIndex.ReadSpecialty(row, fieldSpecialty),
			CycleStart:     model.NewDate(readCycleStart(row)),
			Department:     row.ReadText(fieldDepartment, maxDepartmentLength),
			EmployeeNumber: row.ReadText(fieldEmployeeNumber, maxEmployeeNumberLength),
			YearlyTarget:   importfield.ReadTarget(row, importfield.YearlyTarget.Name, importfield.YearlyTargetBounds),
			CycleTarget:    importfield.ReadTarget(row, importfield.CycleTarget.Name, importfield.CycleTargetBounds),
			ProgramTarget:  importfield.ReadTarget(row, fieldProgramTarget, importfield.ProgramTargetBounds),
		}
	}), nil
}

// readCycleStart returns the cycle's start, or derives it from the cycle's last day.
func readCycleStart(row *spreadsheet.Row) time.Time {
	start, hasStart := row.ReadDate(fieldCycleStart)

	lastDay, hasLastDay := row.ReadDate(fieldValidUntil)
	if !hasLastDay {
		return start
	}

	if !hasStart {
		start = addYears(lastDay.AddDate(0, 0, 1), -cycleYearCount)
		if start.Year() < spreadsheet.MinYear {
			message := fmt.Sprintf("the cycle must not start before %d", spreadsheet.MinYear)
			row.AddError(fieldValidUntil, spreadsheet.CodeInvalidDate, message)
		}

		return start
	}

	// Documents give either the fifth anniversary or the day before it.
	anniversary := addYears(start, cycleYearCount)
	if !lastDay.Equal(anniversary) && !lastDay.Equal(anniversary.AddDate(0, 0, -1)) {
		message := fmt.Sprintf("valid_until must be %d years after cycle_start %s", cycleYearCount, model.NewDate(start))
		row.AddError(fieldValidUntil, spreadsheet.CodeConflictingValues, message)
	}

	return start
}

// addYears maps 29 February to 28 February, as the cycle rules do. time.AddDate gives 1 March.
func addYears(date time.Time, yearCount int) time.Time {
	shifted := date.AddDate(yearCount, 0, 0)
	if shifted.Day() != date.Day() {
		return shifted.AddDate(0, 0, -1)
	}

	return shifted
}
