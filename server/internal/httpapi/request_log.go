package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequests writes one line for each request. It logs the route's pattern and the error's code,
// never a URL, header, body or rejection message, since those can hold emails, codes and tokens.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			start := time.Now()
			err := next(c)

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int64("durationMs", time.Since(start).Milliseconds()),
			}

			if err == nil {
				_, status := echo.ResolveResponseStatus(c.Response(), nil)
				attributes = append(attributes, slog.Int("status", status))
			} else {
				status, appError := classifyError(err)
				attributes = append(attributes, slog.Int("status", status), slog.Any("errorCode", appError.Code))

				// A request that its client canceled is not a server error.
				if status >= http.StatusInternalServerError && ctx.Err() == nil {
					level = slog.LevelError
					attributes = append(attributes, slog.Any("error", err))
				}
			}

			logger.LogAttrs(ctx, level, "request", attributes...)

			return err
		}
	}
}
