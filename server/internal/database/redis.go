package database

import (
	"errors"
	"fmt"
	"net/url"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient returns a client for the Redis server at redisURL. It connects on first use,
// so that the server starts and syncs records while Redis is down.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	// The text of a url.Error repeats the URL, password included.
	if _, isMalformed := errors.AsType[*url.Error](err); isMalformed {
		return nil, errors.New("REDIS_URL must be a URL, with its password percent-encoded")
	}

	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}

	options.ContextTimeoutEnabled = true

	return redis.NewClient(options), nil
}
