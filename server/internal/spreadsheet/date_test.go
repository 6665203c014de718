package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/spreadsheet"
)

func readStartDate(row *spreadsheet.Row) string {
	date, _ := row.ReadDate("start_date")

	return date.Format(time.DateOnly)
}

func TestReadDateAcceptsSpellings(t *testing.T) {
	t.Parallel()

	cells := []string{
		"2031-04-03", "2031/4/3", "2031.04.03", "20310403", "2031-04-03T23:30:00Z", "2031-04-03 00:00:00.000+03:00",
		"2031-04-03T22:00:00-05:00", "03.04.2031", "3.4.31", "03.04.2031г.", "03.04.2031 г", "03.04.2031, 18:00",
		"03.04.2031 10:00–18:00 (МСК)", "3 апреля 2031 г.", "3 апреля 2031 года в 10:00", "«03» апреля 2031 г.",
		"3 апр. 2031", "03.апр.31", "чт, 3 апреля 2031", "3 Apr 2031", "03-Apr-31", "3rd of April 2031", "April 3, 2031",
		"Thursday, April 3rd, 2031 9:00 AM", "до 03.04.2031", "47941", "47941.75", "０３.０４.２０３１",
	}

	for _, row := range readColumn(t, "start_date", spreadsheet.Options{}, cells...) {
		assert.Equal(t, "2031-04-03", readStartDate(row), row.Cell("start_date"))
	}
}

func TestReadDateRejectsOtherText(t *testing.T) {
	t.Parallel()

	cells := []string{
		"0001-01-01", "2100-01-01", "29.02.2031", "31.04.2031", "04.13.2031", "13/13/2031", "00/01/1900",
		"2031", "0", "04.2031", "апрель 2031", "3 апреля", "09-01-31", "по мере набора", "3 smarch 2031",
		"3–5 апреля 2031",
	}

	for _, row := range readColumn(t, "start_date", spreadsheet.Options{}, cells...) {
		t.Run(row.Cell("start_date"), func(t *testing.T) {
			row.ReadDate("start_date")

			requireErrorCode(t, spreadsheet.CodeInvalidDate, row)
		})
	}
}

func TestReadDateTakesOrderFromColumn(t *testing.T) {
	t.Parallel()

	expectedByOtherCell := map[string]string{
		"25/04/2031": "2031-04-03",
		"4/25/31":    "2031-03-04",
		"25-04-2031": "2031-04-03",
	}

	for otherCell, expected := range expectedByOtherCell {
		rows := readColumn(t, "start_date", spreadsheet.Options{}, "03/04/2031", otherCell)

		assert.Equal(t, expected, readStartDate(rows[0]))
		assert.Equal(t, "2031-04-25", readStartDate(rows[1]))
	}
}

func TestReadDateIsAmbiguousUnlessColumnAgrees(t *testing.T) {
	t.Parallel()

	for _, otherCells := range [][]string{{}, {"25.04.2031"}, {"45/04/2031"}, {"25/04/2031", "04/25/2031"}} {
		row := readColumn(t, "start_date", spreadsheet.Options{}, append([]string{"03/04/2031"}, otherCells...)...)[0]
		row.ReadDate("start_date")

		requireErrorCode(t, spreadsheet.CodeAmbiguousDate, row)
	}
}

func TestReadDateUsesOrderOption(t *testing.T) {
	t.Parallel()

	rows := readColumn(t, "start_date", spreadsheet.Options{DateOrder: spreadsheet.MonthFirst}, "03/04/2031", "03.04.2031")

	assert.Equal(t, "2031-03-04", readStartDate(rows[0]))
	assert.Equal(t, "2031-04-03", readStartDate(rows[1]))
}

func TestReadDateNeedsNoOrderWhenDayEqualsMonth(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "2031-04-04", readStartDate(readColumn(t, "start_date", spreadsheet.Options{}, "04/04/2031")[0]))
}

func TestReadPeriodAcceptsRanges(t *testing.T) {
	t.Parallel()

	expected := spreadsheet.Period{
		Start: time.Date(2031, 2, 8, 0, 0, 0, 0, time.UTC),
		End:   time.Date(2031, 2, 13, 0, 0, 0, 0, time.UTC),
	}
	cells := []string{
		"08.02.2031-13.02.2031", "2031-02-08 – 2031-02-13", "с 08.02.2031 г. по 13.02.2031 г.", "8–13 февраля 2031",
		"08.02 - 13.02.2031", "8 Feb to 13 Feb 2031", "08/02/2031 - 13/02/2031", "08.02.2031 10:00 - 13.02.2031 18:00",
	}

	for _, row := range readColumn(t, "start_date", spreadsheet.Options{}, cells...) {
		actual, _ := row.ReadPeriod("start_date")

		assert.Equal(t, expected, actual, row.Cell("start_date"))
	}
}
