package support

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/events"
	"pentad/server/internal/model"
)

// MaxThreadsPerStatus bounds the answered threads of a list, and the resolved ones. Open threads have no bound.
const MaxThreadsPerStatus = 200

// ThreadSummary is a thread with its newest message.
type ThreadSummary struct {
	model.Thread
	LastMessage model.Message `gorm:"embedded;embeddedPrefix:message_"`
}

// ListThreads returns a user's own threads, or every user's for a consultant.
// Open threads come first, longest waiting first; the others follow, most recently updated first.
func (s *Service) ListThreads(ctx context.Context, caller Caller) ([]ThreadSummary, error) {
	db := s.DB.WithContext(ctx)
	rankedThreads := queryVisibleThreads(db, caller).
		Select("threads.*, ROW_NUMBER() OVER (PARTITION BY status ORDER BY updated_at DESC) AS recency_rank")

	var summaries []ThreadSummary

	err := db.Table("(?) AS threads", rankedThreads).
		Select(`threads.*, messages.id AS message_id, messages.thread_id AS message_thread_id,
			messages.author_role AS message_author_role, messages.body AS message_body,
			messages.sent_at AS message_sent_at`).
		Joins("JOIN messages ON messages.thread_id = threads.id AND messages.id = threads.last_message_id").
		Where("status = ? OR recency_rank <= ?", model.ThreadStatusOpen, MaxThreadsPerStatus).
		Order("waiting_since NULLS LAST, updated_at DESC, threads.id").
		Find(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list threads: %w", err)
	}

	return summaries, nil
}

// ResolveThread marks a thread resolved. Unless lastMessageID is empty, it must name the thread's newest message,
// so that a consultant does not resolve a question that they have not seen.
func (s *Service) ResolveThread(ctx context.Context, caller Caller, threadID, lastMessageID string) error {
	var threadEvents []events.Event

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := lockThread(tx, caller, threadID)
		if err != nil {
			return err
		}

		if lastMessageID != "" && lastMessageID != thread.LastMessageID {
			return apperror.New(apperror.NewerMessageExists, "message %s is not the thread's newest", lastMessageID)
		}

		if thread.Status == model.ThreadStatusResolved {
			return nil
		}

		thread.Status = model.ThreadStatusResolved
		thread.WaitingSince = nil
		thread.UpdatedAt = s.allocateUpdateTime(thread)
		threadEvents = append(threadEvents, newThreadEvent(events.ThreadStatusChanged, thread))

		return updateThread(tx, thread)
	})
	if err != nil {
		return err
	}

	s.publishEvents(ctx, threadEvents)

	return nil
}

// queryLiveThreads leaves out the threads of deleted users, whose rows remain until erasure.
func queryLiveThreads(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Thread{}).
		Where("EXISTS (SELECT 1 FROM users WHERE users.id = threads.user_id AND NOT users.is_deleted)")
}

func queryVisibleThreads(db *gorm.DB, caller Caller) *gorm.DB {
	if caller.isConsultant() {
		return queryLiveThreads(db)
	}

	return queryLiveThreads(db).Where("user_id = ?", caller.UserID)
}

// findThread fails with NotFound for an unknown id and for another user's thread alike.
func findThread(db *gorm.DB, caller Caller, threadID string) (model.Thread, error) {
	var thread model.Thread

	err := queryVisibleThreads(db, caller).Where("id = ?", threadID).Take(&thread).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Thread{}, apperror.New(apperror.NotFound, "thread %s does not exist", threadID)
	}

	if err != nil {
		return model.Thread{}, fmt.Errorf("find thread %s: %w", threadID, err)
	}

	return thread, nil
}

func lockThread(tx *gorm.DB, caller Caller, threadID string) (model.Thread, error) {
	return findThread(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), caller, threadID)
}

func updateThread(tx *gorm.DB, thread model.Thread) error {
	err := tx.Select("status", "last_message_id", "waiting_since", "is_reply_notice_due", "updated_at").
		Updates(&thread).Error
	if err != nil {
		return fmt.Errorf("update thread %s: %w", thread.ID, err)
	}

	return nil
}

// allocateUpdateTime returns a time after the thread's last change, even if another server's clock was ahead.
func (s *Service) allocateUpdateTime(thread model.Thread) time.Time {
	if now := s.Now().Truncate(time.Microsecond); now.After(thread.UpdatedAt) {
		return now
	}

	return thread.UpdatedAt.UTC().Add(time.Microsecond)
}
