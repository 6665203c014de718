package support_test

import (
	"net/http"
	"strconv"
	"strings"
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

func TestFirstMessageCreatesOpenThread(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	thread := c.getThread(t)

	assert.Equal(t, c.threadID, thread.ID)
	assert.EqualValues(t, "open", thread.Status)
	assert.EqualValues(t, "requirements", thread.Topic)
	assert.Equal(t, "Do my points still count?", thread.Subject)
	assert.Equal(t, []api.Message{thread.LastMessage}, c.listMessages())
	assert.Equal(t, &thread.LastMessage.SentAt, thread.WaitingSince)
}

func TestFirstMessageRequiresTopic(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	response := c.user.PostMessage(uuid.NewString(), api.NewMessage{ID: uuid.NewString(), Body: "Hello"})

	response.RequireInvalidField("topic")
}

func TestSubjectIsOneLineOfAtMost200CodePoints(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleHR)

	user.AddMessage(uuid.NewString(), "Добрый день!\n\n"+strings.Repeat("я", 300))

	assert.Equal(t, "Добрый день! "+strings.Repeat("я", 186)+"…", listThreads(user)[0].Subject)
}

func TestReplySetsAnswered(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	c.consultant.AddMessage(c.threadID, "They do.")

	thread := c.getThread(t)
	assert.EqualValues(t, "answered", thread.Status)
	assert.EqualValues(t, "consultant", thread.LastMessage.AuthorRole)
	assert.Nil(t, thread.WaitingSince)
}

func TestUserMessageReopensResolvedThread(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.resolveThread(nil).RequireNoContent()
	c.server.Clock.Advance(time.Hour)

	c.user.AddMessage(c.threadID, "One more question")

	thread := c.getThread(t)
	assert.EqualValues(t, "open", thread.Status)
	assert.Equal(t, &thread.LastMessage.SentAt, thread.WaitingSince)
}

func TestResentMessageChangesNothing(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	message := servertest.BuildMessage("A follow-up")
	c.user.PostMessage(c.threadID, message).RequireNoContent()
	c.consultant.AddMessage(c.threadID, "They do.")

	c.user.PostMessage(c.threadID, message).RequireNoContent()

	assert.Len(t, c.listMessages(), 3)
	assert.EqualValues(t, "answered", c.getThread(t).Status)
}

func TestConcurrentCopiesOfFirstMessageAreStoredOnce(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.threadID = uuid.NewString()
	message := servertest.BuildMessage("Hello")

	statuses := servertest.SendConcurrently(8, func(int) servertest.Response {
		return c.user.PostMessage(c.threadID, message)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, statuses)
	assert.Len(t, c.listMessages(), 1)
}

func TestConcurrentAuthorsLeaveNewestMessageAsLast(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	authors := []servertest.User{c.user, c.consultant}

	statuses := servertest.SendConcurrently(12, func(index int) servertest.Response {
		return authors[index%2].WithIdempotencyKey(uuid.NewString()).PostMessage(c.threadID, servertest.BuildMessage("Hi"))
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 12}, statuses)
	assert.Equal(t, c.listMessages()[12], c.getThread(t).LastMessage)
}

func TestMessagesKeepTheirOrderWhenClockMovesBack(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	c.server.Clock.Advance(-time.Minute)

	replyID := c.consultant.AddMessage(c.threadID, "They do.")

	assert.Equal(t, replyID, c.listMessages()[1].ID)
}

func TestMessageLengthIsCountedInCodePoints(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	c.user.PostMessage(c.threadID, servertest.BuildMessage(strings.Repeat("😀", 2000))).RequireNoContent()
	c.user.PostMessage(c.threadID, servertest.BuildMessage(strings.Repeat("a", 2001))).RequireInvalidField("body")
}

func TestBlankMessageCreatesNoThread(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateUser(model.RoleSpecialist)

	user.PostMessage(uuid.NewString(), servertest.BuildMessage(" \n\t")).RequireInvalidField("body")

	assert.Empty(t, listThreads(user))
}

func TestConsultantCannotStartThread(t *testing.T) {
	t.Parallel()

	c := startConversation(t)

	response := c.consultant.PostMessage(uuid.NewString(), servertest.BuildMessage("Hello"))

	response.RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestMessageListKeepsNewestMessages(t *testing.T) {
	t.Parallel()

	c := startConversation(t)
	messages := make([]model.Message, support.MaxListedMessages)

	for index := range messages {
		messages[index] = model.Message{
			ThreadID:   c.threadID,
			ID:         uuid.NewString(),
			AuthorRole: model.AuthorRoleUser,
			Body:       strconv.Itoa(index),
			SentAt:     c.server.Clock.Now().Add(time.Duration(index+1) * time.Second),
		}
	}

	require.NoError(t, c.server.DB.Create(messages).Error)

	actual := c.listMessages()

	require.Len(t, actual, support.MaxListedMessages)
	assert.Equal(t, "0", actual[0].Body)
}
