package support_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listDigestSubjects runs the task once, and returns the subject of every email that the consultant has received.
func listDigestSubjects(t *testing.T, c conversation) []string {
	t.Helper()
	require.NoError(t, c.server.App.Support.SendInboxDigests(t.Context()))

	var subjects []string
	for _, message := range c.server.Mailbox.ListMessages(c.consultant.Email) {
		subjects = append(subjects, message.Subject)
	}

	return subjects
}

func TestDigestSendsOpenCountOnlyToConsultants(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.user.CreateThread()
	c.consultant.AddMessage(c.user.CreateThread(), "They do.")

	assert.Equal(t, []string{"Open questions in Pentad: 2"}, listDigestSubjects(t, c))
	assert.Empty(t, c.server.Mailbox.ListMessages(c.user.Email))
}

func TestDigestIsInConsultantLanguage(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	setRussian(t, c.server, c.consultant)

	assert.Equal(t, []string{"Открытых вопросов в Pentad: 1"}, listDigestSubjects(t, c))
}

func TestNoDigestIsSentWithoutOpenThreads(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")

	assert.Empty(t, listDigestSubjects(t, c))
}

func TestDigestIsSentOnceADay(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.server.Clock.Set(c.server.Clock.Now().Truncate(24 * time.Hour).Add(6 * time.Hour))
	require.Len(t, listDigestSubjects(t, c), 1)

	c.server.Clock.Advance(9 * time.Hour)
	assert.Len(t, listDigestSubjects(t, c), 1)

	c.server.Clock.Advance(15 * time.Hour)
	assert.Len(t, listDigestSubjects(t, c), 2)
}

func TestConcurrentWorkersSendOneDigest(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	runConcurrently(t, func() error { return c.server.App.Support.SendInboxDigests(t.Context()) })

	assert.Len(t, c.server.Mailbox.ListMessages(c.consultant.Email), 1)
}

func TestFailedDigestIsSentByNextRun(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.server.Mailbox.SetFailure(errors.New("SMTP outage"))
	require.Error(t, c.server.App.Support.SendInboxDigests(t.Context()))

	c.server.Mailbox.SetFailure(nil)

	assert.Len(t, listDigestSubjects(t, c), 1)
}
