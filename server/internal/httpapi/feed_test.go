package httpapi_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

func TestFeedPagesThroughRowsOfOneWrite(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleHR)
	user.PutItems("/people", servertest.BuildItems(4, servertest.BuildPerson)...).RequireNoContent()

	first := servertest.Decode[api.PersonPage](user.Get("/people?limit=2"))
	second := servertest.Decode[api.PersonPage](user.Get("/people?limit=2&updatedSince=" + first.NextUpdatedSince))

	assert.True(t, first.HasMore)
	assert.False(t, second.HasMore)
	assert.Equal(t, listPeople(user), append(first.Items, second.Items...))
}

func TestEmptyPageKeepsCursor(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	cursor := servertest.ReadPage[api.Person](user.Client, "/people", "").NextUpdatedSince

	page := servertest.ReadPage[api.Person](user.Client, "/people", cursor)

	assert.Empty(t, page.Items)
	assert.Equal(t, cursor, page.NextUpdatedSince)
}

func TestCursorOfEmptyFeedFindsFirstRecord(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleSpecialist)
	cursor := servertest.ReadPage[api.Person](user.Client, "/people", "").NextUpdatedSince

	user.CreatePerson()

	assert.Len(t, servertest.ReadPage[api.Person](user.Client, "/people", cursor).Items, 1)
}

func TestFeedMissesNoRowAfterClockMovesBack(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	user := server.CreateUser(model.RoleHR)
	tomorrow := time.Now().Add(24 * time.Hour)
	require.NoError(t, server.DB.Model(&model.User{ID: user.ID}).Update("last_change_at", tomorrow).Error)
	user.CreatePerson()
	firstPage := servertest.ReadPage[api.Person](user.Client, "/people", "")

	user.CreatePerson()

	assert.True(t, firstPage.Items[0].UpdatedAt.After(tomorrow))
	assert.Len(t, servertest.ReadPage[api.Person](user.Client, "/people", firstPage.NextUpdatedSince).Items, 1)
}

func TestReaderMissesNoRowOfConcurrentWriters(t *testing.T) {
	t.Parallel()

	const writeCount = 60

	user := servertest.Start(t).CreateSpecialist()

	var isWritingDone atomic.Bool

	go func() {
		servertest.SendConcurrently(writeCount, func(int) servertest.Response {
			return user.PutItems("/credits", servertest.BuildCreditEntry(user.PersonID))
		})
		isWritingDone.Store(true)
	}()

	cursor, receivedCount := "", 0

	for isLastRead := false; !isLastRead; {
		isLastRead = isWritingDone.Load()
		page := servertest.ReadPage[api.CreditEntry](user.Client, "/credits", cursor)
		cursor = page.NextUpdatedSince
		receivedCount += len(page.Items)
	}

	assert.Equal(t, writeCount, receivedCount)
}

func TestFeedRejectsInvalidLimit(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	for _, limit := range []string{"0", "1001", "ten", "99999999999999999999"} {
		user.Get("/credits?limit=" + limit).RequireInvalidField("limit")
	}
}

func TestFeedRejectsInvalidCursor(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	for _, cursor := range []string{"yesterday", "2027-02-30T00:00:00Z", "%00"} {
		user.Get("/credits?updatedSince=" + cursor).RequireInvalidField("updatedSince")
	}
}

func TestFeedAcceptsExtremeCursors(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	for _, cursor := range []string{"0000-01-01T00:00:00%2B23:59", "9999-12-31T23:59:59.999999999-23:59"} {
		user.Get("/credits?updatedSince=" + cursor).RequireStatus(http.StatusOK)
	}
}
