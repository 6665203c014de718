package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/model"
)

const attemptUpdateTimeout = 10 * time.Second

// updateAttempt stores the changes that update makes to the email's row, unless it returns an error.
func (s *Service) updateAttempt(ctx context.Context, email string, update func(*model.SignInAttempt) error) error {
	ctx, cancel := context.WithTimeout(ctx, attemptUpdateTimeout)
	defer cancel()

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		attempt, err := lockAttempt(tx, email, s.Now())
		if err != nil {
			return err
		}

		if err := update(attempt); err != nil {
			return err
		}

		return tx.Select("*").Updates(attempt).Error
	})
}

// lockAttempt returns the email's row, locked until tx ends. An upsert takes the lock, since the row may not exist.
func lockAttempt(tx *gorm.DB, email string, now time.Time) (*model.SignInAttempt, error) {
	attempt := &model.SignInAttempt{Email: email, SendTimes: []time.Time{}, UpdatedAt: now}

	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"updated_at"}),
	}).Create(attempt).Error
	if err != nil {
		return nil, fmt.Errorf("lock sign-in attempt: %w", err)
	}

	if err := tx.Where("email = ?", email).Take(attempt).Error; err != nil {
		return nil, fmt.Errorf("read sign-in attempt: %w", err)
	}

	return attempt, nil
}
