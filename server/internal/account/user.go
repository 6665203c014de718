package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/events"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
)

// Account is a user, and whether Onboarding is still ahead of them.
type Account struct {
	model.User
	IsNew bool
}

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID string) (Account, error) {
	db := s.DB.WithContext(ctx)

	var user model.User

	if err := db.Where("id = ?", userID).Take(&user).Error; err != nil {
		return Account{}, fmt.Errorf("find user %s: %w", userID, err)
	}

	isNew, err := needsOnboarding(db, user)

	return Account{User: user, IsNew: isNew}, err
}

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

func (s *Service) findOrCreateUser(db *gorm.DB, email string) (model.User, error) {
	err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{
		ID:        uuid.NewString(),
		Email:     email,
		Role:      model.RoleSpecialist,
		Language:  model.LanguageEnglish,
		CreatedAt: s.Now(),
	}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("create user: %w", err)
	}

	var user model.User

	if err := db.Where("email = ? AND NOT is_deleted", email).Take(&user).Error; err != nil {
		return model.User{}, fmt.Errorf("find user by email: %w", err)
	}

	return user, nil
}

// needsOnboarding counts deleted people too: removing the last person does not restart Onboarding.
func needsOnboarding(db *gorm.DB, user model.User) (bool, error) {
	if user.Role == model.RoleConsultant {
		return false, nil
	}

	var personCount int64

	if err := db.Model(&model.Person{}).Where("owner_user_id = ?", user.ID).Count(&personCount).Error; err != nil {
		return false, fmt.Errorf("count people: %w", err)
	}

	return personCount == 0, nil
}
