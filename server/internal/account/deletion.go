package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/events"
	"pentad/server/internal/model"
)

// DeleteAccount releases the user's email, ends their auth sessions and sockets, and requests erasure.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// VerifyCode locks the sign-in attempt before the user. The opposite order here would deadlock with it.
		err := tx.Where("email = (SELECT email FROM users WHERE id = ?)", userID).Delete(&model.SignInAttempt{}).Error
		if err != nil {
			return fmt.Errorf("delete sign-in attempt: %w", err)
		}

		return changefeed.WithAccountLock(tx, userID, func(model.Role, *changefeed.Clock) error {
			return s.markDeleted(tx, userID)
		})
	})
	if err != nil {
		return err
	}

	s.Events.Publish(ctx, events.Event{Name: events.AccountDeleted, UserID: userID})

	return nil
}

func (s *Service) markDeleted(tx *gorm.DB, userID string) error {
	if err := tx.Where("user_id = ?", userID).Delete(&model.AuthSession{}).Error; err != nil {
		return fmt.Errorf("delete auth sessions: %w", err)
	}

	err := tx.Model(&model.User{ID: userID}).Updates(map[string]any{"email": "", "is_deleted": true}).Error
	if err != nil {
		return fmt.Errorf("mark user deleted: %w", err)
	}

	return tx.Create(&model.ErasureRequest{UserID: userID, RequestedAt: s.Now()}).Error
}
