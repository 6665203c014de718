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
	switch value := source.(type) {
	case time.Time:
		*d = NewDate(value)
	case string:
		*d = Date(value)
	default:
		return fmt.Errorf("cannot scan %T into Date", source)
	}

	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
