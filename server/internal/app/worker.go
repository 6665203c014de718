package app

import (
	"context"
	"time"

	"pentad/server/internal/jobs"
)

const (
	maxReplyNoticeDelay = time.Minute

	// inboxDigestSchedule is every hour from 09:00 to 18:00 in Moscow. The first run of a day that finds
	// open threads sends the digest, so a worker or SMTP outage in the morning does not lose it.
	inboxDigestSchedule = "0 6-15 * * *"
)

// RunWorker runs the background tasks until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	return a.queue.RunWorker(ctx, a.listTasks())
}

func (a *App) listTasks() []jobs.Task {
	maintenanceSchedule := "@every " + a.settings.MaintenanceInterval.String()
	replyNoticeSchedule := "@every " + min(a.settings.MaintenanceInterval, maxReplyNoticeDelay).String()

	return []jobs.Task{
		{Type: "support:reply-notices", Schedule: replyNoticeSchedule, Run: a.Support.SendReplyNotices},
		{Type: "support:inbox-digests", Schedule: inboxDigestSchedule, Run: a.Support.SendInboxDigests},
		{Type: "account:erase", Schedule: maintenanceSchedule, Run: a.Accounts.EraseDeletedAccounts},
		{Type: "account:prune", Schedule: maintenanceSchedule, Run: a.Accounts.PruneExpired},
		{Type: "files:prune", Schedule: maintenanceSchedule, Run: a.Files.Prune},
	}
}
