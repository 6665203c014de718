package systemtest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func TestKillUnderLoadLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	user := d.CreateSpecialist()
	user.Client = user.WithBaseURL(url)
	load := startWriteLoad(t, user)
	load.waitForResponses(http.StatusNoContent)

	process.Kill()
	load.stop()

	_, restartedURL := d.startServe()
	assert.Subset(t, listEntryIDs(user.WithBaseURL(restartedURL)), load.acknowledgedIDs)
}

func TestWriteKilledBeforeCommitIsAppliedByRetry(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	user := d.CreateSpecialist()
	write, upsert := user.WithIdempotencyKey(uuid.NewString()), buildCreditUpsert(user.PersonID)
	unblock := d.blockUpdates("users")
	status := sendInBackground(write.WithBaseURL(url), http.MethodPut, "/credits", upsert)
	d.waitUntilUpdateIsBlocked()

	process.Kill()
	unblock()

	require.Zero(t, <-status)
	require.Empty(t, listEntryIDs(user.Client))

	write.Put("/credits", upsert).RequireNoContent()
	assert.Equal(t, []string{upsert.Items[0].ID}, listEntryIDs(user.Client))
}

func TestUploadKilledHalfwayServesNoPartialFile(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	user := d.CreateSpecialist()
	fileURI, content := *user.CreateEntryWithFileURI().CertificateURI, servertest.BuildPDF(1<<20)

	stalledReader, stalledWriter := io.Pipe()
	firstHalf := bytes.NewReader(content[:len(content)/2])
	body, contentType := servertest.BuildUploadBody("certificate.pdf", io.MultiReader(firstHalf, stalledReader))
	uploader := user.WithBaseURL(url).WithHeader("Content-Type", contentType)
	status := sendInBackground(uploader, http.MethodPut, fileURI, body)
	servertest.WaitUntil(t, "the upload reaches the disk", func() bool { return d.countStoredFiles() == 1 })

	process.Kill()
	require.NoError(t, stalledWriter.Close())

	require.Zero(t, <-status)
	user.Get(fileURI).RequireError(http.StatusNotFound, apperror.NotFound)

	user.Upload(http.MethodPut, fileURI, "certificate.pdf", content).RequireNoContent()
	assert.Equal(t, content, user.Get(fileURI).Body)
}

func TestImportKilledBeforeCommitWritesNothing(t *testing.T) {
	t.Parallel()

	const rowCount = 3000

	d := createDeployment(t)
	path := writeCourseList(t, rowCount)
	unblock := d.blockUpdates("catalog_clocks")
	process := d.startCommand("catalog", "import", path)
	d.waitUntilUpdateIsBlocked()

	process.Kill()
	unblock()

	require.Zero(t, d.CountRows(&model.Course{}))

	require.NoError(t, d.startCommand("catalog", "import", path).Wait())
	assert.Equal(t, rowCount, d.CountRows(&model.Course{}))
}

func TestTerminateFinishesRunningWrite(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	user := d.CreateSpecialist()
	unblock := d.blockUpdates("users")
	status := sendInBackground(user.WithBaseURL(url), http.MethodPut, "/credits", buildCreditUpsert(user.PersonID))
	d.waitUntilUpdateIsBlocked()

	require.NoError(t, process.Terminate())
	servertest.WaitUntil(t, "the shutdown starts", func() bool {
		return strings.Contains(process.ReadLog(), "shutting down")
	})
	unblock()

	assert.Equal(t, http.StatusNoContent, <-status)
	assert.NoError(t, process.Wait())
}
