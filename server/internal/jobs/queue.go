// Package jobs runs background tasks on asynq.
//
// Delivery is at least once and every worker schedules its own copy of a periodic task,
// so a task must be safe to repeat and to run concurrently. A payload holds ids only.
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
	enqueueTimeout    = time.Second
	// A shutdown waits for the current poll interval to end.
	pollInterval = 200 * time.Millisecond
)

// Task is one type of background work.
type Task struct {
	Type string
	// Schedule is a cron expression in UTC. It is empty for a task that only Enqueue starts.
	Schedule string
	Run      func(ctx context.Context, payload []byte) error
}

// NewPeriodicTask returns a task without a payload that runs on schedule.
func NewPeriodicTask(taskType, schedule string, run func(context.Context) error) Task {
	return Task{
		Type:     taskType,
		Schedule: schedule,
		Run:      func(ctx context.Context, _ []byte) error { return run(ctx) },
	}
}

// Queue is the asynq queue of a Redis namespace.
type Queue struct {
	Redis  *redis.Client
	Name   string
	Logger *slog.Logger
}

// Enqueue adds one task. It gives up after enqueueTimeout, so that a Redis outage does not stall a request.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload []byte) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()

	task := asynq.NewTask(taskType, payload, asynq.Queue(q.Name))
	if _, err := asynq.NewClientFromRedisClient(q.Redis).EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}

	return nil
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
		mux.HandleFunc(task.Type, func(ctx context.Context, message *asynq.Task) error {
			return task.Run(ctx, message.Payload())
		})

		if task.Schedule == "" {
			continue
		}

		// The next scheduled run takes the place of a retry.
		_, err := scheduler.Register(task.Schedule, asynq.NewTask(task.Type, nil), asynq.Queue(q.Name), asynq.MaxRetry(0))
		if err != nil {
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
