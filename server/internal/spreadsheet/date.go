package spreadsheet

import (
	"fmt"
	"time"
)

// DateOrder is the order of day and month in a date such as 03/04/2031.
type DateOrder string

// The values of DateOrder in openapi.yaml.
const (
	DayFirst   DateOrder = "dmy"
	MonthFirst DateOrder = "mdy"
)

// The bounds of Date in openapi.yaml.
const (
	MinYear = 1900
	MaxYear = 2099
)

const monthsPerYear = 12

// Period is an inclusive range of dates, each at midnight UTC.
type Period struct {
	Start time.Time
	End   time.Time
}

// ReadDate returns the field as a date at midnight UTC. A time of day is ignored.
func (r *Row) ReadDate(fieldName string) (date time.Time, ok bool) {
	period, ok := r.ReadPeriod(fieldName)
	if ok && !period.Start.Equal(period.End) {
		r.AddError(fieldName, CodeInvalidDate, fieldName+" must be one date")

		return time.Time{}, false
	}

	return period.Start, ok
}

// ReadPeriod is ReadDate that also accepts a range, such as "8–13 февраля 2031". One date is a period of one day.
func (r *Row) ReadPeriod(fieldName string) (period Period, ok bool) {
	if !r.HasValue(fieldName) {
		return Period{}, false
	}

	start, end := r.table.parseDates(r.Cell(fieldName))

	var order DateOrder

	if start.isAmbiguous() || end.isAmbiguous() {
		if order = r.table.findDateOrder(fieldName); order == "" {
			r.AddError(fieldName, CodeAmbiguousDate, "the order of day and month is ambiguous")

			return Period{}, false
		}
	}

	period = Period{Start: start.resolveDate(order), End: end.resolveDate(order)}
	if period.Start.IsZero() || period.End.Before(period.Start) {
		message := fmt.Sprintf("%s must be a date from %d to %d, as YYYY-MM-DD or DD.MM.YYYY", fieldName, MinYear, MaxYear)
		r.AddError(fieldName, CodeInvalidDate, message)

		return Period{}, false
	}

	return period, true
}

func (t *Table) parseDates(cell string) (start, end dateParts) {
	dates, isCached := t.datesByCell[cell]
	if !isCached {
		dates[0], dates[1] = parsePeriod(cell, t.uses1904)
		t.datesByCell[cell] = dates
	}

	return dates[0], dates[1]
}

// findDateOrder returns the order that the column's unambiguous dates agree on, or else Options.DateOrder.
func (t *Table) findDateOrder(fieldName string) DateOrder {
	if order, isCached := t.dateOrdersByField[fieldName]; isCached {
		return order
	}

	isUsed := map[DateOrder]bool{}

	for _, row := range t.Rows {
		start, end := t.parseDates(row.Cell(fieldName))

		for _, parts := range []dateParts{start, end} {
			if order := parts.inferOrder(); !parts.resolveDate(order).IsZero() {
				isUsed[order] = true
			}
		}
	}

	switch {
	case isUsed[DayFirst] == isUsed[MonthFirst]:
		t.dateOrdersByField[fieldName] = t.options.DateOrder
	case isUsed[DayFirst]:
		t.dateOrdersByField[fieldName] = DayFirst
	default:
		t.dateOrdersByField[fieldName] = MonthFirst
	}

	return t.dateOrdersByField[fieldName]
}

// dateParts is a date as written. The zero value stands for text that is not a date.
type dateParts struct {
	year, month, day int
	// isUnordered marks a spelling that locales read differently. day then holds the first number.
	isUnordered bool
}

// inferOrder returns the only order in which an unordered date can be read, or "".
func (p dateParts) inferOrder() DateOrder {
	switch {
	case p.isUnordered && p.day > monthsPerYear:
		return DayFirst
	case p.isUnordered && p.month > monthsPerYear:
		return MonthFirst
	default:
		return ""
	}
}

func (p dateParts) isAmbiguous() bool {
	return p.isUnordered && !p.resolveDate(DayFirst).Equal(p.resolveDate(MonthFirst))
}

// resolveDate returns the zero time if the date is not in the calendar or its year is out of bounds.
func (p dateParts) resolveDate(columnOrder DateOrder) time.Time {
	order := p.inferOrder()
	if order == "" {
		order = columnOrder
	}

	day, month := p.day, time.Month(p.month)
	if p.isUnordered && order == MonthFirst {
		day, month = p.month, time.Month(p.day)
	}

	date := time.Date(p.year, month, day, 0, 0, 0, 0, time.UTC)
	if p.year < MinYear || p.year > MaxYear || date.Month() != month || date.Day() != day {
		return time.Time{}
	}

	return date
}
