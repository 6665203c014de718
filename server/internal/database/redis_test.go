package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pentad/server/internal/database"
)

func TestMalformedRedisURLIsRejectedWithoutItsPassword(t *testing.T) {
	t.Parallel()

	for _, password := range []string{"hunter%zz", "hunter/2", "hunter 2"} {
		_, err := database.NewRedisClient("redis://:" + password + "@localhost:6379")

		assert.EqualError(t, err, "REDIS_URL must be a URL, with its password percent-encoded")
	}
}
