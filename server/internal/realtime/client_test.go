package realtime_test

import (
	"maps"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/servertest"
)

const (
	socketQuery = "/socket.io/?EIO=4&transport=websocket"
	readTimeout = 45 * time.Second
	// noFrame is what readFrame returns once the server has closed the WebSocket.
	noFrame = ""
)

// client exchanges raw frames. The app's tests run socket.io-client itself against the server.
type client struct {
	t          *testing.T
	connection *websocket.Conn
	openFrame  string
}

func dialSocket(t *testing.T, server *servertest.Server) client {
	t.Helper()

	socketURL := strings.Replace(server.URL, "http", "ws", 1) + socketQuery
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })

	c := client{t: t, connection: connection}
	c.openFrame = c.readFrame()

	return c
}

// connectSocket retries, as socket.io-client does, while the server is not subscribed to events.
func connectSocket(t *testing.T, server *servertest.Server, user servertest.User) client {
	t.Helper()

	var c client

	servertest.WaitUntil(t, "the server accepts the socket", func() bool {
		c = dialSocket(t, server)

		return strings.HasPrefix(c.sendToken(user.Token), `40{"sid":"`)
	})

	return c
}

// sendToken sends the connect frame, and returns the server's answer.
func (c client) sendToken(token string) string {
	c.t.Helper()
	c.writeFrame(`40{"token":"` + token + `"}`)

	return c.readFrame()
}

func (c client) writeFrame(frame string) {
	c.t.Helper()
	require.NoError(c.t, c.connection.WriteMessage(websocket.TextMessage, []byte(frame)))
}

func (c client) readFrame() string {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(readTimeout)))

	_, frame, err := c.connection.ReadMessage()
	require.False(c.t, os.IsTimeout(err), "no frame arrived, and the WebSocket is still open")

	return string(frame)
}

// startServer returns a server that sends no ping during a test, unless overrides shortens the interval.
func startServer(t *testing.T, overrides servertest.Variables) *servertest.Server {
	t.Helper()

	variables := servertest.Variables{"SOCKET_PING_INTERVAL": "5m"}
	maps.Copy(variables, overrides)

	return servertest.StartWith(t, variables)
}

func formatEventFrame(name, threadID string) string {
	return `42["` + name + `",{"threadId":"` + threadID + `"}]`
}
