package servertest

import (
	"context"
	"regexp"
	"sync"

	"pentad/server/internal/mail"
)

// Mailbox is a mail.Sender that keeps its messages.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	if m.failure == nil {
		m.messages = append(m.messages, message)
	}

	return m.failure
}

// SetFailure makes every Send fail with failure. Nil restores delivery.
func (m *Mailbox) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	m.failure = failure
}

// ListMessages returns the messages sent to email, oldest first.
func (m *Mailbox) ListMessages(email string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	var messages []mail.Message

	for _, message := range m.messages {
		if message.To == email {
			messages = append(messages, message)
		}
	}

	return messages
}

// ExtractCode returns the sign-in code in the body of a message.
func ExtractCode(body string) string {
	return regexp.MustCompile(`\b\d{6}\b`).FindString(body)
}
