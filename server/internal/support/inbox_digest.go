package support

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/model"
)

// SendInboxDigests emails each consultant the count of open threads, if there are any, at most once a UTC day.
// It is safe to repeat and to run concurrently.
func (s *Service) SendInboxDigests(ctx context.Context) error {
	var openCount int64

	err := queryLiveThreads(s.DB.WithContext(ctx)).Where("status = ?", model.ThreadStatusOpen).Count(&openCount).Error
	if err != nil {
		return fmt.Errorf("count open threads: %w", err)
	}

	if openCount == 0 {
		return nil
	}

	var consultants []model.User

	if err := s.queryDueConsultants(ctx).Find(&consultants).Error; err != nil {
		return fmt.Errorf("list consultants with a due digest: %w", err)
	}

	var failures []error

	for _, consultant := range consultants {
		if err := s.sendInboxDigest(ctx, consultant, openCount); err != nil {
			failures = append(failures, fmt.Errorf("send digest to user %s: %w", consultant.ID, err))
		}
	}

	return errors.Join(failures...)
}

func (s *Service) queryDueConsultants(ctx context.Context) *gorm.DB {
	startOfDay := s.Now().Truncate(24 * time.Hour)

	return s.DB.WithContext(ctx).Model(&model.User{}).
		Where("role = ? AND NOT is_deleted", model.RoleConsultant).
		Where("digest_sent_at IS NULL OR digest_sent_at < ?", startOfDay)
}

func (s *Service) sendInboxDigest(ctx context.Context, consultant model.User, openCount int64) error {
	// Of several workers, only one finds the consultant still due.
	claim := s.queryDueConsultants(ctx).Where("id = ?", consultant.ID).Update("digest_sent_at", s.Now())
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	if err := s.Mailer.Send(ctx, buildInboxDigest(consultant, openCount)); err != nil {
		// Without the claim, the next run tries again.
		release := s.DB.WithContext(context.WithoutCancel(ctx)).Model(&consultant).Update("digest_sent_at", nil)

		return errors.Join(err, release.Error)
	}

	return nil
}
