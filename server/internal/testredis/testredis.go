// Package testredis lets tests share one Redis server, each in a namespace of its own.
package testredis

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/database"
)

// GetURL returns REDIS_URL, or the address of a local Redis.
func GetURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// Connect returns a client for the server at url, which is closed when the test ends.
func Connect(t testing.TB, url string) *redis.Client {
	t.Helper()

	client, err := database.NewRedisClient(url)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })

	return client
}

// CreateNamespace returns a new namespace on the server at REDIS_URL. Its keys are deleted when the test ends.
func CreateNamespace(t testing.TB) string {
	t.Helper()

	client := Connect(t, GetURL())
	require.NoError(t, client.Ping(t.Context()).Err(), "connect to Redis at REDIS_URL")

	namespace := "pentad_test_" + rand.Text()

	t.Cleanup(func() { assert.NoError(t, DeleteNamespace(client, namespace)) })

	return namespace
}

// DeleteNamespace deletes the keys of the task queue that namespace names, and no others.
func DeleteNamespace(client *redis.Client, namespace string) error {
	ctx := context.Background()

	keys, err := client.Keys(ctx, "asynq:{"+namespace+"}:*").Result()
	if err != nil {
		return err
	}

	if len(keys) > 0 {
		if err := client.Del(ctx, keys...).Err(); err != nil {
			return err
		}
	}

	return client.SRem(ctx, "asynq:queues", namespace).Err()
}
