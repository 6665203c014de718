package spreadsheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

func TestReadNamesIgnoredColumns(t *testing.T) {
	t.Parallel()

	table := readTable(t, "№,code,,title,Notes \n1,A,,ECG,x\n", spreadsheet.Options{})

	assert.Equal(t, []string{"№", "Notes"}, table.IgnoredColumns)
}

func TestReadNamesMissingAndUnrecognizedColumns(t *testing.T) {
	t.Parallel()

	actual := readFileError(t, "Ref;Activity\nA;ECG\n", spreadsheet.Options{})

	assert.Equal(t, spreadsheet.CodeMissingColumn, actual.Code)
	assert.EqualError(t, actual, "file has no column for code, title (unrecognized columns: Ref, Activity)")
}

func TestReadFlattensHeaderOfTwoRows(t *testing.T) {
	t.Parallel()

	table := readTable(t, "Код;Наименование;Дата;\n;;начала;окончания\nA;ECG;1.2.2031;3.2.2031\n", spreadsheet.Options{})

	assert.Equal(t, []string{"A|1.2.2031|3.2.2031"}, listCells(table, "code", "start_date", "end_date"))
}

func TestReadDoesNotTakeFirstDataRowForSecondHeaderRow(t *testing.T) {
	t.Parallel()

	table := readTable(t, "code,title,unit\nA,ECG,points\n", spreadsheet.Options{})

	assert.Equal(t, []string{"A|ECG"}, listCells(table, "code", "title"))
}

func TestReadJoinsRepeatableColumns(t *testing.T) {
	t.Parallel()

	table := readTable(t, "code,title,Tag 1,Tag 2,Tag 3\nA,ECG,x,,y\n", spreadsheet.Options{})

	assert.Equal(t, []string{"x\ny"}, listCells(table, "tag"))
}

func TestReadPrefersMappedColumnToSynonym(t *testing.T) {
	t.Parallel()

	options := spreadsheet.Options{Columns: map[string]string{"title": "Activity Name"}}

	table := readTable(t, "code,title,activity name\nA,Dr,ECG\n", options)

	assert.Equal(t, []string{"ECG"}, listCells(table, "title"))
}

func TestReadMapsOnlyTheExactHeader(t *testing.T) {
	t.Parallel()

	options := spreadsheet.Options{Columns: map[string]string{"title": "Title"}}

	table := readTable(t, "code,Title,Title (short)\nA,Electrocardiography,ECG\n", options)

	assert.Equal(t, []string{"Electrocardiography"}, listCells(table, "title"))
}

func TestReadPrefersExactHeaderToQualifiedOne(t *testing.T) {
	t.Parallel()

	table := readTable(t, "code,Title (short),Title\nA,ECG,Electrocardiography\n", spreadsheet.Options{})

	assert.Equal(t, []string{"Electrocardiography"}, listCells(table, "title"))
}

func TestReadRejectsMappingToAbsentColumn(t *testing.T) {
	t.Parallel()

	actual := readFileError(t, "code,title\nA,ECG\n", spreadsheet.Options{Columns: map[string]string{"points": "Hours"}})

	assert.EqualError(t, actual, `file has no column "Hours" for points`)
}

func TestReadFillsMissingColumnAndBlankCellWithDefaults(t *testing.T) {
	t.Parallel()

	options := spreadsheet.Options{Defaults: map[string]string{"title": "ECG", "points": "6"}}

	table := readTable(t, "code,points\nA,\nB,2\n,\n", options)

	assert.Equal(t, []string{"A|ECG|6", "B|ECG|2"}, listCells(table, "code", "title", "points"))
}

func TestReadRejectsOptionForUnknownField(t *testing.T) {
	t.Parallel()

	options := spreadsheet.Options{Defaults: map[string]string{"pionts": "6"}}

	_, err := spreadsheet.Read(spreadsheettest.NewFile("code,title\nA,ECG\n"), testSchema, options)

	assert.ErrorContains(t, err, `unknown field "pionts"`)
}
