package importfield_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/testdb"
)

func loadSpecialties(t *testing.T) []model.Specialty {
	t.Helper()

	var specialties []model.Specialty
	require.NoError(t, testdb.Open(t).Find(&specialties).Error)

	return specialties
}

func buildRow(t *testing.T, specialty, level, kind string) *spreadsheet.Row {
	t.Helper()

	fields := []spreadsheet.Field{{Name: "specialty"}, importfield.EducationLevel, importfield.Kind}
	content := spreadsheettest.EncodeCSV(t, []string{"specialty", "level", "kind"}, []string{specialty, level, kind})

	schema := spreadsheet.Schema{Fields: fields, MaxRows: 1, MaxBytes: 1000}
	table, err := spreadsheet.Read(spreadsheettest.NewFile(content), schema, spreadsheet.Options{})
	require.NoError(t, err)

	return table.Rows[0]
}

func TestReadSpecialtiesMatchesSpellings(t *testing.T) {
	t.Parallel()

	index := importfield.NewSpecialtyIndex(loadSpecialties(t))
	cases := []struct {
		cell, level string
		expected    []string
	}{
		{"Urology, Surgery; Oncology", "", []string{"oncology", "surgery", "urology"}},
		{"Oncology | Neurology\n• Cardiology;", "", []string{"cardiology", "neurology", "oncology"}},
		{"1) 31.08.36 КАРДИОЛОГИЯ.", "", []string{"cardiology"}},
		{"Кардиология (взрослые, амбулаторно)", "", []string{"cardiology"}},
		{"Акушерство и гинекология", "", []string{"obstetrics-and-gynecology"}},
		{"Obstetrics & Gynecology", "", []string{"obstetrics-and-gynecology"}},
		{"Психиатрия - наркология", "", []string{"addiction-psychiatry"}},
		{"Общая врачебная практика", "", []string{"general-practice-family-medicine"}},
		{"Хирургия (детская)", "", []string{"pediatric-surgery"}},
		{"Анестезиология-реаниматология", "", []string{"anesthesiology-and-intensive-care"}},
		{"Анестезиология и реаниматология", "Высшее", []string{"anesthesiology-and-intensive-care"}},
		{"Фармация", "", []string{"pharmacy", "pharmacy-secondary"}},
		{"Фармация", "высшее и среднее", []string{"pharmacy", "pharmacy-secondary"}},
		{"Фармация", "Средне-специальное", []string{"pharmacy-secondary"}},
		{"Фармация (СПО)", "", []string{"pharmacy-secondary"}},
		{"pharmacy-secondary", "", []string{"pharmacy-secondary"}},
	}

	for _, testCase := range cases {
		row := buildRow(t, testCase.cell, testCase.level, "event")

		assert.Equal(t, testCase.expected, index.ReadSpecialties(row, "specialty"), testCase.cell)
		assert.Empty(t, row.Errors())
	}
}

func TestReadSpecialtyFindsEverySpecialtyByIDAndNames(t *testing.T) {
	t.Parallel()

	specialties := loadSpecialties(t)
	index := importfield.NewSpecialtyIndex(specialties)

	for _, specialty := range specialties {
		for _, cell := range []string{specialty.ID, specialty.Name, specialty.NameRu} {
			row := buildRow(t, cell, string(specialty.EducationLevel), "event")

			assert.Equal(t, []string{specialty.ID}, index.ReadSpecialty(row, "specialty"))
		}
	}
}

func TestAllSpecialtiesMeansAllAtLevel(t *testing.T) {
	t.Parallel()

	index := importfield.NewSpecialtyIndex(loadSpecialties(t))

	assert.Len(t, index.ReadSpecialties(buildRow(t, "All specialties", "", "event"), "specialty"), 154)
	assert.Len(t, index.ReadSpecialties(buildRow(t, "Все специальности", "среднее", "event"), "specialty"), 35)
}

func TestReadSpecialtiesNamesEachUnknownSpecialty(t *testing.T) {
	t.Parallel()

	row := buildRow(t, "Cardiolgy; Терапия; Кардиология и неврология", "", "event")

	importfield.NewSpecialtyIndex(loadSpecialties(t)).ReadSpecialties(row, "specialty")

	require.Len(t, row.Errors(), 2)
	assert.Equal(t, "Cardiolgy", row.Errors()[0].Value)
	assert.Equal(t, "Кардиология и неврология", row.Errors()[1].Value)
}

func TestReadSpecialtyRejectsCells(t *testing.T) {
	t.Parallel()

	index := importfield.NewSpecialtyIndex(loadSpecialties(t))
	cases := []struct{ cell, level, expected string }{
		{"Cardiology", "secondary", "2 specialty conflicting_values"},
		{"Cardiology", "Высшая категория", "2 level unknown_value"},
		{"Cardiology, Neurology", "", "2 specialty ambiguous_specialty"},
		{"All specialties", "", "2 specialty ambiguous_specialty"},
	}

	for _, testCase := range cases {
		row := buildRow(t, testCase.cell, testCase.level, "event")
		index.ReadSpecialty(row, "specialty")

		assert.Equal(t, []string{testCase.expected}, spreadsheettest.FormatErrors(row.Errors()))
	}
}

func TestReadKindMatchesTerms(t *testing.T) {
	t.Parallel()

	expectedByCell := map[string]model.CourseKind{
		"Course": "program",
		"Программа повышения квалификации": "program",
		"Образовательное мероприятие":      "event",
		"Мастер-класс":                     "event",
	}

	for cell, expected := range expectedByCell {
		assert.Equal(t, expected, importfield.ReadKind(buildRow(t, "", "", cell)))
	}
}

func TestReadKindRejectsBothKinds(t *testing.T) {
	t.Parallel()

	row := buildRow(t, "", "", "Course or event")
	importfield.ReadKind(row)

	assert.Equal(t, []string{"2 kind unknown_value"}, spreadsheettest.FormatErrors(row.Errors()))
}
