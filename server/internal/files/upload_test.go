package files_test

import (
	"bytes"
	"context"
	"database/sql"
	"errors"
	"os"
	"path"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"pentad/server/internal/database"
	"pentad/server/internal/files"
	"pentad/server/internal/servertest"
)

var errCrash = errors.New("the process ended before its commit")

// crashingPool simulates a crash between a rename and its commit: no transaction commits once contentPath exists.
type crashingPool struct {
	*sql.DB
	contentPath string
}

type crashingTransaction struct {
	*sql.Tx
	contentPath string
}

func (p crashingPool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	tx, err := p.DB.BeginTx(ctx, options)

	return &crashingTransaction{Tx: tx, contentPath: p.contentPath}, err
}

func (tx *crashingTransaction) Commit() error {
	if _, err := os.Stat(tx.contentPath); err == nil {
		return errors.Join(errCrash, tx.Rollback())
	}

	return tx.Tx.Commit()
}

func newCrashingService(t *testing.T, server *servertest.Server, contentPath string) *files.Service {
	t.Helper()

	pool, err := server.DB.DB()
	require.NoError(t, err)

	dialector := postgres.New(postgres.Config{Conn: crashingPool{DB: pool, contentPath: contentPath}})
	db, err := gorm.Open(dialector, database.NewGormConfig())
	require.NoError(t, err)

	return &files.Service{DB: db, Directory: server.Settings.FileDirectory}
}

func TestContentOfCrashedUploadIsRemovedWithItsEntry(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	entry := user.CreateEntryWithFileURI()
	fileID := path.Base(*entry.CertificateURI)
	contentPath := filepath.Join(server.Settings.FileDirectory, user.ID, fileID)
	content := bytes.NewReader(servertest.BuildPDF(1000))

	err := newCrashingService(t, server, contentPath).Upload(t.Context(), user.ID, fileID, content)
	require.ErrorIs(t, err, errCrash)

	user.Delete("/credits/" + entry.ID).RequireNoContent()

	assert.NoFileExists(t, contentPath)
}
