package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/servertest"
)

func TestFileIsRemovedWithItsLastReference(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	entry, fileURI := createStoredFile(user)
	diploma := servertest.BuildEducationRecord(user.PersonID)
	diploma.ScanURI = &fileURI
	user.PutItems("/education", diploma).RequireNoContent()

	user.Delete("/credits/" + entry.ID).RequireNoContent()
	user.Get(fileURI).RequireStatus(http.StatusOK)

	diploma.ScanURI = nil
	user.PutFields("/education", diploma, "scanUri").RequireNoContent()
	assert.Empty(t, listFilePaths(t, server))
}

func TestFileIsRemovedWithItsPerson(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateHR()
	createStoredFile(user)

	user.Delete("/people/" + user.PersonID).RequireNoContent()

	assert.Empty(t, listFilePaths(t, server))
}

func TestPruneRemovesOnlyStaleTemporaryFiles(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	directory := filepath.Join(server.App.Files.Directory, "tmp")
	stalePath, activePath := filepath.Join(directory, "stale"), filepath.Join(directory, "active")
	require.NoError(t, os.MkdirAll(directory, 0o700))
	require.NoError(t, os.WriteFile(stalePath, certificatePDF, 0o600))
	require.NoError(t, os.WriteFile(activePath, certificatePDF, 0o600))
	require.NoError(t, os.Chtimes(stalePath, time.Time{}, time.Now().Add(-2*time.Hour)))

	require.NoError(t, server.App.Files.Prune(t.Context()))

	assert.Equal(t, []string{activePath}, listFilePaths(t, server))
}
