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

// QuotaBytes limits the total size of one person's files.
const QuotaBytes = 500 << 20

// Upload stores content as the file that one of the user's live records refers to.
// A stored file never changes, so repeating an upload succeeds and has no effect.
func (s *Service) Upload(ctx context.Context, userID, fileID string, content io.Reader) (err error) {
	// The content arrives before the account is locked, so a slow upload delays no write.
	temporaryFile, err := s.createTemporaryFile()
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}

	defer func() { err = errors.Join(err, temporaryFile.Close(), removeIfPresent(temporaryFile.Name())) }()

	file := model.File{OwnerUserID: userID, ID: fileID}

	if file.SizeBytes, err = io.Copy(temporaryFile, io.LimitReader(content, maxPDFBytes+1)); err != nil {
		return describeCopyError(err)
	}

	if file.ContentType, err = checkContent(io.NewSectionReader(temporaryFile, 0, file.SizeBytes)); err != nil {
		return err
	}

	if err := temporaryFile.Sync(); err != nil {
		return fmt.Errorf("flush file %s: %w", fileID, err)
	}

	// The content is complete, so a client that disconnects now does not cancel its storage.
	return s.storeFile(context.WithoutCancel(ctx), file, temporaryFile.Name())
}

// describeCopyError separates a disk failure, which the app retries, from a malformed body, which it must not.
func describeCopyError(err error) error {
	if _, isDiskError := errors.AsType[*os.PathError](err); isDiskError {
		return fmt.Errorf("write temporary file: %w", err)
	}

	return apperror.New(apperror.InvalidRequest, `the multipart field "file" is incomplete`)
}

// storeFile commits the row before it moves the content. A crash can then leave a row without content, which counts
// as absent, but not content without a row, which no removal would find.
func (s *Service) storeFile(ctx context.Context, file model.File, temporaryPath string) error {
	err := s.withAccountLock(ctx, file.OwnerUserID, func(tx *gorm.DB) error { return s.insertRow(tx, file) })
	if err != nil {
		return err
	}

	return s.withAccountLock(ctx, file.OwnerUserID, func(tx *gorm.DB) error {
		return s.attachContent(tx, file, temporaryPath)
	})
}

// insertRow does nothing for a stored file.
func (s *Service) insertRow(tx *gorm.DB, file model.File) error {
	personID, err := findReferringPerson(tx, file)
	if err != nil {
		return err
	}

	file.PersonID = personID

	if isStored, err := s.isStored(tx, file); err != nil || isStored {
		return err
	}

	if err := s.removeFile(tx, file); err != nil {
		return fmt.Errorf("remove incomplete file %s: %w", file.ID, err)
	}

	if err := checkQuota(tx, file); err != nil {
		return err
	}

	if err := tx.Create(&file).Error; err != nil {
		return fmt.Errorf("insert file %s: %w", file.ID, err)
	}

	return nil
}

// attachContent does nothing for a stored file.
func (s *Service) attachContent(tx *gorm.DB, file model.File, temporaryPath string) error {
	if isStored, err := s.isStored(tx, file); err != nil || isStored {
		return err
	}

	// Since insertRow, a concurrent upload may have replaced the row, or a write may have removed it.
	update := tx.Select("content_type", "size_bytes").Updates(&file)
	if update.Error != nil {
		return fmt.Errorf("update file %s: %w", file.ID, update.Error)
	}

	if update.RowsAffected == 0 {
		return newUnreferencedError(file.ID)
	}

	if err := s.moveContent(temporaryPath, file); err != nil {
		return fmt.Errorf("store file %s: %w", file.ID, err)
	}

	return nil
}

// isStored reports whether file has both its row and its content.
func (s *Service) isStored(tx *gorm.DB, file model.File) (bool, error) {
	_, err := findFile(tx, file.OwnerUserID, file.ID)
	if err == nil {
		_, err = os.Stat(s.getContentPath(file.OwnerUserID, file.ID))
	}

	if apperror.GetCode(err) == apperror.NotFound || errors.Is(err, fs.ErrNotExist) {
		return false, nil
	}

	return err == nil, err
}

// findReferringPerson returns the person of a live record that refers to file.
func findReferringPerson(tx *gorm.DB, file model.File) (string, error) {
	var personIDs []string

	err := tx.Raw(`
		SELECT person_id FROM credit_entries WHERE owner_user_id = @owner AND certificate_uri = @uri AND NOT is_deleted
		UNION ALL
		SELECT person_id FROM education_records WHERE owner_user_id = @owner AND scan_uri = @uri AND NOT is_deleted
		LIMIT 1`,
		map[string]any{"owner": file.OwnerUserID, "uri": "/files/" + file.ID},
	).Scan(&personIDs).Error
	if err != nil {
		return "", fmt.Errorf("find references to file %s: %w", file.ID, err)
	}

	if len(personIDs) == 0 {
		return "", newUnreferencedError(file.ID)
	}

	return personIDs[0], nil
}

func checkQuota(tx *gorm.DB, file model.File) error {
	var usedBytes int64

	err := tx.Model(&model.File{}).
		Where("owner_user_id = ? AND person_id = ?", file.OwnerUserID, file.PersonID).
		Select("COALESCE(SUM(size_bytes), 0)").
		Scan(&usedBytes).Error
	if err != nil {
		return fmt.Errorf("sum file sizes: %w", err)
	}

	if usedBytes+file.SizeBytes > QuotaBytes {
		return apperror.New(apperror.FileQuotaReached, "a person's files must total at most %d MB", QuotaBytes>>20)
	}

	return nil
}

func newUnreferencedError(fileID string) error {
	return apperror.New(apperror.RecordDeleted, "no record refers to file %s", fileID)
}
