package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"
)

const codeLifetime = 10 * time.Minute

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}

	return fmt.Sprintf("%06d", number), nil
}

// hashCode uses a key because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in-code\n" + email + "\n" + code))

	return mac.Sum(nil)
}
