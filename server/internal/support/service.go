// Package support holds the rules of articles, threads and the mail about them.
package support

import (
	"context"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/events"
	"pentad/server/internal/mail"
	"pentad/server/internal/model"
)

// Service implements the support operations.
type Service struct {
	DB     *gorm.DB
	Mailer mail.Sender
	Events *events.Bus
	// Now returns the current time in UTC.
	Now func() time.Time
}

// Caller is the user for whom an operation runs.
type Caller struct {
	UserID string
	Role   model.Role
}

func (c Caller) isConsultant() bool {
	return c.Role == model.RoleConsultant
}

// publishEvents returns at once, so that a slow or absent Redis does not delay the response to a committed write.
func (s *Service) publishEvents(ctx context.Context, threadEvents []events.Event) {
	go func() {
		for _, event := range threadEvents {
			s.Events.Publish(ctx, event)
		}
	}()
}

func newThreadEvent(name events.Name, thread model.Thread) events.Event {
	return events.Event{Name: name, UserID: thread.UserID, ThreadID: thread.ID}
}
