// Package events carries notifications to every serve process through a Redis channel.
// Events hold ids only and are not replayed, so nothing durable may depend on one.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const publishTimeout = time.Second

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

// Event is one notification about the user UserID.
type Event struct {
	Name      Name   `json:"name"`
	UserID    string `json:"userId"`
	SessionID string `json:"sessionId,omitempty"`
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

// Subscribe calls handle for each event until ctx ends. It resubscribes after a Redis outage.
func (b *Bus) Subscribe(ctx context.Context, handle func(Event)) {
	subscription := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for message := range subscription.Channel() {
		var event Event

		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			b.logger.WarnContext(ctx, "decode event", "error", err)

			continue
		}

		handle(event)
	}
}
