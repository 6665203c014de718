// Package records holds the rules of the five collections that an account owns:
// people, credit entries, plan items, reminders and education records.
//
// Every write runs under the account lock, so its checks hold under concurrent requests.
// The shape and the limits of single fields are checked earlier, against openapi.yaml.
package records

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
)

// FileRemover removes the files of a user that no live record refers to.
type FileRemover interface {
	RemoveUnreferenced(ctx context.Context, userID string) error
}

// Service implements the operations on owned records.
type Service struct {
	DB     *gorm.DB
	Files  FileRemover
	Logger *slog.Logger
	// Now returns the current time in UTC.
	Now func() time.Time
}

// ReadPage returns a page of the user's feed of T.
func ReadPage[T changefeed.Row](
	ctx context.Context, service *Service, userID string, query changefeed.Query,
) (changefeed.Page[T], error) {
	return changefeed.ReadPage[T](service.DB.WithContext(ctx).Where("owner_user_id = ?", userID), query)
}

// accountWrite is a transaction that holds the lock of one account.
type accountWrite struct {
	tx        *gorm.DB
	ownerID   string
	ownerRole model.Role
	clock     *changefeed.Clock
	// hasReleasedFile is set when a record stops referring to a file.
	hasReleasedFile bool
}

// queryOwned starts a query over the account's rows, deleted ones included.
func (w *accountWrite) queryOwned() *gorm.DB {
	return w.tx.Where("owner_user_id = ?", w.ownerID)
}

// queryLive starts a query over the account's rows that are not deleted.
func (w *accountWrite) queryLive() *gorm.DB {
	return w.queryOwned().Where("NOT is_deleted")
}

// trackFileChange notes that a record which referred to oldURI now refers to newURI. Either may be nil.
func (w *accountWrite) trackFileChange(oldURI, newURI *string) {
	if oldURI != nil && (newURI == nil || *newURI != *oldURI) {
		w.hasReleasedFile = true
	}
}

// runWrite runs apply under the account lock, once for each idempotency key. It commits all changes or none.
func (s *Service) runWrite(ctx context.Context, request idempotency.Request, apply func(*accountWrite) error) error {
	var write accountWrite

	err := idempotency.RunTransaction(ctx, s.DB, request, func(tx *gorm.DB) error {
		return changefeed.WithAccountLock(tx, request.UserID, func(role model.Role, clock *changefeed.Clock) error {
			write = accountWrite{tx: tx, ownerID: request.UserID, ownerRole: role, clock: clock}

			return apply(&write)
		})
	})
	if err != nil {
		return err
	}

	// A removed file cannot be rolled back, so removal follows the commit. The worker repeats one that fails.
	if write.hasReleasedFile {
		if err := s.Files.RemoveUnreferenced(ctx, request.UserID); err != nil {
			s.Logger.WarnContext(ctx, "remove unreferenced files", "error", err)
		}
	}

	return nil
}
