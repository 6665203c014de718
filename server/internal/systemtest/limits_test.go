package systemtest

import (
	"archive/zip"
	"bytes"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/spreadsheet/spreadsheettest"
	"pentad/server/internal/testprocess"
)

const (
	serverMemoryCapBytes = 128 << 20
	importMemoryCapBytes = 400 << 20
)

// endlessReader yields spaces without end.
type endlessReader struct{}

func (endlessReader) Read(buffer []byte) (int, error) {
	return copy(buffer, bytes.Repeat([]byte{' '}, len(buffer))), nil
}

func assertPeakMemoryIsUnderCap(t *testing.T, process *testprocess.Process) {
	peakBytes, err := process.ReadPeakMemory()
	require.NoError(t, err)
	assert.Less(t, peakBytes, int64(serverMemoryCapBytes))
}

// buildExpandingWorkbook returns a small archive whose one sheet unpacks to more than the memory cap.
func buildExpandingWorkbook(t *testing.T) []byte {
	var content bytes.Buffer

	archive := zip.NewWriter(&content)
	sheet, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)

	_, err = io.CopyN(sheet, endlessReader{}, serverMemoryCapBytes+1)
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	return content.Bytes()
}

func TestEndlessBodiesAreRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	user := d.CreateHR()
	client := user.WithBaseURL(url)
	uploadMethods := map[string]string{
		*user.CreateEntryWithFileURI().CertificateURI: http.MethodPut,
		"/imports/people":  http.MethodPost,
		"/imports/credits": http.MethodPost,
	}

	// The server closes the connection while the client still writes, so the statuses are read from its log.
	<-sendInBackground(client, http.MethodPut, "/credits", endlessReader{})
	<-sendInBackground(client, http.MethodPost, "/auth/code", endlessReader{})

	for path, method := range uploadMethods {
		content := io.MultiReader(bytes.NewReader(servertest.BuildPDF(100)), endlessReader{})
		body, contentType := servertest.BuildUploadBody("upload.csv", content)

		<-sendInBackground(client.WithHeader("Content-Type", contentType), method, path, body)
	}

	assert.Equal(t, 5, strings.Count(process.ReadLog(), `"status":413`))
	assertPeakMemoryIsUnderCap(t, process)
}

func TestDenseJSONIsRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()
	client := d.CreateHR().WithBaseURL(url)

	for _, item := range []string{`{}`, `0`, `{"":{}}`} {
		body := `{"items":[` + strings.Repeat(item+",", 1_000_000/(len(item)+1)) + item + `]}`

		client.Put("/credits", strings.NewReader(body)).RequireInvalidField("items")
	}

	assertPeakMemoryIsUnderCap(t, process)
}

func TestExpandingWorkbookIsRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	process, url := d.startServe()

	response := d.CreateHR().WithBaseURL(url).
		Upload(http.MethodPost, "/imports/people", "staff.xlsx", buildExpandingWorkbook(t))

	response.RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
	assertPeakMemoryIsUnderCap(t, process)
}

func TestCatalogOver100000RowsIsRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)

	peakBytes, err := d.startCommand("catalog", "import", writeCourseList(t, 100_001)).WaitForPeakMemory()

	require.ErrorContains(t, err, "100000")
	assert.Less(t, peakBytes, int64(importMemoryCapBytes))
	assert.Zero(t, d.CountRows(&model.Course{}))
}

func TestCatalogOver300MBIsRefusedUnread(t *testing.T) {
	t.Parallel()

	d := createDeployment(t)
	path := writeCourseList(t, 1)
	require.NoError(t, os.Truncate(path, 301<<20))

	peakBytes, err := d.startCommand("catalog", "import", path).WaitForPeakMemory()

	require.ErrorContains(t, err, "300 MB")
	assert.Less(t, peakBytes, int64(serverMemoryCapBytes))
}

func TestDenseStaffFileIsRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.EncodeWorkbook(t, spreadsheettest.NewWorkbook(t, []any{strings.Repeat("x", 32_000)}))
	styles := `<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><cellXfs>` +
		strings.Repeat("<xf/>", 2_000_000) + "</cellXfs></styleSheet>"
	sheet := `<worksheet><sheetData><row r="1">` +
		strings.Repeat(`<c t="s"><v>0</v></c>`, 16_000) + "</row></sheetData></worksheet>"
	contentsByLimit := map[string]string{
		"16384 columns": strings.Repeat(",", 4_000_000) + "\n\n",
		"XML elements":  spreadsheettest.ReplacePart(t, workbook, spreadsheettest.StylesPath, styles),
		"50 MB":         spreadsheettest.ReplacePart(t, workbook, spreadsheettest.FirstSheetPath, sheet),
	}

	d := createDeployment(t)
	process, url := d.startServe()
	client := d.CreateHR().WithBaseURL(url)

	for limit, content := range contentsByLimit {
		response := client.Upload(http.MethodPost, "/imports/people", "staff", []byte(content))

		assert.Contains(t, string(response.Body), limit)
	}

	assertPeakMemoryIsUnderCap(t, process)
}
