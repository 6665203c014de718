// Package apperror defines the errors that clients see. Any other error is an internal fault.
package apperror

import (
	"errors"
	"fmt"
	"strings"
	"time"
)

// Code identifies an error to the app, which translates it. The values are ErrorCode in openapi.yaml.
type Code string

// The error codes.
const (
	InvalidRequest     Code = "invalid_request"
	InvalidField       Code = "invalid_field"
	InvalidCode        Code = "invalid_code"
	EmailLocked        Code = "email_locked"
	CodeRateLimited    Code = "code_rate_limited"
	RateLimited        Code = "rate_limited"
	MailUnavailable    Code = "mail_unavailable"
	Unauthorized       Code = "unauthorized"
	AccountDeleted     Code = "account_deleted"
	Forbidden          Code = "forbidden"
	NotFound           Code = "not_found"
	RecordDeleted      Code = "record_deleted"
	AlreadyRecorded    Code = "already_recorded"
	PersonLimitReached Code = "person_limit_reached"
	RecordLimitReached Code = "record_limit_reached"
	RoleChangeBlocked  Code = "role_change_blocked"
	NewerMessageExists Code = "newer_message_exists"
	PayloadTooLarge    Code = "payload_too_large"
	InvalidFile        Code = "invalid_file"
	FileQuotaReached   Code = "file_quota_reached"
	Unavailable        Code = "unavailable"
	Internal           Code = "internal"
)

// Error is the rejection of a request. Its JSON form is stored with an idempotency key.
type Error struct {
	Code    Code   `json:"code"`
	Message string `json:"message"`
	// Fields maps a path such as "items.0.points" to the reason that the field is invalid.
	Fields     map[string]string `json:"fields,omitempty"`
	RetryAfter time.Duration     `json:"retryAfter,omitempty"`
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns the InvalidField error for the field at path.
func NewInvalidField(path, reason string) *Error {
	return &Error{Code: InvalidField, Message: path + ": " + reason, Fields: map[string]string{path: reason}}
}

// NewInvalidItem returns the InvalidField error for a field of the upsert item at index.
func NewInvalidItem(index int, field, reason string) *Error {
	return NewInvalidField(fmt.Sprintf("items.%d.%s", index, field), reason)
}

// CheckItemNotBlank fails with InvalidField if text, a field of the upsert item at index, is only white space.
func CheckItemNotBlank(index int, field, text string) error {
	if strings.TrimSpace(text) == "" {
		return NewInvalidItem(index, field, "must not be blank")
	}

	return nil
}

// WithRetryAfter sets the time after which the request may succeed, and returns e.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay

	return e
}

func (e *Error) Error() string {
	return e.Message
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}

	return ""
}
