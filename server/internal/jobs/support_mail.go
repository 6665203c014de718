package jobs

import (
	"time"

	"pentad/server/internal/support"
)

const (
	maxReplyNoticeDelay = time.Minute

	// inboxDigestSchedule is every hour from 09:00 to 18:00 in Moscow. The first run of a day that finds
	// open threads sends the digest, so a worker or SMTP outage in the morning does not lose it.
	inboxDigestSchedule = "0 6-15 * * *"
)

// NewReplyNoticeTask returns the task that emails users about replies. It finds them in PostgreSQL,
// so posting a reply does not wait for Redis, and a Redis outage loses no notice.
func NewReplyNoticeTask(service *support.Service, maintenanceInterval time.Duration) Task {
	schedule := "@every " + min(maintenanceInterval, maxReplyNoticeDelay).String()

	return NewPeriodicTask("support:reply-notices", schedule, service.SendReplyNotices)
}

// NewInboxDigestTask returns the task that emails consultants the daily count of open threads.
func NewInboxDigestTask(service *support.Service) Task {
	return NewPeriodicTask("support:inbox-digests", inboxDigestSchedule, service.SendInboxDigests)
}
