package jobs

import (
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// redisConnector implements asynq.RedisConnOpt. asynq closes the clients that it gets, so each is a new one.
type redisConnector struct {
	template *redis.Client
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(c.template.Options())
}

// asynqLogger implements asynq.Logger on the structured log.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
