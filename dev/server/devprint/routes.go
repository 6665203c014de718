// Package devprint prints HTML to PDF for the browser preview, which has no expo-print.
package devprint

import (
	"io"
	"net/http"

	"github.com/labstack/echo/v5"
)

// maxDocumentBytes is the largest document that Android's WebView loads: 20 MiB after Base64 encoding.
const maxDocumentBytes = 15 << 20

// RegisterRoutes adds POST /dev/print, whose body is an HTML document and whose response is its PDF.
func RegisterRoutes(router *echo.Echo) {
	router.POST("/dev/print", handlePrint)
}

func handlePrint(c *echo.Context) error {
	request := c.Request()

	document, err := io.ReadAll(http.MaxBytesReader(c.Response(), request.Body, maxDocumentBytes))
	if err != nil {
		return c.String(http.StatusBadRequest, err.Error())
	}

	pdf, err := printDocument(request.Context(), document)
	if err != nil {
		return err
	}

	return c.Blob(http.StatusOK, "application/pdf", pdf)
}
