package support_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

// conversation is a server on which user has asked one question.
type conversation struct {
	server     *servertest.Server
	user       servertest.User
	consultant servertest.User
	threadID   string
}

func startConversation(t *testing.T) conversation {
	t.Helper()

	server := servertest.Start(t)
	user := server.CreateUser(model.RoleSpecialist)

	return conversation{
		server:     server,
		user:       user,
		consultant: server.CreateUser(model.RoleConsultant),
		threadID:   user.CreateThread(),
	}
}

func (c conversation) getThread(t *testing.T) api.Thread {
	t.Helper()

	threads := listThreads(c.user)
	require.Len(t, threads, 1)

	return threads[0]
}

func (c conversation) listMessages() []api.Message {
	return servertest.Decode[api.MessageList](c.user.Get("/threads/" + c.threadID + "/messages")).Items
}

func (c conversation) resolveThread(body any) servertest.Response {
	return c.consultant.Post("/threads/"+c.threadID+"/resolve", body)
}

func listThreads(user servertest.User) []api.Thread {
	return servertest.Decode[api.ThreadList](user.Get("/threads")).Items
}

func listThreadIDs(user servertest.User) []string {
	var ids []string
	for _, thread := range listThreads(user) {
		ids = append(ids, thread.ID)
	}

	return ids
}
