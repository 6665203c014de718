package account

import (
	"context"
	"slices"
	"time"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

const (
	resendDelay       = time.Minute
	sendWindow        = time.Hour
	maxSendsPerWindow = 5
)

// RequestCode emails a new sign-in code, which replaces the previous one.
//
// The send is reserved in one transaction and the code is stored in another, so that a slow SMTP server holds no
// database connection.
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
