package services

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/redis/go-redis/v9"

	"pentad/server/internal/database"
	"pentad/server/internal/testredis"
)

// OpenRedis connects to the server at REDIS_URL.
func OpenRedis(ctx context.Context) (*redis.Client, error) {
	client, err := database.NewRedisClient(testredis.GetURL())
	if err != nil {
		return nil, err
	}

	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(describeConnectionError("Redis", client.Options().Addr, "REDIS_URL", err), client.Close())
	}

	return client, nil
}

// DeleteRedisNamespace deletes the keys of a temporary namespace, and prints a failure.
func DeleteRedisNamespace(client *redis.Client, namespace string) {
	if err := testredis.DeleteNamespace(client, namespace); err != nil {
		fmt.Fprintln(os.Stderr, "delete temporary Redis keys:", err)
	}
}
