package devprint

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPrintDocumentReturnsPDF(t *testing.T) {
	pdf, err := printDocument(t.Context(), []byte("<h1>Портфолио</h1>"))

	require.NoError(t, err)
	assert.Equal(t, "application/pdf", http.DetectContentType(pdf))
}

func TestPrintDocumentLoadsNoExternalResource(t *testing.T) {
	var requestCount atomic.Int32

	resourceServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		requestCount.Add(1)
	}))
	defer resourceServer.Close()

	document := fmt.Appendf(nil, `<img src="%[1]s"><script>fetch("%[1]s")</script>`, resourceServer.URL)

	_, err := printDocument(t.Context(), document)

	require.NoError(t, err)
	assert.Zero(t, requestCount.Load())
}
