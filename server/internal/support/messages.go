package support

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/events"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
)

const (
	// MaxListedMessages bounds the list of a thread's messages, which keeps the newest ones.
	MaxListedMessages = 1000

	maxSubjectLength = 200
)

// NewMessage is a message to post. Topic is needed only to create the thread.
type NewMessage struct {
	ThreadID string
	ID       string
	Body     string
	Topic    model.Topic
}

// ListMessages returns a thread's messages, oldest first.
func (s *Service) ListMessages(ctx context.Context, caller Caller, threadID string) ([]model.Message, error) {
	db := s.DB.WithContext(ctx)

	if _, err := findThread(db, caller, threadID); err != nil {
		return nil, err
	}

	var messages []model.Message

	err := db.Where("thread_id = ?", threadID).Order("sent_at DESC").Limit(MaxListedMessages).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("list messages of thread %s: %w", threadID, err)
	}

	slices.Reverse(messages)

	return messages, nil
}

// PostMessage adds a message to a thread. A user's message creates the thread if it is absent.
// A message whose id the thread already holds changes nothing.
func (s *Service) PostMessage(ctx context.Context, request idempotency.Request, message NewMessage) error {
	var threadEvents []events.Event

	err := idempotency.RunTransaction(ctx, s.DB, request, func(tx *gorm.DB) error {
		// The lock keeps a message from being added while its author's account is being deleted.
		return changefeed.WithAccountLock(tx, request.UserID, func(role model.Role, _ *changefeed.Clock) (err error) {
			threadEvents, err = s.addMessage(tx, Caller{UserID: request.UserID, Role: role}, message)

			return err
		})
	})
	if err != nil {
		return err
	}

	s.publishEvents(ctx, threadEvents)

	return nil
}

// addMessage returns the events to publish after the commit.
func (s *Service) addMessage(tx *gorm.DB, author Caller, input NewMessage) ([]events.Event, error) {
	if strings.TrimSpace(input.Body) == "" {
		return nil, apperror.NewInvalidField("body", "must not be blank")
	}

	thread, err := lockOrCreateThread(tx, author, input)
	if err != nil {
		return nil, err
	}

	message := model.Message{
		ThreadID:   thread.ID,
		ID:         input.ID,
		AuthorRole: model.AuthorRoleUser,
		Body:       input.Body,
		SentAt:     s.allocateUpdateTime(thread),
	}
	if author.isConsultant() {
		message.AuthorRole = model.AuthorRoleConsultant
	}

	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
	if insert.Error != nil {
		return nil, fmt.Errorf("insert message %s: %w", message.ID, insert.Error)
	}

	if insert.RowsAffected == 0 {
		return nil, nil
	}

	updatedThread := applyMessage(thread, message)
	threadEvents := []events.Event{newThreadEvent(events.MessageAdded, thread)}

	if updatedThread.Status != thread.Status {
		threadEvents = append(threadEvents, newThreadEvent(events.ThreadStatusChanged, thread))
	}

	return threadEvents, updateThread(tx, updatedThread)
}

func lockOrCreateThread(tx *gorm.DB, author Caller, message NewMessage) (model.Thread, error) {
	thread, err := lockThread(tx, author, message.ThreadID)
	if author.isConsultant() || apperror.GetCode(err) != apperror.NotFound {
		return thread, err
	}

	if message.Topic == "" {
		return model.Thread{}, apperror.NewInvalidField("topic", "is required to start a thread")
	}

	// If another user's thread has this id, nothing is inserted and the second lookup fails with NotFound.
	err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Thread{
		ID:            message.ThreadID,
		UserID:        author.UserID,
		Topic:         message.Topic,
		Status:        model.ThreadStatusOpen,
		Subject:       buildSubject(message.Body),
		LastMessageID: message.ID,
	}).Error
	if err != nil {
		return model.Thread{}, fmt.Errorf("insert thread %s: %w", message.ThreadID, err)
	}

	return lockThread(tx, author, message.ThreadID)
}

// applyMessage returns thread as it is once message is its newest.
func applyMessage(thread model.Thread, message model.Message) model.Thread {
	isReply := message.AuthorRole == model.AuthorRoleConsultant

	thread.LastMessageID = message.ID
	thread.UpdatedAt = message.SentAt
	thread.IsReplyNoticeDue = isReply

	if isReply {
		thread.Status = model.ThreadStatusAnswered
		thread.WaitingSince = nil

		return thread
	}

	thread.Status = model.ThreadStatusOpen

	// A follow-up keeps the thread's position in the inbox.
	if thread.WaitingSince == nil {
		thread.WaitingSince = &message.SentAt
	}

	return thread
}

// buildSubject puts body on one line of at most maxSubjectLength code points.
func buildSubject(body string) string {
	codePoints := []rune(strings.Join(strings.Fields(body), " "))
	if len(codePoints) <= maxSubjectLength {
		return string(codePoints)
	}

	return string(codePoints[:maxSubjectLength-1]) + "…"
}
