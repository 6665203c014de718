package httpapi_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/files"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

var certificatePDF = servertest.BuildPDF(1000)

func encodePhoto(t *testing.T, width, height int) []byte {
	t.Helper()

	var photo bytes.Buffer

	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, width, height)), nil))

	return photo.Bytes()
}

func createFileReference(user servertest.User) (entry api.CreditEntry, fileURI string) {
	entry = user.CreateEntryWithFileURI()

	return entry, *entry.CertificateURI
}

func putFile(user servertest.User, fileURI string, content []byte) servertest.Response {
	return user.Upload(http.MethodPut, fileURI, "certificate.pdf", content)
}

func createStoredFile(user servertest.User) (api.CreditEntry, string) {
	entry, fileURI := createFileReference(user)
	putFile(user, fileURI, certificatePDF).RequireNoContent()

	return entry, fileURI
}

// listFilePaths lists stored and temporary files.
func listFilePaths(t *testing.T, server *servertest.Server) []string {
	t.Helper()

	paths, err := filepath.Glob(filepath.Join(server.App.Files.Directory, "*", "*"))
	require.NoError(t, err)

	return paths
}

func TestGetFileReturnsUploadWithDetectedType(t *testing.T) {
	t.Parallel()

	for expectedType, content := range map[string][]byte{
		"image/jpeg":      encodePhoto(t, 1600, 1600),
		"application/pdf": servertest.BuildPDF(10 << 20),
	} {
		t.Run(expectedType, func(t *testing.T) {
			t.Parallel()

			user := servertest.Start(t).CreateSpecialist()
			_, fileURI := createFileReference(user)
			putFile(user, fileURI, content).RequireNoContent()

			response := user.Get(fileURI)

			assert.Equal(t, expectedType, response.Header.Get("Content-Type"))
			assert.True(t, bytes.Equal(content, response.Body), "the content must be unchanged")
		})
	}
}

func TestPutFileRejectsInvalidContentAndStoresNothing(t *testing.T) {
	t.Parallel()

	photo := encodePhoto(t, 800, 600)
	testCases := map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   apperror.Code
	}{
		"empty":           {nil, http.StatusUnprocessableEntity, apperror.InvalidFile},
		"HTML":            {[]byte("<html></html>"), http.StatusUnprocessableEntity, apperror.InvalidFile},
		"truncated photo": {photo[:len(photo)/2], http.StatusUnprocessableEntity, apperror.InvalidFile},
		"wide photo":      {encodePhoto(t, 1601, 10), http.StatusUnprocessableEntity, apperror.InvalidFile},
		"tall photo":      {encodePhoto(t, 10, 1601), http.StatusUnprocessableEntity, apperror.InvalidFile},
		"large photo": {
			slices.Concat(photo, make([]byte, 1<<20)), http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge,
		},
		"large PDF": {servertest.BuildPDF(10<<20 + 1), http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge},
	}

	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			server := servertest.Start(t)
			user := server.CreateSpecialist()
			_, fileURI := createFileReference(user)

			putFile(user, fileURI, testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)

			assert.Empty(t, listFilePaths(t, server))
		})
	}
}

func TestPutFileRejectsBodyWithoutClosingBoundary(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	_, fileURI := createFileReference(user)
	body := strings.NewReader("--end\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.4")

	response := user.WithHeader("Content-Type", "multipart/form-data; boundary=end").Put(fileURI, body)

	response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestPutFileIsGoneAfterItsEntryIsDeleted(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry, fileURI := createFileReference(user)
	user.Delete("/credits/" + entry.ID).RequireNoContent()

	putFile(user, fileURI, certificatePDF).RequireError(http.StatusGone, apperror.RecordDeleted)
}

func TestPutFileNeverChangesStoredFile(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	_, fileURI := createStoredFile(user)

	putFile(user, fileURI, encodePhoto(t, 10, 10)).RequireNoContent()

	assert.Equal(t, certificatePDF, user.Get(fileURI).Body)
}

func TestConcurrentUploadsStoreOneCompleteFile(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	_, fileURI := createFileReference(user)
	contents := [][]byte{certificatePDF, servertest.BuildPDF(2000), encodePhoto(t, 10, 10)}

	statusCounts := servertest.SendConcurrently(9, func(index int) servertest.Response {
		return putFile(user, fileURI, contents[index%len(contents)])
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 9}, statusCounts)
	assert.Contains(t, contents, user.Get(fileURI).Body)
}

func TestGetFileWithoutContentIsNotFound(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	_, fileURI := createStoredFile(user)
	require.NoError(t, os.Remove(listFilePaths(t, server)[0]))

	user.Get(fileURI).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestPutFileRestoresMissingContent(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	_, fileURI := createStoredFile(user)
	require.NoError(t, os.Remove(listFilePaths(t, server)[0]))

	putFile(user, fileURI, certificatePDF).RequireNoContent()

	assert.Equal(t, certificatePDF, user.Get(fileURI).Body)
}

func TestPutFileInProgressBlocksNoWrite(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateSpecialist()
	entry, fileURI := createFileReference(user)
	content, contentWriter := io.Pipe()
	uploadErrors := make(chan error)

	go func() { uploadErrors <- server.App.Files.Upload(t.Context(), user.ID, filepath.Base(fileURI), content) }()

	_, err := contentWriter.Write(certificatePDF)
	require.NoError(t, err)

	user.PutFields("/credits", entry, "title").RequireNoContent()

	require.NoError(t, contentWriter.Close())
	require.NoError(t, <-uploadErrors)
}

func TestPutFileAppliesQuotaToEachPerson(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateHR()
	createStoredFile(user)

	storedFiles := server.DB.Model(&model.File{}).Where("owner_user_id = ?", user.ID)
	require.NoError(t, storedFiles.Update("size_bytes", files.QuotaBytes).Error)

	colleague := user
	colleague.PersonID = user.CreatePerson()
	_, ownFileURI := createFileReference(user)
	_, colleagueFileURI := createFileReference(colleague)

	putFile(user, ownFileURI, certificatePDF).RequireError(http.StatusConflict, apperror.FileQuotaReached)
	putFile(user, colleagueFileURI, certificatePDF).RequireNoContent()
}

func TestGetFileHidesFileFromAnotherUserWhoRefersToIt(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	entry, fileURI := createStoredFile(server.CreateSpecialist())
	otherUser := server.CreateSpecialist()
	entry.ID, entry.PersonID = uuid.NewString(), otherUser.PersonID
	otherUser.PutItems("/credits", entry).RequireNoContent()

	otherUser.Get(fileURI).RequireError(http.StatusNotFound, apperror.NotFound)
}
