package support

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/model"
)

const (
	replyNoticeInterval = time.Hour
	// replyNoticeMaxAge ends the retries for a mailbox that rejects every message.
	replyNoticeMaxAge = 3 * 24 * time.Hour
)

// SendReplyNotices emails each user whose thread has a reply that they have not been told about,
// at most once a thread in replyNoticeInterval. It is safe to repeat and to run concurrently.
func (s *Service) SendReplyNotices(ctx context.Context) error {
	var threads []model.Thread

	if err := s.queryDueThreads(ctx).Order("updated_at").Find(&threads).Error; err != nil {
		return fmt.Errorf("list threads with a due reply notice: %w", err)
	}

	var failures []error

	for _, thread := range threads {
		if err := s.sendReplyNotice(ctx, thread); err != nil {
			failures = append(failures, fmt.Errorf("send reply notice of thread %s: %w", thread.ID, err))
		}
	}

	return errors.Join(failures...)
}

func (s *Service) queryDueThreads(ctx context.Context) *gorm.DB {
	now := s.Now()

	return queryLiveThreads(s.DB.WithContext(ctx)).
		Where("is_reply_notice_due AND updated_at > ?", now.Add(-replyNoticeMaxAge)).
		Where("reply_notified_at IS NULL OR reply_notified_at <= ?", now.Add(-replyNoticeInterval))
}

// sendReplyNotice leaves the notice due after a failure, so it is tried again after replyNoticeInterval.
func (s *Service) sendReplyNotice(ctx context.Context, thread model.Thread) error {
	db := s.DB.WithContext(ctx)

	// Of several workers, only one finds the thread still due.
	claim := s.queryDueThreads(ctx).Where("id = ?", thread.ID).Update("reply_notified_at", s.Now())
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	var user model.User

	if err := db.Where("id = ?", thread.UserID).Take(&user).Error; err != nil {
		return err
	}

	if err := s.Mailer.Send(ctx, buildReplyNotice(user)); err != nil {
		return err
	}

	// A reply that arrived meanwhile stays due.
	return db.Model(&thread).Where("last_message_id = ?", thread.LastMessageID).Update("is_reply_notice_due", false).Error
}
