package devserver

import (
	"fmt"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

const preflightMaxAgeSeconds = 3600

// allowPreviewOrigin lets a browser page at origin call the API and open sockets. A native app needs neither.
func allowPreviewOrigin(router *echo.Echo, origin string) error {
	cors, err := middleware.CORSConfig{
		AllowOrigins:  []string{origin},
		ExposeHeaders: []string{echo.HeaderRetryAfter},
		MaxAge:        preflightMaxAgeSeconds,
	}.ToMiddleware()
	if err != nil {
		return fmt.Errorf("-preview-origin %q: %w", origin, err)
	}

	// The socket server refuses a foreign Origin and accepts a request without one.
	removeSocketOrigin := func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if header := c.Request().Header; c.IsWebSocket() && header.Get(echo.HeaderOrigin) == origin {
				header.Del(echo.HeaderOrigin)
			}

			return next(c)
		}
	}

	router.Use(cors, removeSocketOrigin)

	return nil
}
