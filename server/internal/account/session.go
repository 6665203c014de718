package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/events"
	"pentad/server/internal/model"
)

// Session is a live auth session, with its user's current role.
type Session struct {
	ID     string
	UserID string
	Role   model.Role
}

// SignIn describes a new auth session.
type SignIn struct {
	Token  string
	UserID string
	IsNew  bool
}

// CreateSession starts an auth session for an email whose owner the caller has verified.
// It creates the account if there is none.
func (s *Service) CreateSession(ctx context.Context, email string) (SignIn, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return SignIn{}, err
	}

	return s.createSession(s.DB.WithContext(ctx), email, "")
}

func (s *Service) createSession(db *gorm.DB, email string, language model.Language) (SignIn, error) {
	user, err := s.findOrCreateUser(db, email)
	if err != nil {
		return SignIn{}, err
	}

	if language != "" && language != user.Language {
		if err := db.Model(&user).Update("language", language).Error; err != nil {
			return SignIn{}, fmt.Errorf("update language: %w", err)
		}
	}

	session := model.AuthSession{ID: uuid.NewString(), UserID: user.ID, ExpiresAt: s.Now().Add(tokenLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return SignIn{}, fmt.Errorf("create auth session: %w", err)
	}

	isNew, err := needsOnboarding(db, user)
	if err != nil {
		return SignIn{}, err
	}

	token, err := s.signToken(Claims{UserID: user.ID, SessionID: session.ID}, session.ExpiresAt)

	return SignIn{Token: token, UserID: user.ID, IsNew: isNew}, err
}

// LoadSession returns the auth session that claims name.
// It fails with AccountDeleted if the user is gone, and with Unauthorized if the session has ended.
func (s *Service) LoadSession(ctx context.Context, claims Claims) (Session, error) {
	session := Session{ID: claims.SessionID, UserID: claims.UserID}

	var isLive bool

	err := s.DB.WithContext(ctx).Raw(`
		SELECT role, EXISTS (SELECT 1 FROM auth_sessions WHERE id = ? AND user_id = users.id)
		FROM users WHERE id = ? AND NOT is_deleted`,
		claims.SessionID, claims.UserID,
	).Row().Scan(&session.Role, &isLive)

	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Session{}, apperror.New(apperror.AccountDeleted, "the account is deleted")
	case err != nil:
		return Session{}, fmt.Errorf("load auth session: %w", err)
	case !isLive:
		return Session{}, apperror.New(apperror.Unauthorized, "the auth session has ended")
	default:
		return session, nil
	}
}

// RefreshToken extends session and returns a newer token for it. Earlier tokens work until they expire.
func (s *Service) RefreshToken(ctx context.Context, session Session) (string, error) {
	expiresAt := s.Now().Add(tokenLifetime)

	err := s.DB.WithContext(ctx).Model(&model.AuthSession{}).
		Where("id = ?", session.ID).
		Update("expires_at", expiresAt).Error
	if err != nil {
		return "", fmt.Errorf("extend auth session: %w", err)
	}

	return s.signToken(Claims{UserID: session.UserID, SessionID: session.ID}, expiresAt)
}

// SignOut ends session, with all of its tokens and sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.DB.WithContext(ctx).Where("id = ?", session.ID).Delete(&model.AuthSession{}).Error; err != nil {
		return fmt.Errorf("delete auth session: %w", err)
	}

	s.Events.Publish(ctx, events.Event{Name: events.SessionEnded, UserID: session.UserID, SessionID: session.ID})

	return nil
}

// PruneExpired deletes expired auth sessions, and sign-in attempts whose code, lock and send limits have all ended.
func (s *Service) PruneExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := s.Now()

	return errors.Join(
		db.Where("expires_at < ?", now).Delete(&model.AuthSession{}).Error,
		db.Where("updated_at < ?", now.Add(-sendWindow)).Delete(&model.SignInAttempt{}).Error,
	)
}
