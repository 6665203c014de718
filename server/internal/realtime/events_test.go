package realtime_test

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/events"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/testnet"
	"pentad/server/internal/testredis"
)

func TestReplyReachesOwnerAndConsultants(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user, consultant := server.CreateUser(model.RoleSpecialist), server.CreateUser(model.RoleConsultant)
	sockets := []client{connectSocket(t, server, user), connectSocket(t, server, consultant)}
	threadID := user.CreateThread()

	for _, socket := range sockets {
		require.Equal(t, formatEventFrame("message:new", threadID), socket.readFrame())
	}

	consultant.AddMessage(threadID, "They do.")

	for _, socket := range sockets {
		assert.Equal(t, formatEventFrame("message:new", threadID), socket.readFrame())
		assert.Equal(t, formatEventFrame("thread:status", threadID), socket.readFrame())
	}
}

func TestResolveSendsStatusEvent(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	socket := connectSocket(t, server, user)
	threadID := user.CreateThread()
	socket.readFrame()

	server.CreateUser(model.RoleConsultant).Post("/threads/"+threadID+"/resolve", nil).RequireNoContent()

	assert.Equal(t, formatEventFrame("thread:status", threadID), socket.readFrame())
}

func TestEventDoesNotReachOtherUser(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user, otherUser := server.CreateUser(model.RoleSpecialist), server.CreateUser(model.RoleHR)
	socket, otherSocket := connectSocket(t, server, user), connectSocket(t, server, otherUser)

	user.CreateThread()
	socket.readFrame()

	otherThreadID := otherUser.CreateThread()
	assert.Equal(t, formatEventFrame("message:new", otherThreadID), otherSocket.readFrame())
}

func TestEventReachesSocketOfAnotherInstance(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	socket := connectSocket(t, startServer(t, server.Variables), user)

	threadID := user.CreateThread()

	assert.Equal(t, formatEventFrame("message:new", threadID), socket.readFrame())
}

func TestClientThatStopsReadingIsDroppedWhileOthersGetEveryEvent(t *testing.T) {
	t.Parallel()

	// Together the events exceed the send buffer and the kernel's TCP buffers, so the server's write blocks.
	const eventCount, eventBytes = 200, 128 << 10

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	stalledSocket, readingSocket := connectSocket(t, server, user), connectSocket(t, server, user)
	bus := events.NewBus(testredis.Connect(t, server.Settings.RedisURL), server.Settings.RedisNamespace, slog.Default())
	event := events.Event{Name: events.MessageAdded, UserID: user.ID, ThreadID: strings.Repeat("a", eventBytes)}

	for range eventCount {
		bus.Publish(t.Context(), event)
		require.NotEqual(t, noFrame, readingSocket.readFrame())
	}

	stalledFrameCount := 0
	for stalledSocket.readFrame() != noFrame {
		stalledFrameCount++
	}

	assert.Less(t, stalledFrameCount, eventCount)
}

func startServerWithRedisProxy(t *testing.T) (*servertest.Server, *testnet.Proxy) {
	t.Helper()

	proxy, proxyURL := testnet.StartURLProxy(t, testredis.GetURL())

	return startServer(t, servertest.Variables{"REDIS_URL": proxyURL}), proxy
}

func TestRedisOutageClosesSockets(t *testing.T) {
	t.Parallel()

	server, proxy := startServerWithRedisProxy(t)
	socket := connectSocket(t, server, server.CreateUser(model.RoleSpecialist))

	proxy.StartOutage()

	assert.Equal(t, noFrame, socket.readFrame())
}

func TestMessageIsAcceptedDuringRedisOutage(t *testing.T) {
	t.Parallel()

	server, proxy := startServerWithRedisProxy(t)
	user := server.CreateUser(model.RoleSpecialist)

	proxy.StartOutage()

	user.PostMessage(uuid.NewString(), servertest.BuildMessage("Hello")).RequireNoContent()
}

func TestEventsResumeAfterRedisOutage(t *testing.T) {
	t.Parallel()

	server, proxy := startServerWithRedisProxy(t)
	user := server.CreateUser(model.RoleSpecialist)
	socket := connectSocket(t, server, user)
	proxy.StartOutage()
	socket.readFrame()

	proxy.EndOutage()

	socket = connectSocket(t, server, user)
	threadID := user.CreateThread()
	assert.Equal(t, formatEventFrame("message:new", threadID), socket.readFrame())
}
