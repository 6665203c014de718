package spreadsheet

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
)

var (
	numberPattern = regexp.MustCompile(`^([+-]?\d+(?: \d{3})*(?:[.,]\d+)?(?:e[+-]?\d{1,2})?)\.?\s*(.*)$`)
	// One academic hour earns one point, so lists use either unit.
	unitPattern = regexp.MustCompile(
		`^(?:(?:зет|з\.? ?е|балл(?:а|ов)?|б|кредит(?:а|ов)?|нмо|ак(?:ад)?|час(?:а|ов)?|ч` +
			`|cme|points?|pts?|credits?|hours?|hrs?|h)\.? ?)*$`)
	// "1.000" is one or one thousand, depending on the locale.
	ambiguousThousandsPattern = regexp.MustCompile(`^[1-9][.,]000$`)
)

// ReadInteger returns the field as an integer within bounds. It accepts "6,0" and a unit, as in "144 ЗЕТ".
func (r *Row) ReadInteger(fieldName string, bounds Bounds) (value int, ok bool) {
	if !r.HasValue(fieldName) {
		return 0, false
	}

	number, isInteger := parseInteger(r.Cell(fieldName))
	if !isInteger {
		r.AddError(fieldName, CodeInvalidInteger, fieldName+" must be an integer")

		return 0, false
	}

	if number < float64(bounds.Minimum) || number > float64(bounds.Maximum) {
		message := fmt.Sprintf("%s must be from %d to %d", fieldName, bounds.Minimum, bounds.Maximum)
		r.addBoundsError(fieldName, CodeOutOfRange, message, bounds)

		return 0, false
	}

	return int(number), true
}

// parseInteger returns a float64 so that a huge value is out of range rather than an overflow.
func parseInteger(text string) (number float64, ok bool) {
	if value, err := strconv.Atoi(text); err == nil {
		return float64(value), true
	}

	match := numberPattern.FindStringSubmatch(foldText(text))
	if match == nil || !unitPattern.MatchString(match[2]) || ambiguousThousandsPattern.MatchString(match[1]) {
		return 0, false
	}

	decimal := strings.ReplaceAll(strings.ReplaceAll(match[1], " ", ""), ",", ".")
	number, err := strconv.ParseFloat(decimal, 64)

	return number, err == nil && number == math.Trunc(number)
}
