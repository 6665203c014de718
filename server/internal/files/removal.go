package files

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// staleUploadAge is well past the longest time that an upload may take.
const staleUploadAge = time.Hour

const unreferencedCondition = `
	NOT EXISTS (
		SELECT 1 FROM credit_entries
		WHERE owner_user_id = files.owner_user_id AND certificate_uri = '/files/' || files.id AND NOT is_deleted
	) AND NOT EXISTS (
		SELECT 1 FROM education_records
		WHERE owner_user_id = files.owner_user_id AND scan_uri = '/files/' || files.id AND NOT is_deleted
	)`

// RemoveUnreferenced removes the user's files that no live record refers to.
func (s *Service) RemoveUnreferenced(ctx context.Context, userID string) error {
	return s.withAccountLock(ctx, userID, func(tx *gorm.DB) error {
		var files []model.File

		if err := tx.Where("owner_user_id = ?", userID).Where(unreferencedCondition).Find(&files).Error; err != nil {
			return fmt.Errorf("find unreferenced files: %w", err)
		}

		for _, file := range files {
			if err := s.removeFile(tx, file); err != nil {
				return fmt.Errorf("remove file %s: %w", file.ID, err)
			}
		}

		return nil
	})
}

// Prune removes what a server left behind when it stopped during an upload, or between a write and RemoveUnreferenced.
func (s *Service) Prune(ctx context.Context) error {
	return errors.Join(s.removeStaleUploads(), s.removeAllUnreferenced(ctx))
}

func (s *Service) removeStaleUploads() error {
	directory := filepath.Join(s.Directory, temporaryDirectoryName)

	entries, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("list temporary files: %w", err)
	}

	var failures []error

	for _, entry := range entries {
		// Info fails for an upload that has finished since the listing.
		if info, err := entry.Info(); err == nil && time.Since(info.ModTime()) > staleUploadAge {
			failures = append(failures, removeIfPresent(filepath.Join(directory, entry.Name())))
		}
	}

	return errors.Join(failures...)
}

// removeAllUnreferenced runs RemoveUnreferenced for every user who has such a file.
func (s *Service) removeAllUnreferenced(ctx context.Context) error {
	var userIDs []string

	err := s.DB.WithContext(ctx).Model(&model.File{}).
		Where(unreferencedCondition).
		Distinct().
		Pluck("owner_user_id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("find owners of unreferenced files: %w", err)
	}

	var failures []error

	for _, userID := range userIDs {
		// Erasure removes the files of a deleted account.
		if err := s.RemoveUnreferenced(ctx, userID); apperror.GetCode(err) != apperror.AccountDeleted {
			failures = append(failures, err)
		}
	}

	return errors.Join(failures...)
}

// RemoveUserDirectory removes the content of all of the user's files.
func (s *Service) RemoveUserDirectory(userID string) error {
	return os.RemoveAll(s.getUserDirectory(userID))
}

func (s *Service) removeFile(tx *gorm.DB, file model.File) error {
	if err := removeIfPresent(s.getContentPath(file.OwnerUserID, file.ID)); err != nil {
		return err
	}

	return tx.Where("owner_user_id = ? AND id = ?", file.OwnerUserID, file.ID).Delete(&model.File{}).Error
}
