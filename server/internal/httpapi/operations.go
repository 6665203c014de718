package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"pentad/server/api"
)

const (
	// The app's request timeout is 15 s, so no client reads a later response.
	handlerTimeout = 14 * time.Second
	// A 10 MB file takes this long at 140 kbit/s.
	uploadTimeout = 10 * time.Minute
)

// buildOperationMiddlewares returns each operation's middleware by operation id, outermost first.
// The chains follow from openapi.yaml, so a new operation needs a token unless it declares otherwise.
func buildOperationMiddlewares(dependencies Dependencies) (map[string][]echo.MiddlewareFunc, error) {
	operations, err := api.LoadOperations()
	if err != nil {
		return nil, err
	}

	signInLimiter := limitByAddress(dependencies.Settings.SignInRateLimit)
	middlewares := make(map[string][]echo.MiddlewareFunc, len(operations))

	for _, operation := range operations {
		var chain []echo.MiddlewareFunc

		if !operation.IsPublic {
			chain = append(chain, requireToken(dependencies.Accounts), requireSession(dependencies.Accounts, operation.Roles))
		} else if operation.Route.Method == http.MethodPost {
			chain = append(chain, signInLimiter)
		}

		chain = append(chain, limitBody(operation.MaxBodyBytes), validateRequest(operation))

		if operation.IsUpload {
			chain = append(chain, prepareUpload, limitDuration(uploadTimeout))
		} else {
			chain = append(chain, limitDuration(handlerTimeout))
		}

		middlewares[operation.ID] = chain
	}

	return middlewares, nil
}

func limitDuration(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx, cancel := context.WithTimeout(c.Request().Context(), timeout)
			defer cancel()

			c.SetRequest(c.Request().WithContext(ctx))

			return next(c)
		}
	}
}
