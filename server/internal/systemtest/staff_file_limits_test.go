package systemtest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/spreadsheet/spreadsheettest"
)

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
