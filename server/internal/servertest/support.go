package servertest

import (
	"github.com/google/uuid"

	"pentad/server/api"
)

// BuildArticle returns a valid published article.
func BuildArticle() api.Article {
	return api.Article{ID: uuid.NewString(), Topic: "procedure", Title: "Filing a portfolio", Body: "File **early**."}
}

// BuildMessage returns a message that can also start a thread.
func BuildMessage(body string) api.NewMessage {
	return api.NewMessage{ID: uuid.NewString(), Body: body, Topic: new(api.ThreadTopic("requirements"))}
}

// PostMessage sends a message to a thread.
func (c Client) PostMessage(threadID string, message api.NewMessage) Response {
	c.t.Helper()

	return c.Post("/threads/"+threadID+"/messages", message)
}

// AddMessage adds a message to a thread, and returns the message's id.
func (c Client) AddMessage(threadID, body string) string {
	c.t.Helper()

	message := BuildMessage(body)
	c.PostMessage(threadID, message).RequireNoContent()

	return message.ID
}

// CreateThread asks a question, and returns the thread's id.
func (c Client) CreateThread() string {
	c.t.Helper()

	threadID := uuid.NewString()
	c.AddMessage(threadID, "Do my points still count?")

	return threadID
}
