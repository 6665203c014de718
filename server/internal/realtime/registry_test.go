package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/account"
	"pentad/server/internal/events"
)

func TestDispatchClosesSocketWithFullBufferWithoutBlocking(t *testing.T) {
	t.Parallel()

	registry := newRegistry()
	registry.open()

	stalledSocket, readingSocket := newSocket(&websocket.Conn{}), newSocket(&websocket.Conn{})
	registry.addSocket(stalledSocket, account.Claims{UserID: "user"})
	registry.addSocket(readingSocket, account.Claims{UserID: "user"})

	for range 10 * sendBufferSize {
		registry.dispatchEvent(events.Event{Name: events.MessageAdded, UserID: "user", ThreadID: "thread"})
		require.Equal(t, `42["message:new",{"threadId":"thread"}]`, <-readingSocket.sendBuffer)
	}

	assert.True(t, isClosed(stalledSocket))
	assert.False(t, isClosed(readingSocket))
}

func isClosed(s *socket) bool {
	select {
	case <-s.closed:
		return true
	default:
		return false
	}
}
