// Package testredis lets tests share one Redis server, each in a namespace of its own.
package testredis

import (
	"cmp"
	"context"
	"os"

	"github.com/redis/go-redis/v9"
)

// GetURL returns REDIS_URL, or the address of a local Redis.
func GetURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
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
