package devserver

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"pentad/server/api"
	"pentad/server/dev/sampledata"
	"pentad/server/internal/account"
	"pentad/server/internal/app"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

type itemList[T any] struct {
	Items []T `json:"items"`
}

func registerRoutes(server *app.App, mailbox *mailbox) {
	server.Router.GET("/dev/mailbox", func(c *echo.Context) error {
		return c.JSON(http.StatusOK, itemList[sentMessage]{Items: mailbox.listMessages(c.QueryParam("email"))})
	})

	server.Router.GET("/dev/logins", func(c *echo.Context) error {
		return c.JSON(http.StatusOK, itemList[sampledata.Login]{Items: sampledata.Logins})
	})

	server.Router.POST("/dev/sessions", func(c *echo.Context) error {
		return createSession(c, server.Accounts)
	})
}

// createSession signs in without a code, and first sets the role if the request names one.
func createSession(c *echo.Context, accounts *account.Service) error {
	var request struct {
		Email string   `json:"email"`
		Role  api.Role `json:"role"`
	}

	if err := c.Bind(&request); err != nil {
		return err
	}

	ctx := c.Request().Context()

	if request.Role != "" {
		if !request.Role.Valid() {
			return apperror.NewInvalidField("role", "must be specialist, hr or consultant")
		}

		if _, err := accounts.SetRole(ctx, request.Email, model.Role(request.Role)); err != nil {
			return err
		}
	}

	signIn, err := accounts.CreateSession(ctx, request.Email)
	if err != nil {
		return err
	}

	return c.JSON(http.StatusOK, api.VerifyResult{Token: signIn.Token, IsNew: signIn.IsNew, UserID: signIn.UserID})
}
