package httpapi

import (
	"cmp"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/database"
)

var statusesByCode = map[apperror.Code]int{
	apperror.InvalidRequest:     http.StatusBadRequest,
	apperror.InvalidCode:        http.StatusUnauthorized,
	apperror.Unauthorized:       http.StatusUnauthorized,
	apperror.AccountDeleted:     http.StatusUnauthorized,
	apperror.Forbidden:          http.StatusForbidden,
	apperror.NotFound:           http.StatusNotFound,
	apperror.AlreadyRecorded:    http.StatusConflict,
	apperror.PersonLimitReached: http.StatusConflict,
	apperror.RecordLimitReached: http.StatusConflict,
	apperror.RoleChangeBlocked:  http.StatusConflict,
	apperror.NewerMessageExists: http.StatusConflict,
	apperror.FileQuotaReached:   http.StatusConflict,
	apperror.RecordDeleted:      http.StatusGone,
	apperror.PayloadTooLarge:    http.StatusRequestEntityTooLarge,
	apperror.InvalidField:       http.StatusUnprocessableEntity,
	apperror.InvalidFile:        http.StatusUnprocessableEntity,
	apperror.EmailLocked:        http.StatusTooManyRequests,
	apperror.CodeRateLimited:    http.StatusTooManyRequests,
	apperror.RateLimited:        http.StatusTooManyRequests,
	apperror.Internal:           http.StatusInternalServerError,
	apperror.MailUnavailable:    http.StatusServiceUnavailable,
	apperror.Unavailable:        http.StatusServiceUnavailable,
}

// handleError renders every error of the router as an api.ErrorBody.
func handleError(c *echo.Context, err error) {
	if response, unwrapError := echo.UnwrapResponse(c.Response()); unwrapError == nil && response.Committed {
		return
	}

	status, appError := classifyError(err)
	body := api.ErrorBody{Code: api.ErrorCode(appError.Code), Message: appError.Message}

	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}

	if appError.RetryAfter > 0 {
		seconds := int(math.Ceil(appError.RetryAfter.Seconds()))
		body.RetryAfterSeconds = &seconds
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(seconds))
	}

	// The write fails only if the client is gone.
	_ = c.JSON(status, body)
}

// classifyError returns the status and the error that the client sees. Internal details go only to the log.
func classifyError(err error) (int, *apperror.Error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return cmp.Or(statusesByCode[appError.Code], http.StatusInternalServerError), appError
	}

	switch status := echo.StatusCode(err); {
	case status == http.StatusNotFound:
		return status, apperror.New(apperror.NotFound, "no such route")
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return status, apperror.New(apperror.InvalidRequest, "%s", http.StatusText(status))
	case database.IsUnavailable(err):
		return http.StatusServiceUnavailable, apperror.New(apperror.Unavailable, "the database is unavailable")
	default:
		return http.StatusInternalServerError, apperror.New(apperror.Internal, "internal server error")
	}
}
