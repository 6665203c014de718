package support_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

// countReplyNotices runs the task once, and returns how many emails the user has received in all.
func countReplyNotices(t *testing.T, c conversation) int {
	t.Helper()
	require.NoError(t, c.server.App.Support.SendReplyNotices(t.Context()))

	return len(c.server.Mailbox.ListMessages(c.user.Email))
}

func runConcurrently(t *testing.T, runTask func() error) {
	t.Helper()

	var group sync.WaitGroup

	for range 8 {
		group.Go(func() { assert.NoError(t, runTask()) })
	}

	group.Wait()
}

func setRussian(t *testing.T, server *servertest.Server, user servertest.User) {
	t.Helper()
	require.NoError(t, server.DB.Model(&model.User{ID: user.ID}).Update("language", model.LanguageRussian).Error)
}

func TestWorkerEmailsUserWithoutMessageText(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.server.StartWorker()

	c.consultant.AddMessage(c.threadID, "A confidential reply")

	servertest.WaitUntil(t, "the notice is sent", func() bool {
		return len(c.server.Mailbox.ListMessages(c.user.Email)) > 0
	})

	notice := c.server.Mailbox.ListMessages(c.user.Email)[0]
	assert.Equal(t, "A reply is waiting in Pentad", notice.Subject)
	assert.NotRegexp(t, "confidential|points", notice.Body)
}

func TestReplyNoticeIsInUserLanguage(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	setRussian(t, c.server, c.user)
	c.consultant.AddMessage(c.threadID, "They do.")

	require.Equal(t, 1, countReplyNotices(t, c))

	assert.Equal(t, "В Pentad вас ждёт ответ", c.server.Mailbox.ListMessages(c.user.Email)[0].Subject)
}

func TestReplyIsNotifiedOnce(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")
	require.Equal(t, 1, countReplyNotices(t, c))

	c.server.Clock.Advance(2 * time.Hour)

	assert.Equal(t, 1, countReplyNotices(t, c))
}

func TestSecondReplyNoticeWaitsForAnHour(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")
	require.Equal(t, 1, countReplyNotices(t, c))
	c.consultant.AddMessage(c.threadID, "One more thing.")

	c.server.Clock.Advance(59 * time.Minute)
	assert.Equal(t, 1, countReplyNotices(t, c))

	c.server.Clock.Advance(2 * time.Minute)
	assert.Equal(t, 2, countReplyNotices(t, c))
}

func TestReplyInResolvedThreadIsNotified(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")

	c.resolveThread(nil).RequireNoContent()

	assert.Equal(t, 1, countReplyNotices(t, c))
}

func TestReplyThatUserAnsweredIsNotNotified(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")

	c.user.AddMessage(c.threadID, "Thank you")

	assert.Zero(t, countReplyNotices(t, c))
}

func TestDeletedUserGetsNoReplyNotice(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")
	require.NoError(t, c.server.App.Accounts.DeleteAccount(t.Context(), c.user.ID))
	c.server.Mailbox.SetFailure(errors.New("no email is expected"))

	assert.NoError(t, c.server.App.Support.SendReplyNotices(t.Context()))
}

func TestConcurrentWorkersSendOneReplyNotice(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")

	runConcurrently(t, func() error { return c.server.App.Support.SendReplyNotices(t.Context()) })

	assert.Len(t, c.server.Mailbox.ListMessages(c.user.Email), 1)
}

func TestFailedReplyNoticeIsSentLater(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")
	c.server.Mailbox.SetFailure(errors.New("SMTP outage"))
	require.Error(t, c.server.App.Support.SendReplyNotices(t.Context()))

	c.server.Mailbox.SetFailure(nil)
	c.server.Clock.Advance(61 * time.Minute)

	assert.Equal(t, 1, countReplyNotices(t, c))
}
