package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/model"
)

// erasureStatements delete every row of one user, children before their parents.
var erasureStatements = []string{
	"DELETE FROM messages WHERE thread_id IN (SELECT id FROM threads WHERE user_id = ?)",
	"DELETE FROM threads WHERE user_id = ?",
	"DELETE FROM files WHERE owner_user_id = ?",
	"DELETE FROM credit_entries WHERE owner_user_id = ?",
	"DELETE FROM plan_items WHERE owner_user_id = ?",
	"DELETE FROM reminders WHERE owner_user_id = ?",
	"DELETE FROM education_records WHERE owner_user_id = ?",
	"DELETE FROM people WHERE owner_user_id = ?",
	"DELETE FROM idempotency_keys WHERE user_id = ?",
	"DELETE FROM auth_sessions WHERE user_id = ?",
	"DELETE FROM erasure_requests WHERE user_id = ?",
	"DELETE FROM users WHERE id = ?",
}

// EraseDeletedAccounts erases the rows and files of every deleted user. One failure does not stop the others.
// It is safe to repeat and to run concurrently.
func (s *Service) EraseDeletedAccounts(ctx context.Context) error {
	var requests []model.ErasureRequest

	if err := s.DB.WithContext(ctx).Order("requested_at").Find(&requests).Error; err != nil {
		return fmt.Errorf("list erasure requests: %w", err)
	}

	var failures []error

	for _, request := range requests {
		if err := s.eraseUser(ctx, request.UserID); err != nil {
			failures = append(failures, fmt.Errorf("erase user %s: %w", request.UserID, err))
		}
	}

	return errors.Join(failures...)
}

// eraseUser removes the files first, because the erasure request must outlive a failure to remove them.
func (s *Service) eraseUser(ctx context.Context, userID string) error {
	if err := s.Files.RemoveUserDirectory(userID); err != nil {
		return err
	}

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, statement := range erasureStatements {
			if err := tx.Exec(statement, userID).Error; err != nil {
				return err
			}
		}

		return nil
	})
}
