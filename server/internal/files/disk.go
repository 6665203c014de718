package files

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"pentad/server/internal/model"
)

const (
	directoryMode = 0o700
	// temporaryDirectoryName is inside Directory, so that a rename from it is atomic.
	temporaryDirectoryName = "tmp"
)

func (s *Service) createTemporaryFile() (*os.File, error) {
	directory := filepath.Join(s.Directory, temporaryDirectoryName)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, err
	}

	return os.CreateTemp(directory, "upload-")
}

// moveContent renames a flushed temporary file to the path of file, and makes the new name survive a power loss.
func (s *Service) moveContent(temporaryPath string, file model.File) error {
	userDirectory := s.getUserDirectory(file.OwnerUserID)
	if err := os.MkdirAll(userDirectory, directoryMode); err != nil {
		return err
	}

	if err := os.Rename(temporaryPath, s.getContentPath(file.OwnerUserID, file.ID)); err != nil {
		return err
	}

	return errors.Join(syncDirectory(userDirectory), syncDirectory(s.Directory))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}

	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfPresent(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}

	return nil
}
