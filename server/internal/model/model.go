// Package model maps the tables of the migrations to GORM structs.
package model

import "time"

// FeedEntry is the part of a row that a change feed reads.
type FeedEntry struct {
	ID        string
	UpdatedAt time.Time
	IsDeleted bool
}

// ListModels returns an empty value of every table's struct.
func ListModels() []any {
	return []any{
		&User{}, &SignInAttempt{}, &AuthSession{}, &IdempotencyKey{}, &ErasureRequest{},
		&CatalogClock{}, &Specialty{}, &Course{},
		&Person{}, &CreditEntry{}, &PlanItem{}, &Reminder{}, &EducationRecord{},
		&File{},
		&Article{}, &Thread{}, &Message{},
	}
}
