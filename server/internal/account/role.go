package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/events"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
)

// ChangeOwnRole is a user's own switch between the specialist and HR roles.
func (s *Service) ChangeOwnRole(ctx context.Context, request idempotency.Request, role model.Role) error {
	return idempotency.RunTransaction(ctx, s.DB, request, func(tx *gorm.DB) error {
		return changefeed.WithAccountLock(tx, request.UserID, func(currentRole model.Role, _ *changefeed.Clock) error {
			if currentRole == model.RoleConsultant || role == model.RoleConsultant {
				return apperror.New(apperror.Forbidden, "only the operator grants or revokes the consultant role")
			}

			return updateRole(tx, request.UserID, role)
		})
	})
}

// SetRole is the operator's assignment of any role. It creates the account if there is none.
func (s *Service) SetRole(ctx context.Context, email string, role model.Role) (model.User, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return model.User{}, err
	}

	var user model.User

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = s.findOrCreateUser(tx, email); err != nil {
			return err
		}

		return changefeed.WithAccountLock(tx, user.ID, func(model.Role, *changefeed.Clock) error {
			return updateRole(tx, user.ID, role)
		})
	})
	if err != nil {
		return model.User{}, err
	}

	if user.Role != role {
		user.Role = role
		s.Events.Publish(ctx, events.Event{Name: events.RoleChanged, UserID: user.ID})
	}

	return user, nil
}

// updateRole needs the account lock, so that no person is added between the count and the update.
func updateRole(tx *gorm.DB, userID string, role model.Role) error {
	var personCount int64

	err := tx.Model(&model.Person{}).Where("owner_user_id = ? AND NOT is_deleted", userID).Count(&personCount).Error
	if err != nil {
		return fmt.Errorf("count people: %w", err)
	}

	if role == model.RoleSpecialist && personCount > 1 {
		return apperror.New(apperror.RoleChangeBlocked, "a specialist has one person, but the account has %d", personCount)
	}

	return tx.Model(&model.User{ID: userID}).Update("role", role).Error
}
