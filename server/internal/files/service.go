// Package files stores the certificates and scans that records refer to.
package files

import (
	"context"
	"path/filepath"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
)

// Service keeps each file's metadata in the database and its content at Directory/<user id>/<file id>.
// Both change only under the owner's account lock.
//
// A row may lack its content during an upload, after an interrupted upload or removal, or after a restore from backup.
// That file counts as absent.
type Service struct {
	DB        *gorm.DB
	Directory string
}

// withAccountLock runs change in a transaction that holds the lock of the user's account.
func (s *Service) withAccountLock(ctx context.Context, userID string, change func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return changefeed.WithAccountLock(tx, userID, func(model.Role, *changefeed.Clock) error { return change(tx) })
	})
}

func (s *Service) getUserDirectory(userID string) string {
	return filepath.Join(s.Directory, userID)
}

func (s *Service) getContentPath(userID, fileID string) string {
	return filepath.Join(s.getUserDirectory(userID), fileID)
}
