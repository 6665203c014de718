// Package account holds the rules of sign-in, auth sessions, roles and account deletion.
package account

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/events"
	"pentad/server/internal/mail"
)

// FileEraser removes everything that a user has uploaded.
type FileEraser interface {
	RemoveUserDirectory(userID string) error
}

// Service implements the account operations.
type Service struct {
	DB     *gorm.DB
	Mailer mail.Sender
	Events *events.Bus
	Files  FileEraser
	Logger *slog.Logger
	// Secret signs tokens and keys the hashes of sign-in codes.
	Secret []byte
	// Now returns the current time in UTC.
	Now func() time.Time
}
