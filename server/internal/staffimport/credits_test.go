package staffimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/staffimport"
)

const latestDate model.Date = "2027-01-09"

func parseCredits(t *testing.T, content string) staffimport.Result[staffimport.Credit] {
	t.Helper()

	file := spreadsheettest.NewFile(content)

	result, err := staffimport.ParseCredits(file, spreadsheet.Options{}, testSpecialties, latestDate)
	require.NoError(t, err)

	return result
}

func TestParseCreditsReadsRussianHeaders(t *testing.T) {
	t.Parallel()

	result := parseCredits(t, "ФИО;Табельный номер;Наименование;Вид;Часы;ЗЕТ;Сроки обучения;Организация;№ документа\n"+
		"Лебедева Ольга;0042;Программа \"ЭКГ\";Курс;150;144 ЗЕТ;01.09.2026 – 28.09.2026;Северный институт;007\n")

	assert.Equal(t, []staffimport.Credit{{
		RowNumber: 2, DisplayLabel: "Лебедева Ольга", EmployeeNumber: "0042",
		Title: `Программа "ЭКГ"`, Kind: model.CourseKindProgram,
		Points: 144, CompletedOn: "2026-09-28", Provider: "Северный институт", DocumentNumber: "007",
	}}, result.Rows)
}

func TestParseCreditsReadsNameAsPersonNotTitle(t *testing.T) {
	t.Parallel()

	credit := parseCredits(t, "Name,Course,Type,Points,Date\nOlga,ECG,Event,6,2026-09-28\n").Rows[0]

	assert.Equal(t, []string{"Olga", "ECG"}, []string{credit.DisplayLabel, credit.Title})
}

func TestParseCreditsRequiresNameOrEmployeeNumber(t *testing.T) {
	t.Parallel()

	result := parseCredits(t, "Name,Employee ID,Title,Kind,Points,Date\n"+
		",42,ECG,event,6,2026-09-28\n"+
		",,ECG,event,6,2026-09-28\n")

	assert.Len(t, result.Rows, 1)
	assert.Equal(t, []string{"3 Name required"}, spreadsheettest.FormatErrors(result.Errors))
}

func TestParseCreditsAcceptsFileWithoutKind(t *testing.T) {
	t.Parallel()

	assert.Empty(t, parseCredits(t, "Name,Title,Points,Date\nOlga,ECG,6,2026-09-28\n").Rows[0].Kind)
}

func TestParseCreditsReadsOnlyKnownSpecialty(t *testing.T) {
	t.Parallel()

	for cell, expected := range map[string][]string{"Кардиология": {"cardiology"}, "Astrology": nil, "": nil} {
		result := parseCredits(t, "Name,Title,Points,Date,Specialty\nOlga,ECG,6,2026-09-28,"+cell)

		assert.Equal(t, expected, result.Rows[0].SpecialtyIDs, cell)
	}
}

func TestParseCreditsUsesIssueDateOnlyWithoutCompletionDate(t *testing.T) {
	t.Parallel()

	rows := parseCredits(t, "ФИО;Название;Баллы;Сроки обучения;Дата выдачи\n"+
		"Ольга;ЭКГ;6;28.09.2026;05.10.2026\n"+
		"Ольга;ЭЭГ;6;;05.10.2026\n").Rows

	assert.Equal(t, []model.Date{"2026-09-28", "2026-10-05"}, []model.Date{rows[0].CompletedOn, rows[1].CompletedOn})
}

func TestParseCreditsAcceptsRepeatedColumnsThatItDoesNotNeed(t *testing.T) {
	t.Parallel()

	result := parseCredits(t, "Name,Title,Points,Date,Specialty,Specialty,Issue date,Issue date\n"+
		"Olga,ECG,6,2026-09-28,Cardiology,Nursing,2026-10-05,2026-10-06\n")

	assert.Len(t, result.Rows, 1)
}

func TestParseCreditsRejectsFutureDate(t *testing.T) {
	t.Parallel()

	result := parseCredits(t, "Name,Title,Kind,Points,Date\nOlga,ECG,event,6,2027-01-09\nOlga,EEG,event,6,2027-01-10\n")

	assert.Equal(t, []string{"3 Date future_date"}, spreadsheettest.FormatErrors(result.Errors))
}

func FuzzParseCreditsGivesOnlyValidRows(f *testing.F) {
	f.Add("Ольга;0042;ЭКГ;вебинар;2 балла;3 апреля 2026 г.\n")

	f.Fuzz(func(t *testing.T, rows string) {
		file := spreadsheettest.NewFile("name;employee_number;title;kind;points;date\n" + rows)

		result, err := staffimport.ParseCredits(file, spreadsheet.Options{}, testSpecialties, latestDate)
		spreadsheettest.RequireNoInternalError(t, err)

		for _, credit := range result.Rows {
			require.NotContains(t, []string{credit.DisplayLabel + credit.EmployeeNumber, credit.Title}, "")
			require.Positive(t, credit.Points)
			require.True(t, credit.CompletedOn >= "1900-01-01" && credit.CompletedOn <= latestDate)
		}
	})
}

func TestParseCreditsMatchesEveryDocumentedHeader(t *testing.T) {
	t.Parallel()

	for _, header := range []string{
		"Name,Employee number,Title,Kind,Points,Completed on,Provider,Document number",
		"ФИО,Табельный номер,Название,Тип,Баллы,Дата завершения,Организатор,Номер документа",
	} {
		assert.Empty(t, parseCredits(t, header+"\nOlga\n").IgnoredColumns)
	}
}
