package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// Open returns one of the user's files and its content, which the caller must close.
func (s *Service) Open(ctx context.Context, userID, fileID string) (model.File, io.ReadCloser, error) {
	file, err := findFile(s.DB.WithContext(ctx), userID, fileID)
	if err != nil {
		return model.File{}, nil, err
	}

	content, err := os.Open(s.getContentPath(userID, fileID))
	if errors.Is(err, fs.ErrNotExist) {
		return model.File{}, nil, newNotFoundError(fileID)
	}

	if err != nil {
		return model.File{}, nil, fmt.Errorf("open file %s: %w", fileID, err)
	}

	return file, content, nil
}

func findFile(db *gorm.DB, userID, fileID string) (model.File, error) {
	var file model.File

	err := db.Where("owner_user_id = ? AND id = ?", userID, fileID).Take(&file).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return file, newNotFoundError(fileID)
	}

	return file, err
}

func newNotFoundError(fileID string) error {
	return apperror.New(apperror.NotFound, "file %s does not exist", fileID)
}
