package catalogimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/testdb"
)

const somnologyFile = "id,education_level,name,name_ru,yearly_target\nsomnology,higher,Somnology,Сомнология,36\n"

func importSpecialties(t *testing.T, db *gorm.DB, content string) catalogimport.Summary {
	t.Helper()

	file := spreadsheettest.NewFile(content)

	summary, err := catalogimport.ImportSpecialties(t.Context(), db, file, catalogimport.SpecialtyOptions{})
	require.NoError(t, err)

	return summary
}

func findSpecialties(t *testing.T, db *gorm.DB, id string) []model.Specialty {
	t.Helper()

	var specialties []model.Specialty
	require.NoError(t, db.Where("id = ?", id).Find(&specialties).Error)

	return specialties
}

func TestImportSpecialtiesAddsSpecialty(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	importSpecialties(t, db, somnologyFile)

	expected := model.Specialty{
		ID: "somnology", EducationLevel: "higher", Name: "Somnology", NameRu: "Сомнология", YearlyTarget: new(36),
	}
	assert.Equal(t, []model.Specialty{expected}, findSpecialties(t, db, "somnology"))
}

func TestImportSpecialtiesKeepsOmittedSpecialty(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	importSpecialties(t, db, somnologyFile)

	assert.Len(t, findSpecialties(t, db, "cardiology"), 1)
}

func TestImportSpecialtiesAgainChangesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	importSpecialties(t, db, somnologyFile)

	assert.Equal(t, 1, importSpecialties(t, db, somnologyFile).UnchangedCount)
}

func TestImportSpecialtiesRenamesSpecialty(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)

	importSpecialties(t, db, "id;Уровень;Name;Название\ncardiology;Высшее;Heart Medicine;Кардиология\n")

	assert.Equal(t, "Heart Medicine", findSpecialties(t, db, "cardiology")[0].Name)
}

func TestImportSpecialtiesKeepsTargetOfAbsentColumn(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	importSpecialties(t, db, somnologyFile)

	importSpecialties(t, db, "id,education_level,name,name_ru\nsomnology,higher,Sleep Medicine,Сомнология\n")

	assert.Equal(t, new(36), findSpecialties(t, db, "somnology")[0].YearlyTarget)
}

func TestImportSpecialtiesReportsEveryInvalidRow(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	file := spreadsheettest.NewFile(somnologyFile +
		"somnology,higher,Sleep,Сон,\n" +
		"Sleep Medicine,higher,Sleep,Сон,\n" +
		"cardiology,secondary,Cardiology,Кардиология,\n" +
		"podiatry,both,Podiatry,Подиатрия,\n" +
		"trichology,higher,Trichology,Трихология,0\n")

	summary, err := catalogimport.ImportSpecialties(t.Context(), db, file, catalogimport.SpecialtyOptions{})

	require.ErrorIs(t, err, catalogimport.ErrInvalidRows)
	assert.Equal(t, []string{
		"3 id conflicting_values",
		"4 id unknown_value",
		"5 education_level conflicting_values",
		"6 education_level unknown_value",
		"7 yearly_target out_of_range",
	}, spreadsheettest.FormatErrors(summary.RowErrors))
}

func TestImportSpecialtiesWithInvalidRowWritesNothing(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	file := spreadsheettest.NewFile(somnologyFile + "podiatry,both,Podiatry,Подиатрия,\n")

	_, err := catalogimport.ImportSpecialties(t.Context(), db, file, catalogimport.SpecialtyOptions{})

	require.ErrorIs(t, err, catalogimport.ErrInvalidRows)
	assert.Empty(t, findSpecialties(t, db, "somnology"))
}
