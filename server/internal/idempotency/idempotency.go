// Package idempotency makes a repeated write change nothing and return the outcome of the first.
package idempotency

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// Request identifies a write: the user who makes it, and its Idempotency-Key header, which may be empty.
type Request struct {
	UserID string
	Key    string
}

// RunTransaction runs write in a transaction, unless the request's key was already used.
//
// The key is stored in the same transaction, with the *apperror.Error if write returns one.
// After any other error nothing is stored, so a retry runs write again.
func RunTransaction(ctx context.Context, db *gorm.DB, request Request, write func(tx *gorm.DB) error) error {
	if request.Key == "" {
		return db.WithContext(ctx).Transaction(write)
	}

	key := model.IdempotencyKey{UserID: request.UserID, ID: request.Key}

	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// This insert waits for a concurrent transaction that holds the same key.
		insert := tx.Exec(
			"INSERT INTO idempotency_keys (user_id, id) VALUES (?, ?) ON CONFLICT DO NOTHING", key.UserID, key.ID)
		if insert.Error != nil {
			return fmt.Errorf("insert idempotency key: %w", insert.Error)
		}

		if insert.RowsAffected == 0 {
			return tx.Where("user_id = ? AND id = ?", key.UserID, key.ID).Take(&key).Error
		}

		// The nested transaction is a savepoint: a rejection undoes the write and keeps the key.
		err := tx.Transaction(write)
		if rejection, ok := errors.AsType[*apperror.Error](err); ok {
			key.Rejection = rejection

			return tx.Select("rejection").Updates(&key).Error
		}

		return err
	})
	if err != nil {
		return err
	}

	if key.Rejection != nil {
		return key.Rejection
	}

	return nil
}
