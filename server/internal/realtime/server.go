// Package realtime sends thread events to socket.io-client. It implements the part of the protocol that the app uses:
// the WebSocket transport, the main namespace, and events from server to client.
//
// Events are not replayed, so a socket stays open only while this process is subscribed to them. A client without
// a socket polls, and refetches when it connects.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"pentad/server/internal/account"
	"pentad/server/internal/apperror"
	"pentad/server/internal/events"
	"pentad/server/internal/model"
)

// Path is the route that socket.io-client connects to.
const Path = "/socket.io/"

const (
	connectTimeout        = 10 * time.Second
	resubscribeDelay      = time.Second
	connectionBufferBytes = 512
)

var errNotSubscribed = errors.New("the event subscription is down")

var upgrader = websocket.Upgrader{
	HandshakeTimeout: connectTimeout,
	ReadBufferSize:   connectionBufferBytes,
	WriteBufferSize:  connectionBufferBytes,
}

// Server is the handler of Path. It accepts sockets only during Run.
type Server struct {
	accounts     *account.Service
	bus          *events.Bus
	logger       *slog.Logger
	pingInterval time.Duration
	registry     *registry
}

// NewServer returns a Server that sends a heartbeat every pingInterval.
func NewServer(accounts *account.Service, bus *events.Bus, logger *slog.Logger, pingInterval time.Duration) *Server {
	return &Server{accounts: accounts, bus: bus, logger: logger, pingInterval: pingInterval, registry: newRegistry()}
}

// Run passes events to sockets until ctx ends, then closes the sockets. It resubscribes after a Redis outage.
func (s *Server) Run(ctx context.Context) {
	for {
		err := s.bus.Listen(ctx, s.registry.open, s.registry.dispatchEvent)
		s.registry.close()

		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
			s.logger.WarnContext(ctx, "resubscribing to events", "error", err)
		}
	}
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if query := request.URL.Query(); query.Get("EIO") != "4" || query.Get("transport") != "websocket" {
		http.Error(writer, "the query must be EIO=4&transport=websocket", http.StatusBadRequest)

		return
	}

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has sent the error response.
		return
	}

	// Returning now frees the request's buffers and its deep stack for the lifetime of the socket.
	go s.serveSocket(newSocket(connection))
}

func (s *Server) serveSocket(socket *socket) {
	defer func() { _ = socket.connection.Close() }()

	if err := socket.writeFrame(encodeOpenFrame(socket.id, s.pingInterval)); err != nil {
		return
	}

	connectFrame, err := socket.readFrame(connectTimeout)
	if err != nil {
		return
	}

	session, err := s.registerSocket(socket, parseToken(connectFrame))
	if err != nil {
		s.refuseSocket(socket, err)

		return
	}
	defer s.registry.removeSocket(socket, session.UserID)

	if err := socket.writeFrame(encodeAcceptFrame(socket.id)); err != nil {
		return
	}

	go socket.writeFrames(s.pingInterval)

	socket.readPongs(s.pingInterval)
	socket.close()
}

// registerSocket adds the socket before it loads the auth session, so that no sign-out falls between the two.
func (s *Server) registerSocket(socket *socket, token string) (account.Session, error) {
	claims, err := s.accounts.ParseToken(token)
	if err != nil {
		return account.Session{}, err
	}

	if !s.registry.addSocket(socket, claims) {
		return account.Session{}, errNotSubscribed
	}

	ctx, cancel := context.WithTimeout(context.Background(), connectTimeout)
	defer cancel()

	session, err := s.accounts.LoadSession(ctx, claims)
	if err != nil {
		s.registry.removeSocket(socket, claims.UserID)

		return account.Session{}, err
	}

	if session.Role == model.RoleConsultant {
		s.registry.markConsultant(socket)
	}

	return session, nil
}

// refuseSocket sends unauthorizedFrame only for a rejected token. The client does not reconnect after that frame,
// and it must after an outage.
func (s *Server) refuseSocket(socket *socket, cause error) {
	switch {
	case apperror.GetCode(cause) != "":
		_ = socket.writeFrame(unauthorizedFrame)
	case !errors.Is(cause, errNotSubscribed):
		s.logger.Error("authenticate socket", "error", cause)
	}
}
