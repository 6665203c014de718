package account

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pentad/server/internal/apperror"
)

const tokenLifetime = 90 * 24 * time.Hour

// Claims is the content of a validly signed, unexpired token. Its auth session may have ended: see LoadSession.
type Claims struct {
	UserID    string
	SessionID string
}

// ParseToken checks the signature and the expiry of token. It does not read the database.
func (s *Service) ParseToken(token string) (Claims, error) {
	var claims jwt.RegisteredClaims

	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return Claims{}, apperror.New(apperror.Unauthorized, "the token is invalid or has expired")
	}

	return Claims{UserID: claims.Subject, SessionID: claims.ID}, nil
}

func (s *Service) signToken(claims Claims, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   claims.UserID,
		ID:        claims.SessionID,
		IssuedAt:  jwt.NewNumericDate(s.Now()),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}

	return token, nil
}
