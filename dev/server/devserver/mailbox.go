package devserver

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"

	"pentad/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type sentMessage struct {
	To      string    `json:"to"`
	Subject string    `json:"subject"`
	Body    string    `json:"body"`
	Code    string    `json:"code,omitempty"`
	SentAt  time.Time `json:"sentAt"`
}

// mailbox is a mail.Sender that prints each message's subject and code, and keeps the message in memory.
type mailbox struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []sentMessage
}

func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	sent := sentMessage{
		To:      message.To,
		Subject: message.Subject,
		Body:    message.Body,
		Code:    codePattern.FindString(message.Body),
		SentAt:  time.Now().UTC(),
	}

	m.mutex.Lock()
	defer m.mutex.Unlock()

	m.messages = append(m.messages, sent)
	fmt.Fprintf(m.output, "mail to %s: %s %s\n", sent.To, sent.Subject, sent.Code)

	return nil
}

// listMessages returns the messages to email, newest first. An empty email matches every message.
func (m *mailbox) listMessages(email string) []sentMessage {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	messages := []sentMessage{}

	for _, message := range slices.Backward(m.messages) {
		if email == "" || strings.EqualFold(message.To, email) {
			messages = append(messages, message)
		}
	}

	return messages
}
