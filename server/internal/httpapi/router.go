// Package httpapi serves the operations of openapi.yaml. A handler converts between API and model types,
// calls one rule package, and returns its error for handleError to render.
package httpapi

import (
	"log/slog"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"pentad/server/api"
	"pentad/server/internal/account"
	"pentad/server/internal/catalog"
	"pentad/server/internal/config"
	"pentad/server/internal/files"
	"pentad/server/internal/records"
	"pentad/server/internal/support"
)

// Dependencies is everything that the handlers use.
type Dependencies struct {
	Settings config.App
	DB       *gorm.DB
	Logger   *slog.Logger
	Accounts *account.Service
	Catalog  *catalog.Service
	Files    *files.Service
	Records  *records.Service
	Support  *support.Service
}

// handler implements api.StrictServerInterface, with one file for each resource.
type handler struct {
	Dependencies

	// importSemaphore admits one spreadsheet parse at a time, since one can take hundreds of megabytes.
	importSemaphore *semaphore.Weighted
}

// NewRouter returns a router with every operation of openapi.yaml.
// A route that is added to it later gets the request log and the error format, but no authentication.
func NewRouter(dependencies Dependencies) (*echo.Echo, error) {
	operationMiddlewares, err := buildOperationMiddlewares(dependencies)
	if err != nil {
		return nil, err
	}

	router := echo.NewWithConfig(echo.Config{
		Logger:           dependencies.Logger,
		HTTPErrorHandler: handleError,
		IPExtractor:      newAddressExtractor(dependencies.Settings.TrustedProxies),
	})
	router.Use(logRequests(dependencies.Logger), middleware.Recover(), setResponseHeaders)

	api.RegisterHandlersWithOptions(
		router,
		api.NewStrictHandler(&handler{Dependencies: dependencies, importSemaphore: semaphore.NewWeighted(1)}, nil),
		api.RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares},
	)

	return router, nil
}

// setResponseHeaders keeps personal data out of HTTP caches, which sign-out does not clear.
func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")

		return next(c)
	}
}
