package staffimport_test

import (
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/staffimport"
)

var testSpecialties = []model.Specialty{
	{ID: "cardiology", EducationLevel: model.EducationLevelHigher, Name: "Cardiology", NameRu: "Кардиология"},
	{ID: "nursing", EducationLevel: model.EducationLevelHigher, Name: "Nursing", NameRu: "Сестринское дело"},
	{ID: "nursing-secondary", EducationLevel: model.EducationLevelSecondary, Name: "Nursing", NameRu: "Сестринское дело"},
}

func parsePeople(t *testing.T, content string) staffimport.Result[staffimport.Person] {
	t.Helper()

	result, err := staffimport.ParsePeople(spreadsheettest.NewFile(content), spreadsheet.Options{}, testSpecialties)
	require.NoError(t, err)

	return result
}

func TestParsePeopleReadsRussianWorkbook(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t,
		[]any{"Список сотрудников"},
		[]any{
			"Таб. №", "Ф.И.О.", "Должность", "Специальность", "Образование",
			"Дата аккредитации", "Отделение", "Цель на год", "Цель по курсам",
		},
		[]any{
			"0042", "Лебедева  Ольга", "медсестра", "Сестринское дело", "СПО",
			time.Date(2024, 3, 15, 0, 0, 0, 0, time.UTC), "ОРИТ", 36, 0,
		},
	)

	result := parsePeople(t, spreadsheettest.EncodeWorkbook(t, workbook))

	assert.Equal(t, []staffimport.Person{{
		RowNumber: 3, DisplayLabel: "Лебедева Ольга", SpecialtyIDs: []string{"nursing-secondary"}, CycleStart: "2024-03-15",
		Department: "ОРИТ", EmployeeNumber: "0042", YearlyTarget: new(36), ProgramTarget: new(0),
	}}, result.Rows)
	assert.Equal(t, []string{"Должность"}, result.IgnoredColumns)
}

func TestParsePeopleGivesBothLevelsWhenRowHasNone(t *testing.T) {
	t.Parallel()

	result := parsePeople(t, "name,specialty,cycle start\nOlga,Nursing,2024-03-15\n")

	assert.Equal(t, []string{"nursing", "nursing-secondary"}, result.Rows[0].SpecialtyIDs)
}

func TestParsePeopleJoinsNameColumns(t *testing.T) {
	t.Parallel()

	cases := []struct{ headers, cells, expected string }{
		{"Имя;Отчество;Фамилия", "Ольга;Ивановна;Лебедева", "Лебедева Ольга Ивановна"},
		{"Фамилия;Имя;Отчество", "Лебедева;Ольга;-", "Лебедева Ольга"},
		{"Name;Surname", "Olga;Lebedeva", "Lebedeva Olga"},
		{"ФИО;Фамилия", "Лебедева О. И.;Лебедева", "Лебедева О. И."},
		{"Фамилия, имя, отчество (при наличии)", "Лебедева Ольга", "Лебедева Ольга"},
	}

	for _, testCase := range cases {
		result := parsePeople(t, testCase.headers+";specialty;cycle_start\n"+testCase.cells+";Cardiology;2024-03-15\n")

		assert.Equal(t, testCase.expected, result.Rows[0].DisplayLabel)
	}
}

func TestParsePeopleDerivesCycleStartFromLastDay(t *testing.T) {
	t.Parallel()

	expectedByLastDay := map[string]model.Date{
		"14.03.2029": "2024-03-15",
		"31.12.2028": "2024-01-01",
		"29.02.2028": "2023-03-01",
		// No cycle ends on this day, so the earlier one is chosen.
		"28.02.2028": "2023-02-28",
	}

	for lastDay, expected := range expectedByLastDay {
		result := parsePeople(t, "ФИО;Специальность;Действует до\nОльга;Кардиология;"+lastDay)

		assert.Equal(t, expected, result.Rows[0].CycleStart)
	}
}

func TestParsePeopleAcceptsAnniversaryAsLastDay(t *testing.T) {
	t.Parallel()

	result := parsePeople(t, "name,specialty,cycle start,valid until\nOlga,Cardiology,2024-03-15,2029-03-15\n")

	assert.Equal(t, model.Date("2024-03-15"), result.Rows[0].CycleStart)
}

func TestParsePeopleSeparatesValidRowsFromErrors(t *testing.T) {
	t.Parallel()

	result := parsePeople(t, `Name,Specialty,Cycle start,Valid until
Olga,Cardiology,2024-03-15,
,Cardiolgy,2024-03-15,
Ivan,Cardiology,,
Anna,Cardiology,2024-03-15,2027-03-14
Petr,Cardiology,,1900-01-01
`)

	assert.Len(t, result.Rows, 1)
	assert.Equal(t, []string{
		"3 Name required",
		"3 Specialty unknown_specialty",
		"4 Cycle start required",
		"5 Valid until conflicting_values",
		"6 Valid until invalid_date",
	}, spreadsheettest.FormatErrors(result.Errors))
}

func TestParsePeopleNamesTheColumnThatFileHasForBlankCell(t *testing.T) {
	t.Parallel()

	result := parsePeople(t, "Фамилия;Специальность;Действует до\n;Кардиология;\n")

	assert.Equal(t, []string{"2 Фамилия required", "2 Действует до required"}, spreadsheettest.FormatErrors(result.Errors))
}

func FuzzParsePeopleGivesOnlyValidRows(f *testing.F) {
	f.Add("Лебедева;Ольга;Сестринское дело (СПО);14 марта 2029 г.\n")

	f.Fuzz(func(t *testing.T, rows string) {
		file := spreadsheettest.NewFile("surname;name;specialty;valid_until\n" + rows)

		result, err := staffimport.ParsePeople(file, spreadsheet.Options{}, testSpecialties)
		spreadsheettest.RequireNoInternalError(t, err)

		for _, person := range result.Rows {
			require.NotEmpty(t, person.DisplayLabel)
			require.LessOrEqual(t, utf8.RuneCountInString(person.DisplayLabel), 200)
			require.NotEmpty(t, person.SpecialtyIDs)
			require.Regexp(t, `^(19|20)\d\d-`, person.CycleStart)
		}
	})
}

func TestParsePeopleMatchesEveryDocumentedHeader(t *testing.T) {
	t.Parallel()

	for _, header := range []string{
		"Name,Specialty,Education level,Cycle start,Valid until,Department,Employee number," +
			"Yearly target,Cycle target,Course target",
		"ФИО,Специальность,Уровень образования,Начало цикла,Действует до,Отделение,Табельный номер," +
			"Цель на год,Цель на цикл,Цель по курсам",
	} {
		assert.Empty(t, parsePeople(t, header+"\nOlga\n").IgnoredColumns)
	}
}
