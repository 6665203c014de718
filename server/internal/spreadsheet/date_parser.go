package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
)

const (
	dayGroup       = `(?P<day>\d{1,2})`
	monthGroup     = `(?P<month>\d{1,2})`
	monthNameGroup = `(?P<month>\pL{3,})`
	fullYearGroup  = `(?P<year>\d{4})`
	anyYearGroup   = `(?P<year>\d{4}|\d{2})`
	ordinalSuffix  = `(?:st|nd|rd|th|-?го|-?е)?`
	delimiters     = `[ ,./-]*`
	clockTime      = `\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[ap]m)?`
	timeZone       = `(?:z|\(?(?:utc|gmt|msk|мск)\)?)?(?:\+\d{2}:?\d{0,2})?`
	englishWeekday = `(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*`
	russianWeekday = `пн|вт|ср|чт|пт|сб|вс|понедельник|вторник|среда|четверг|пятница|суббота|воскресенье`

	// twoDigitYearPivot is the first two-digit year of the 1900s, as in package time.
	twoDigitYearPivot = 69
)

type dateLayout struct {
	pattern     *regexp.Regexp
	isUnordered bool
}

var (
	dateLayouts = []dateLayout{
		{pattern: compileLayout(dayGroup, `\. ?`, monthGroup, `\. ?`, anyYearGroup)},
		{pattern: compileLayout(fullYearGroup, `[-./]`, monthGroup, `[-./]`, dayGroup)},
		{pattern: compileLayout(fullYearGroup, `(?P<month>\d{2})(?P<day>\d{2})`)},
		{pattern: compileLayout(dayGroup, `/`, monthGroup, `/`, anyYearGroup), isUnordered: true},
		{pattern: compileLayout(dayGroup, `[- ]`, monthGroup, `[- ]`, fullYearGroup), isUnordered: true},
		{pattern: compileLayout(dayGroup, ordinalSuffix, `(?: of)?`, delimiters, monthNameGroup, delimiters, anyYearGroup)},
		{pattern: compileLayout(monthNameGroup, delimiters, dayGroup, ordinalSuffix, `[ ,-]+`, fullYearGroup)},
	}
	// The start of a range may omit what it shares with the end.
	rangeStartLayouts = append([]dateLayout{
		{pattern: compileLayout(dayGroup)},
		{pattern: compileLayout(dayGroup, `\.`, monthGroup)},
		{pattern: compileLayout(dayGroup, ` `, monthNameGroup)},
	}, dateLayouts...)

	timeOfDayPattern = regexp.MustCompile(
		`(?:t|,? (?:в |с |at )?)` + clockTime + `(?:(?:[-–—]|до) ?` + clockTime + `)?` + timeZone)
	// A leading weekday or preposition, the year's "г.", and the quotes of «3» апреля.
	dateDecorationPattern = regexp.MustCompile(
		`^(?:` + englishWeekday + `|` + russianWeekday + `|с|до|по|from)[.,]? ` +
			`| ?г(?:ода?)?(?:\.|$)|[«»"]`)
	rangeSeparatorPattern = regexp.MustCompile(`[-–—]| по | до | to `)
	// Five digits cover 1927 to 2173, so a bare year is never taken for a serial number.
	serialNumberPattern = regexp.MustCompile(`^(\d{5})(?:[.,]\d+)?$`)

	monthNames = [monthsPerYear][]string{
		{"january", "январь", "января"},
		{"february", "февраль", "февраля"},
		{"march", "март", "марта"},
		{"april", "апрель", "апреля"},
		{"may", "май", "мая"},
		{"june", "июнь", "июня"},
		{"july", "июль", "июля"},
		{"august", "август", "августа"},
		{"september", "сентябрь", "сентября"},
		{"october", "октябрь", "октября"},
		{"november", "ноябрь", "ноября"},
		{"december", "декабрь", "декабря"},
	}
)

func compileLayout(parts ...string) *regexp.Regexp {
	return regexp.MustCompile(`^ ?` + strings.Join(parts, "") + `\.? ?$`)
}

// parsePeriod reads a date or a range of dates. It returns zero values for any other text.
func parsePeriod(cell string, uses1904 bool) (start, end dateParts) {
	if date, err := time.Parse(time.DateOnly, cell); err == nil {
		return splitDate(date), splitDate(date)
	}

	if utf8.RuneCountInString(cell) > maxValueLength {
		return dateParts{}, dateParts{}
	}

	text := collapseSpaces(foldText(cell))

	if date, isSerial := parseSerialNumber(text, uses1904); isSerial {
		return splitDate(date), splitDate(date)
	}

	text = timeOfDayPattern.ReplaceAllString(text, "")
	text = dateDecorationPattern.ReplaceAllString(text, "")

	if parts, isDate := matchLayouts(text, dateLayouts, dateParts{}); isDate {
		return parts, parts
	}

	return parseRange(text)
}

func parseRange(text string) (start, end dateParts) {
	for _, separator := range rangeSeparatorPattern.FindAllStringIndex(text, -1) {
		end, isDate := matchLayouts(text[separator[1]:], dateLayouts, dateParts{})
		if !isDate {
			continue
		}

		shared := end
		if end.isUnordered {
			shared = dateParts{}
		}

		if start, isDate := matchLayouts(text[:separator[0]], rangeStartLayouts, shared); isDate {
			return start, end
		}
	}

	return dateParts{}, dateParts{}
}

// parseSerialNumber reads the count of days that a spreadsheet stores in a date cell.
func parseSerialNumber(text string, uses1904 bool) (date time.Time, ok bool) {
	match := serialNumberPattern.FindStringSubmatch(text)
	if match == nil {
		return time.Time{}, false
	}

	date, err := excelize.ExcelDateToTime(float64(parseDigits(match[1])), uses1904)

	return date, err == nil
}

// matchLayouts overwrites defaults with the parts that the first matching layout captures.
func matchLayouts(text string, layouts []dateLayout, defaults dateParts) (parts dateParts, ok bool) {
	for _, layout := range layouts {
		match := layout.pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}

		parts = defaults
		parts.isUnordered = layout.isUnordered

		for index, groupName := range layout.pattern.SubexpNames() {
			switch groupName {
			case "day":
				parts.day = parseDigits(match[index])
			case "month":
				parts.month = parseMonth(match[index])
			case "year":
				parts.year = parseYear(match[index])
			}
		}

		return parts, true
	}

	return dateParts{}, false
}

// parseMonth reads a number, a name or an abbreviation. It returns 0 for any other text.
func parseMonth(text string) int {
	for index, names := range monthNames {
		for _, name := range names {
			if strings.HasPrefix(name, text) {
				return index + 1
			}
		}
	}

	return parseDigits(text)
}

func parseYear(text string) int {
	year := parseDigits(text)

	switch {
	case len(text) > 2:
		return year
	case year >= twoDigitYearPivot:
		return 1900 + year
	default:
		return 2000 + year
	}
}

// parseDigits returns 0, which is no valid day, month or year, if text is not a number.
func parseDigits(text string) int {
	number, err := strconv.Atoi(text)
	if err != nil {
		return 0
	}

	return number
}

func splitDate(date time.Time) dateParts {
	return dateParts{year: date.Year(), month: int(date.Month()), day: date.Day()}
}
