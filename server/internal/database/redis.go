package database

import (
	"fmt"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient returns a client for the Redis server at url. It connects on first use,
// so that the server starts and syncs records while Redis is down.
func NewRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}

	options.ContextTimeoutEnabled = true

	return redis.NewClient(options), nil
}
