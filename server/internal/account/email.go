package account

import (
	"net/mail"
	"regexp"
	"strings"

	"pentad/server/internal/apperror"
)

var bareAddressPattern = regexp.MustCompile("^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\\.[a-z0-9-]+)+$")

// normalizeEmail trims and lowercases an address. It accepts only a bare address: a display name, a comment or
// quotes would give one mailbox many spellings, each with its own five tries at a code.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))

	if _, err := mail.ParseAddress(email); err != nil || !bareAddressPattern.MatchString(email) {
		return "", apperror.NewInvalidField("email", "must be an address such as name@example.com")
	}

	return email, nil
}
