// Package files stores the certificates and scans that records refer to.
package files

import (
	"path/filepath"

	"gorm.io/gorm"
)

// Service keeps each file's metadata in the database and its content at Directory/<user id>/<file id>.
// Both change only under the owner's account lock.
//
// A row may lack its content after an interrupted removal or a restore from backup. That file counts as absent.
type Service struct {
	DB        *gorm.DB
	Directory string
}

func (s *Service) getUserDirectory(userID string) string {
	return filepath.Join(s.Directory, userID)
}

func (s *Service) getContentPath(userID, fileID string) string {
	return filepath.Join(s.getUserDirectory(userID), fileID)
}
