// Package events carries notifications to every serve process through a Redis channel.
// Events hold ids only and are not replayed, so nothing durable may depend on one.
package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout = time.Second
	receiveTimeout = 10 * time.Second
)

// Name is the type of an event.
type Name string

// The names of the events that change who may hold a socket.
const (
	// SessionEnded ends the access of the auth session SessionID.
	SessionEnded Name = "session:ended"
	// AccountDeleted ends the access of every auth session of UserID.
	AccountDeleted Name = "account:deleted"
	// RoleChanged means that the sockets of UserID must authenticate again.
	RoleChanged Name = "role:changed"
)

// The names of the events about the thread ThreadID, which UserID owns. Clients receive them under these names.
const (
	MessageAdded        Name = "message:new"
	ThreadStatusChanged Name = "thread:status"
)

// Event is one notification about the user UserID.
type Event struct {
	Name      Name   `json:"name"`
	UserID    string `json:"userId"`
	SessionID string `json:"sessionId,omitempty"`
	ThreadID  string `json:"threadId,omitempty"`
}

// Bus publishes and receives events.
type Bus struct {
	client  *redis.Client
	channel string
	logger  *slog.Logger
}

// NewBus returns the bus of a Redis namespace.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{client: client, channel: namespace + ":events", logger: logger}
}

// Publish sends event after its cause has been committed. It logs a failure, since the request has succeeded anyway.
func (b *Bus) Publish(ctx context.Context, event Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()

	payload, err := json.Marshal(event)
	if err == nil {
		err = b.client.Publish(ctx, b.channel, payload).Err()
	}

	if err != nil {
		b.logger.WarnContext(ctx, "publish event", "name", event.Name, "error", err)
	}
}

// Listen subscribes, calls onSubscribed, and then calls handle for each event.
// It returns when ctx ends or the connection fails, so that the caller knows when it may have missed an event.
func (b *Bus) Listen(ctx context.Context, onSubscribed func(), handle func(Event)) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	subscription := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return fmt.Errorf("receive from %s: %w", b.channel, err)
		}

		switch reply := reply.(type) {
		case *redis.Subscription:
			onSubscribed()
		case *redis.Message:
			var event Event

			if err := json.Unmarshal([]byte(reply.Payload), &event); err != nil {
				return fmt.Errorf("decode event: %w", err)
			}

			handle(event)
		}
	}
}

// receiveReply pings an idle connection, because a connection that the network dropped reports no error.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}

	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}

	return subscription.ReceiveTimeout(ctx, receiveTimeout)
}
