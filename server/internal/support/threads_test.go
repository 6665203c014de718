package support_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/support"
)

func TestThreadListOmitsThreadOfOtherUser(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	otherUser := c.server.CreateUser(model.RoleHR)

	assert.Empty(t, listThreads(otherUser))
}

func TestOtherUserCannotReadMessages(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	otherUser := c.server.CreateUser(model.RoleHR)

	otherUser.Get("/threads/"+c.threadID+"/messages").RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestOtherUserCannotPostMessage(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	otherUser := c.server.CreateUser(model.RoleHR)

	otherUser.PostMessage(c.threadID, servertest.BuildMessage("Hi")).RequireError(http.StatusNotFound, apperror.NotFound)

	assert.Len(t, c.listMessages(), 1)
}

func TestInboxDoesNotRevealEmail(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	inbox := string(c.consultant.Get("/threads").Body)

	assert.Contains(t, inbox, c.threadID)
	assert.NotContains(t, inbox, c.user.Email)
}

func TestFollowUpKeepsInboxPosition(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.server.Clock.Advance(time.Minute)
	laterThreadID := c.user.CreateThread()
	c.server.Clock.Advance(time.Minute)

	c.user.AddMessage(c.threadID, "Is anyone there?")

	assert.Equal(t, []string{c.threadID, laterThreadID}, listThreadIDs(c.consultant))
}

func TestMessageAfterReplyGoesToEndOfInbox(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.consultant.AddMessage(c.threadID, "They do.")
	c.server.Clock.Advance(time.Minute)
	laterThreadID := c.user.CreateThread()
	c.server.Clock.Advance(time.Minute)

	c.user.AddMessage(c.threadID, "One more question")

	assert.Equal(t, []string{laterThreadID, c.threadID}, listThreadIDs(c.consultant))
}

func TestInboxListsEveryOpenThread(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	insertNewerThreads(t, c, model.ThreadStatusOpen, support.MaxThreadsPerStatus)

	threadIDs := listThreadIDs(c.consultant)

	assert.Len(t, threadIDs, support.MaxThreadsPerStatus+1)
	assert.Equal(t, c.threadID, threadIDs[0])
}

func TestInboxListsOnlyNewestResolvedThreads(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.resolveThread(nil).RequireNoContent()
	insertNewerThreads(t, c, model.ThreadStatusResolved, support.MaxThreadsPerStatus)

	threadIDs := listThreadIDs(c.consultant)

	assert.Len(t, threadIDs, support.MaxThreadsPerStatus)
	assert.NotContains(t, threadIDs, c.threadID)
}

func TestResolveAcceptsNewestMessageID(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	replyID := c.consultant.AddMessage(c.threadID, "They do.")

	c.resolveThread(api.ResolveRequest{LastMessageID: &replyID}).RequireNoContent()

	assert.EqualValues(t, "resolved", c.getThread(t).Status)
}

func TestResolveRejectsOlderMessageID(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	replyID := c.consultant.AddMessage(c.threadID, "They do.")
	c.user.AddMessage(c.threadID, "One more question")

	response := c.resolveThread(api.ResolveRequest{LastMessageID: &replyID})

	response.RequireError(http.StatusConflict, apperror.NewerMessageExists)
	assert.EqualValues(t, "open", c.getThread(t).Status)
}

func TestRepeatedResolveChangesNothing(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.resolveThread(nil).RequireNoContent()
	expected := c.getThread(t)

	c.resolveThread(nil).RequireNoContent()

	assert.Equal(t, expected, c.getThread(t))
}

func TestUserCannotResolve(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	c.user.Post("/threads/"+c.threadID+"/resolve", nil).RequireError(http.StatusForbidden, apperror.Forbidden)
}

func TestAccountDeletionHidesThreadsAtOnce(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	require.NoError(t, c.server.App.Accounts.DeleteAccount(t.Context(), c.user.ID))

	assert.Empty(t, listThreads(c.consultant))
	c.consultant.Get("/threads/"+c.threadID+"/messages").RequireError(http.StatusNotFound, apperror.NotFound)
	c.consultant.PostMessage(c.threadID, servertest.BuildMessage("Hi")).RequireStatus(http.StatusNotFound)
	c.resolveThread(nil).RequireError(http.StatusNotFound, apperror.NotFound)
}

func insertNewerThreads(t *testing.T, c conversation, status model.ThreadStatus, threadCount int) {
	t.Helper()

	sentAt := c.server.Clock.Now().Add(time.Hour)
	threads := make([]model.Thread, threadCount)
	messages := make([]model.Message, threadCount)

	for index := range threadCount {
		message := model.Message{
			ThreadID: uuid.NewString(), ID: uuid.NewString(), AuthorRole: model.AuthorRoleUser, Body: "Hi", SentAt: sentAt,
		}
		messages[index] = message
		threads[index] = model.Thread{
			ID:            message.ThreadID,
			UserID:        c.user.ID,
			Topic:         model.TopicOther,
			Status:        status,
			LastMessageID: message.ID,
			WaitingSince:  &sentAt,
			UpdatedAt:     sentAt,
		}
	}

	require.NoError(t, c.server.DB.Create(threads).Error)
	require.NoError(t, c.server.DB.Create(messages).Error)
}
