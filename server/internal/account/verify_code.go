package account

import (
	"context"
	"crypto/hmac"
	"strings"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

const (
	maxFailures  = 5
	lockDuration = 15 * time.Minute
)

// VerifyCode exchanges a sign-in code for a new auth session. An empty language keeps the account's language.
func (s *Service) VerifyCode(ctx context.Context, email, code string, language model.Language) (SignIn, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return SignIn{}, err
	}

	var (
		signIn  SignIn
		isValid bool
	)

	now := s.Now()

	// The row lock serializes concurrent guesses, so that each one sees the failures before it.
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		attempt, err := lockAttempt(tx, email, now)
		if err != nil {
			return err
		}

		if err := checkNotLocked(attempt, now); err != nil {
			return err
		}

		codeHash := s.hashCode(email, strings.TrimSpace(code))

		isValid = now.Before(attempt.CodeExpiresAt) && hmac.Equal(attempt.CodeHash, codeHash)
		if !isValid {
			return recordFailure(tx, attempt, now)
		}

		if signIn, err = s.createSession(tx, email, language); err != nil {
			return err
		}

		return tx.Delete(attempt).Error
	})
	if err != nil {
		return SignIn{}, err
	}

	if !isValid {
		return SignIn{}, apperror.New(apperror.InvalidCode, "the code is wrong or has expired")
	}

	return signIn, nil
}

func checkNotLocked(attempt *model.SignInAttempt, now time.Time) error {
	if now.Before(attempt.LockedUntil) {
		return apperror.New(apperror.EmailLocked, "the email is locked after %d wrong codes", maxFailures).
			WithRetryAfter(attempt.LockedUntil.Sub(now))
	}

	return nil
}

func recordFailure(tx *gorm.DB, attempt *model.SignInAttempt, now time.Time) error {
	attempt.FailureCount++

	if attempt.FailureCount >= maxFailures {
		attempt.FailureCount = 0
		attempt.LockedUntil = now.Add(lockDuration)
	}

	return tx.Select("failure_count", "locked_until").Updates(attempt).Error
}
