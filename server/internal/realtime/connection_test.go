package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
	"pentad/server/internal/testdb"
	"pentad/server/internal/testnet"
)

const unauthorizedFrame = `44{"message":"unauthorized"}`

func TestOpenFrameStatesHeartbeatAndPayloadLimit(t *testing.T) {
	t.Parallel()

	socket := dialSocket(t, servertest.Start(t))

	expected := `^0\{"maxPayload":4096,"pingInterval":25000,"pingTimeout":20000,"sid":"[^"]+","upgrades":\[\]\}$`
	assert.Regexp(t, expected, socket.openFrame)
}

func TestSocketStaysOpenAcrossHeartbeats(t *testing.T) {
	t.Parallel()

	server := startServer(t, servertest.Variables{"SOCKET_PING_INTERVAL": "10ms"})
	socket := connectSocket(t, server, server.CreateUser(model.RoleSpecialist))

	for range 5 {
		require.Equal(t, "2", socket.readFrame())
		socket.writeFrame("3")
	}
}

func TestBadConnectFrameIsRefused(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)

	for _, frame := range []string{`40{"token":"wrong"}`, `40{"token":7}`, "40", "40{", `42["message:new"]`, ""} {
		socket := dialSocket(t, server)
		socket.writeFrame(frame)

		assert.Equal(t, unauthorizedFrame, socket.readFrame(), frame)
		assert.Equal(t, noFrame, socket.readFrame(), frame)
	}
}

func TestTokenOfEndedSessionIsRefused(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	connectSocket(t, server, user)

	user.Post("/auth/sign-out", nil).RequireNoContent()

	assert.Equal(t, unauthorizedFrame, dialSocket(t, server).sendToken(user.Token))
}

func TestOversizedFrameClosesSocket(t *testing.T) {
	t.Parallel()

	socket := dialSocket(t, startServer(t, nil))

	assert.Equal(t, noFrame, socket.sendToken(strings.Repeat("a", 4090)))
}

func TestOtherProtocolVersionIsRefused(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)

	_, response, err := websocket.DefaultDialer.Dial(
		strings.Replace(server.URL, "http", "ws", 1)+"/socket.io/?EIO=3&transport=websocket", nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestSignOutDisconnectsOnlyThatSession(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	firstDevice := server.CreateUser(model.RoleSpecialist)
	secondDevice := server.SignIn(firstDevice.Email)
	firstSocket, secondSocket := connectSocket(t, server, firstDevice), connectSocket(t, server, secondDevice)

	firstDevice.Post("/auth/sign-out", nil).RequireNoContent()
	threadID := secondDevice.CreateThread()

	assert.Equal(t, "41", firstSocket.readFrame())
	assert.Equal(t, noFrame, firstSocket.readFrame())
	assert.Equal(t, formatEventFrame("message:new", threadID), secondSocket.readFrame())
}

func TestAccountDeletionDisconnectsUser(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	socket := connectSocket(t, server, user)

	require.NoError(t, server.App.Accounts.DeleteAccount(t.Context(), user.ID))

	assert.Equal(t, "41", socket.readFrame())
}

func TestAccountDeletionSendsStatusEventToConsultants(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	user := server.CreateUser(model.RoleSpecialist)
	socket := connectSocket(t, server, server.CreateUser(model.RoleConsultant))

	require.NoError(t, server.App.Accounts.DeleteAccount(t.Context(), user.ID))

	assert.Equal(t, `42["thread:status",{}]`, socket.readFrame())
}

func TestRoleChangeClosesSocketSoThatClientReconnects(t *testing.T) {
	t.Parallel()

	server := startServer(t, nil)
	consultant := server.CreateUser(model.RoleConsultant)
	socket := connectSocket(t, server, consultant)

	server.SetRole(consultant.Email, model.RoleSpecialist)

	assert.Equal(t, noFrame, socket.readFrame())
}

func TestDatabaseOutageDoesNotRejectToken(t *testing.T) {
	t.Parallel()

	proxy, databaseURL := testnet.StartURLProxy(t, testdb.Create(t))
	server := startServer(t, servertest.Variables{"DATABASE_URL": databaseURL})
	user := server.CreateUser(model.RoleSpecialist)
	connectSocket(t, server, user)

	proxy.StartOutage()

	assert.Equal(t, noFrame, dialSocket(t, server).sendToken(user.Token))
}
