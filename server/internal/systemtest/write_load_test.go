package systemtest

import (
	"maps"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

const (
	writerCount   = 4
	writeInterval = 10 * time.Millisecond
)

// writeLoad saves entries from several goroutines. As the app does, each repeats a write until it is acknowledged.
type writeLoad struct {
	t         *testing.T
	user      servertest.User
	writers   sync.WaitGroup
	isStopped atomic.Bool

	mutex           sync.Mutex
	acknowledgedIDs []string
	statusCounts    map[int]int
}

func startWriteLoad(t *testing.T, user servertest.User) *writeLoad {
	load := &writeLoad{t: t, user: user, statusCounts: map[int]int{}}
	t.Cleanup(load.stop)

	for range writerCount {
		load.writers.Go(load.writeEntries)
	}

	return load
}

func (l *writeLoad) writeEntries() {
	upsert, key := buildCreditUpsert(l.user.PersonID), uuid.NewString()

	for !l.isStopped.Load() {
		response, _ := l.user.WithIdempotencyKey(key).TrySend(http.MethodPut, "/credits", upsert)
		l.recordResponse(upsert.Items[0].ID, response.Status)

		if response.Status == http.StatusNoContent {
			upsert, key = buildCreditUpsert(l.user.PersonID), uuid.NewString()
		}

		time.Sleep(writeInterval)
	}
}

func (l *writeLoad) recordResponse(entryID string, status int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	l.statusCounts[status]++

	if status == http.StatusNoContent {
		l.acknowledgedIDs = append(l.acknowledgedIDs, entryID)
	}
}

func (l *writeLoad) countResponses(status int) int {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	return l.statusCounts[status]
}

// waitForResponses returns after several more responses with status for each writer.
func (l *writeLoad) waitForResponses(status int) {
	expectedCount := l.countResponses(status) + 3*writerCount

	servertest.WaitUntil(l.t, "writes get "+http.StatusText(status), func() bool {
		return l.countResponses(status) >= expectedCount
	})
}

func (l *writeLoad) stop() {
	l.isStopped.Store(true)
	l.writers.Wait()
}

// listStatuses returns the distinct statuses of a stopped load.
func (l *writeLoad) listStatuses() []int {
	return slices.Sorted(maps.Keys(l.statusCounts))
}

func listEntryIDs(client servertest.Client) []string {
	var ids []string
	for _, entry := range servertest.ListItems[api.CreditEntry](client, "/credits") {
		ids = append(ids, entry.ID)
	}

	return ids
}
