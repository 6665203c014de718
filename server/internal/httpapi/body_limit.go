package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/labstack/echo/v5"

	"pentad/server/internal/apperror"
)

// limitBody rejects a body of more than maxBytes.
//
// It also replaces the error of a request whose body did not arrive in full. A decoder reports such a body as
// malformed, and the app would mark the write as failed; after 408 it sends the write again.
func limitBody(maxBytes int64) echo.MiddlewareFunc {
	errTooLarge := apperror.New(apperror.PayloadTooLarge, "the request body must be at most %s", formatSize(maxBytes))

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			if request.ContentLength > maxBytes {
				return errTooLarge
			}

			body := &trackedBody{ReadCloser: http.MaxBytesReader(c.Response(), request.Body, maxBytes)}
			request.Body = body

			err := next(c)
			if err == nil || body.readError == nil {
				return err
			}

			if _, ok := errors.AsType[*http.MaxBytesError](body.readError); ok {
				return errTooLarge
			}

			return echo.ErrRequestTimeout
		}
	}
}

func formatSize(byteCount int64) string {
	if byteCount < 1<<20 {
		return fmt.Sprintf("%d KB", byteCount>>10)
	}

	return fmt.Sprintf("%d MB", byteCount>>20)
}

// trackedBody records why reading a request body failed.
type trackedBody struct {
	io.ReadCloser
	readError error
}

func (b *trackedBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		b.readError = err
	}

	return byteCount, err
}
