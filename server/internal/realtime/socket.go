package realtime

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	sendBufferSize = 64
	writeTimeout   = 10 * time.Second
)

// socket is one client's WebSocket. After the handshake only writeFrames writes to it,
// so no other goroutine waits for the client.
type socket struct {
	id         string
	connection *websocket.Conn
	sendBuffer chan string
	closed     chan struct{}
	closeOnce  sync.Once
}

func newSocket(connection *websocket.Conn) *socket {
	connection.SetReadLimit(maxFrameBytes)

	return &socket{
		id:         uuid.NewString(),
		connection: connection,
		sendBuffer: make(chan string, sendBufferSize),
		closed:     make(chan struct{}),
	}
}

// sendFrame never blocks. It closes a socket whose buffer is full: that client refetches when it reconnects.
func (s *socket) sendFrame(frame string) {
	select {
	case s.sendBuffer <- frame:
	default:
		s.close()
	}
}

// close makes writeFrames close the WebSocket, after which socket.io-client reconnects.
func (s *socket) close() {
	s.closeOnce.Do(func() { close(s.closed) })
}

// writeFrames writes the buffered frames and the pings. It closes the WebSocket after a failed write,
// after close, and after disconnectFrame.
func (s *socket) writeFrames(pingInterval time.Duration) {
	defer func() { _ = s.connection.Close() }()

	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		var frame string

		select {
		case frame = <-s.sendBuffer:
		case <-pingTicker.C:
			frame = pingFrame
		case <-s.closed:
			return
		}

		if err := s.writeFrame(frame); err != nil || frame == disconnectFrame {
			return
		}
	}
}

func (s *socket) writeFrame(frame string) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}

	return s.connection.WriteMessage(websocket.TextMessage, []byte(frame))
}

func (s *socket) readFrame(timeout time.Duration) (string, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return "", err
	}

	_, frame, err := s.connection.ReadMessage()

	return string(frame), err
}

// readPongs returns when the client disconnects, misses a heartbeat, or sends anything but a pong.
func (s *socket) readPongs(pingInterval time.Duration) {
	for {
		if frame, err := s.readFrame(pingInterval + pongTimeout); err != nil || frame != pongFrame {
			return
		}
	}
}
