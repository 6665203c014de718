// Package jobs runs background tasks on asynq.
//
// Delivery is at least once and every worker schedules its own copy of a periodic task,
// so a task must be safe to repeat and to run concurrently. A task has no payload: it finds its work in PostgreSQL,
// so losing Redis loses no work.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerConcurrency = 4
	// A shutdown waits for the current poll interval to end.
	pollInterval = 200 * time.Millisecond
)

// Task is background work that runs on a schedule.
type Task struct {
	Type string
	// Schedule is a cron expression in UTC, or "@every" and a duration.
	Schedule string
	Run      func(context.Context) error
}

// Queue is the asynq queue of a Redis namespace.
type Queue struct {
	Redis  *redis.Client
	Name   string
	Logger *slog.Logger
}

// RunWorker schedules and processes tasks until ctx ends, then waits for the running ones.
func (q *Queue) RunWorker(ctx context.Context, tasks []Task) error {
	logger := asynqLogger{q.Logger}
	mux := asynq.NewServeMux()
	scheduler := asynq.NewScheduler(redisConnector{q.Redis}, &asynq.SchedulerOpts{
		Logger:   logger,
		LogLevel: asynq.WarnLevel,
	})

	for _, task := range tasks {
		mux.HandleFunc(task.Type, func(ctx context.Context, _ *asynq.Task) error { return task.Run(ctx) })

		// The next scheduled run takes the place of a retry.
		message := asynq.NewTask(task.Type, nil, asynq.Queue(q.Name), asynq.MaxRetry(0))
		if _, err := scheduler.Register(task.Schedule, message); err != nil {
			return fmt.Errorf("schedule %s: %w", task.Type, err)
		}
	}

	server := asynq.NewServer(redisConnector{q.Redis}, asynq.Config{
		Concurrency:       workerConcurrency,
		TaskCheckInterval: pollInterval,
		Queues:            map[string]int{q.Name: 1},
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler:      asynq.ErrorHandlerFunc(q.logFailure),
	})

	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()

	return nil
}

func (q *Queue) logFailure(ctx context.Context, task *asynq.Task, err error) {
	q.Logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
}
