package httpapi

import (
	"fmt"
	"mime"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"pentad/server/internal/apperror"
)

// prepareUpload requires a multipart body, and gives it longer to arrive than the server's read timeout.
func prepareUpload(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		mediaType, parameters, err := mime.ParseMediaType(c.Request().Header.Get(echo.HeaderContentType))
		if err != nil || mediaType != echo.MIMEMultipartForm || parameters["boundary"] == "" {
			return apperror.New(apperror.InvalidRequest, "Content-Type must be multipart/form-data with a boundary")
		}

		if err := http.NewResponseController(c.Response()).SetReadDeadline(time.Now().Add(uploadTimeout)); err != nil {
			return fmt.Errorf("extend read deadline: %w", err)
		}

		return next(c)
	}
}

// readFilePart advances body to the field "file", whose content the caller streams.
func readFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, apperror.NewInvalidField("file", "is required")
		}

		if part.FormName() == "file" {
			return part, nil
		}
	}
}
