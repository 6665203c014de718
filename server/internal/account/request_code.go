package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

const (
	codeLifetime      = 10 * time.Minute
	resendDelay       = time.Minute
	sendWindow        = time.Hour
	maxSendsPerWindow = 5
	updateTimeout     = 10 * time.Second
)

// RequestCode emails a new sign-in code, which replaces the previous one.
//
// The send is reserved in one transaction and settled in another, so that a slow SMTP server holds no database
// connection.
func (s *Service) RequestCode(ctx context.Context, email string, language model.Language) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}

	code, err := generateCode()
	if err != nil {
		return err
	}

	now := s.Now()

	err = s.updateAttempt(ctx, email, func(attempt *model.SignInAttempt) error { return reserveSend(attempt, now) })
	if err != nil {
		return err
	}

	// A client that disconnects must not leave a delivered code uncounted or unstored.
	ctx = context.WithoutCancel(ctx)

	if err := s.Mailer.Send(ctx, buildCodeMessage(email, code, language)); err != nil {
		s.Logger.ErrorContext(ctx, "send sign-in code", "error", err)

		if err := s.releaseSend(ctx, email, now); err != nil {
			return err
		}

		return apperror.New(apperror.MailUnavailable, "the mail server did not accept the message")
	}

	return s.updateAttempt(ctx, email, func(attempt *model.SignInAttempt) error {
		attempt.CodeHash = s.hashCode(email, code)
		attempt.CodeExpiresAt = now.Add(codeLifetime)

		return nil
	})
}

func reserveSend(attempt *model.SignInAttempt, now time.Time) error {
	if err := checkNotLocked(attempt, now); err != nil {
		return err
	}

	sendTimes := slices.DeleteFunc(attempt.SendTimes, func(sentAt time.Time) bool {
		return now.Sub(sentAt) >= sendWindow
	})

	var delay time.Duration

	if len(sendTimes) > 0 {
		delay = sendTimes[len(sendTimes)-1].Add(resendDelay).Sub(now)
	}

	if len(sendTimes) >= maxSendsPerWindow {
		delay = max(delay, sendTimes[0].Add(sendWindow).Sub(now))
	}

	if delay > 0 {
		return apperror.New(apperror.CodeRateLimited, "an email gets one code a minute and %d an hour", maxSendsPerWindow).
			WithRetryAfter(delay)
	}

	attempt.SendTimes = slices.Concat(sendTimes, []time.Time{now})

	return nil
}

func (s *Service) releaseSend(ctx context.Context, email string, reservedAt time.Time) error {
	return s.updateAttempt(ctx, email, func(attempt *model.SignInAttempt) error {
		attempt.SendTimes = slices.DeleteFunc(attempt.SendTimes, reservedAt.Equal)

		return nil
	})
}

// updateAttempt stores the changes that update makes to the email's row, unless it returns an error.
func (s *Service) updateAttempt(ctx context.Context, email string, update func(*model.SignInAttempt) error) error {
	ctx, cancel := context.WithTimeout(ctx, updateTimeout)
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

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}

	return fmt.Sprintf("%06d", number), nil
}

// hashCode uses a key because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in-code\n" + email + "\n" + code))

	return mac.Sum(nil)
}
