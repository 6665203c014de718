package systemtest

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

// sendInBackground returns a channel that receives the status of the response, or 0 after a network error.
func sendInBackground(client servertest.Client, method, path string, body any) <-chan int {
	status := make(chan int, 1)

	go func() {
		response, _ := client.TrySend(method, path, body)
		status <- response.Status
	}()

	return status
}

func buildCreditUpsert(personID string) api.CreditEntryUpsert {
	return api.CreditEntryUpsert{Items: []api.CreditEntry{servertest.BuildCreditEntry(personID)}}
}

func writeCourseList(t *testing.T, rowCount int) string {
	var content strings.Builder

	content.WriteString("code,title,specialties,kind,format,points,start_date\n")

	for index := range rowCount {
		fmt.Fprintf(&content, "CRD-%d,Course %d,Cardiology,event,online,6,2031-02-08\n", index, index)
	}

	path := filepath.Join(t.TempDir(), "courses.csv")
	require.NoError(t, os.WriteFile(path, []byte(content.String()), 0o600))

	return path
}
