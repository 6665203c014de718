package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/spreadsheet"
)

var testBounds = spreadsheet.Bounds{Minimum: 1, Maximum: 2000}

func TestReadTextCleansCell(t *testing.T) {
	t.Parallel()

	expectedByCell := map[string]string{
		" two\u00A0 words\t":   "two words",
		"two\nlines":           "two lines",
		"и\u0306од":            "йод",
		"\x1b[32mgreen\x1b[0m": "green",
		"nul\x00":              "nul",
		"kar\u00ADdio\u200B":   "kardio",
		"34 µm, № 7, 54 ㎡":     "34 µm, № 7, 54 ㎡",
		"lab 👩\u200D🔬":         "lab 👩\u200D🔬",
		"<b>bold</b> =SUM(1)":  "<b>bold</b> =SUM(1)",
		"—":                    "",
		"n/a":                  "",
	}

	for cell, expected := range expectedByCell {
		assert.Equal(t, expected, readColumn(t, "tag", spreadsheet.Options{}, cell)[0].ReadText("tag", 100))
	}
}

func TestReadTextLimitsCharactersNotBytes(t *testing.T) {
	t.Parallel()

	rows := readColumn(t, "tag", spreadsheet.Options{}, strings.Repeat("я", 5), strings.Repeat("я", 6))

	assert.Equal(t, "яяяяя", rows[0].ReadText("tag", 5))
	assert.Empty(t, rows[1].ReadText("tag", 5))
	requireErrorCode(t, spreadsheet.CodeTooLong, rows[1])
}

func TestReadTextRejectsSpreadsheetErrors(t *testing.T) {
	t.Parallel()

	for _, row := range readColumn(t, "tag", spreadsheet.Options{}, "#N/A", "#ССЫЛКА!", "#######") {
		row.ReadText("tag", 100)

		requireErrorCode(t, spreadsheet.CodeUnknownValue, row)
	}
}

func TestBlankRequiredCellNamesHeaderAsSpelled(t *testing.T) {
	t.Parallel()

	table := readTable(t, "Код;Наименование\nA;\n", spreadsheet.Options{})

	assert.EqualError(t, table.Errors()[0], `row 2, column "Наименование": title is required`)
}

func TestReadIntegerAcceptsSpellings(t *testing.T) {
	t.Parallel()

	expectedByCell := map[string]int{
		"6": 6, "6,0": 6, "6.00": 6, "36.000": 36, "144 ЗЕТ": 144, "36 ак. ч.": 36, "2 балла": 2, "12 pts": 12,
		"18з.е.": 18, "1\u00A0008": 1008, "3.6E+01": 36, "３６": 36,
	}

	for cell, expected := range expectedByCell {
		actual, _ := readColumn(t, "points", spreadsheet.Options{}, cell)[0].ReadInteger("points", testBounds)

		assert.Equal(t, expected, actual, cell)
	}
}

func TestReadIntegerRejectsOtherText(t *testing.T) {
	t.Parallel()

	cells := []string{"1.25", "1,5", "1.000", "1,000", "NaN", "Inf", "about 6", "6-8", "2 days", "36/72", "0x10", "#REF!"}

	for _, row := range readColumn(t, "points", spreadsheet.Options{}, cells...) {
		row.ReadInteger("points", testBounds)

		requireErrorCode(t, spreadsheet.CodeInvalidInteger, row)
	}
}

func TestReadIntegerReportsBounds(t *testing.T) {
	t.Parallel()

	for _, row := range readColumn(t, "points", spreadsheet.Options{}, "0", "-6", "2001", "99999999999999999999") {
		row.ReadInteger("points", testBounds)

		requireErrorCode(t, spreadsheet.CodeOutOfRange, row)
		assert.Equal(t, &testBounds, row.Errors()[0].Bounds)
	}
}
