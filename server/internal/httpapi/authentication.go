package httpapi

import (
	"context"
	"slices"

	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"pentad/server/internal/account"
	"pentad/server/internal/apperror"
)

const claimsKey = "claims"

type sessionKey struct{}

// requireToken checks the bearer token's signature and expiry. It reads no database,
// because it answers every error with 401, and an outage must not sign users out.
func requireToken(accounts *account.Service) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey: claimsKey,
		ParseTokenFunc: func(_ *echo.Context, token string) (any, error) {
			return accounts.ParseToken(token)
		},
		ErrorHandler: func(*echo.Context, error) error {
			return apperror.New(apperror.Unauthorized, "the bearer token is missing, invalid or expired")
		},
	})
}

// requireSession loads the token's auth session and checks its role. Empty roles allow every role.
func requireSession(accounts *account.Service, roles []string) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			session, err := loadSession(c, accounts)
			if err != nil {
				return err
			}

			if len(roles) > 0 && !slices.Contains(roles, string(session.Role)) {
				return apperror.New(apperror.Forbidden, "role %s may not call this operation", session.Role)
			}

			request := c.Request()
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))

			return next(c)
		}
	}
}

func loadSession(c *echo.Context, accounts *account.Service) (account.Session, error) {
	claims, err := echo.ContextGet[account.Claims](c, claimsKey)
	if err != nil {
		return account.Session{}, err
	}

	ctx, cancel := context.WithTimeout(c.Request().Context(), handlerTimeout)
	defer cancel()

	return accounts.LoadSession(ctx, claims)
}

// getSession returns the caller's auth session. It panics in the handler of a public operation.
// The generated handlers take only a context; the rule packages take the user as an argument.
func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionKey{}).(account.Session)
}
