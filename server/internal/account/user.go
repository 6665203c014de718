package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/model"
)

// Account is a user, and whether they have yet to complete Onboarding.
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
