package app

import (
	"slices"
	"testing"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/config"
	"pentad/server/internal/jobs"
)

// listRunTimes returns the UTC times at which a task runs in one day, by the parser that asynq uses.
func listRunTimes(t *testing.T, taskType string) []string {
	t.Helper()

	tasks := (&App{settings: config.App{MaintenanceInterval: time.Hour}}).listTasks()
	index := slices.IndexFunc(tasks, func(task jobs.Task) bool { return task.Type == taskType })
	require.NotEqual(t, -1, index, "the worker has no task %s", taskType)

	schedule, err := cron.ParseStandard(tasks[index].Schedule)
	require.NoError(t, err)

	var runTimes []string

	start := time.Date(2031, time.April, 6, 0, 0, 0, 0, time.UTC)
	for runTime := schedule.Next(start); runTime.Sub(start) <= 24*time.Hour; runTime = schedule.Next(runTime) {
		runTimes = append(runTimes, runTime.Format("15:04"))
	}

	return runTimes
}

func TestInboxDigestRunsHourlyDuringMoscowWorkingHours(t *testing.T) {
	t.Parallel()

	expected := []string{"06:00", "07:00", "08:00", "09:00", "10:00", "11:00", "12:00", "13:00", "14:00", "15:00"}

	assert.Equal(t, expected, listRunTimes(t, "support:inbox-digests"))
}

func TestReplyNoticesRunEveryMinute(t *testing.T) {
	t.Parallel()

	assert.Len(t, listRunTimes(t, "support:reply-notices"), 24*60)
}

func TestMaintenanceTasksRunAtMaintenanceInterval(t *testing.T) {
	t.Parallel()

	for _, taskType := range []string{"account:erase", "account:prune", "files:prune"} {
		assert.Len(t, listRunTimes(t, taskType), 24, taskType)
	}
}
