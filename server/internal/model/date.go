package model

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date as YYYY-MM-DD. Comparing two values as strings compares the dates.
type Date string

// NewDate returns the calendar date of instant in its own location.
func NewDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}

	*d = NewDate(midnight)

	return nil
}

// Value implements driver.Valuer. It returns a time, since pgx encodes a date from text only after a failed attempt.
func (d Date) Value() (driver.Value, error) {
	return time.Parse(time.DateOnly, string(d))
}

// GormDataType names the column type.
func (Date) GormDataType() string {
	return "date"
}
