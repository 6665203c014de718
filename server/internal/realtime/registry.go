package realtime

import (
	"sync"

	"pentad/server/internal/account"
	"pentad/server/internal/events"
)

// registry indexes the sockets of this process, so that the cost of an event depends only on its recipients.
// It holds sockets only while it is open.
type registry struct {
	mutex  sync.Mutex
	isOpen bool
	// socketsByUser maps a user id to that user's sockets, each with the id of its auth session.
	socketsByUser     map[string]map[*socket]string
	consultantSockets map[*socket]bool
}

func newRegistry() *registry {
	return &registry{socketsByUser: map[string]map[*socket]string{}, consultantSockets: map[*socket]bool{}}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	r.isOpen = true
}

// close closes every socket.
func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	r.isOpen = false

	for _, userSockets := range r.socketsByUser {
		for socket := range userSockets {
			socket.close()
		}
	}
}

// addSocket reports false if the registry is not open.
func (r *registry) addSocket(s *socket, claims account.Claims) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	if !r.isOpen {
		return false
	}

	if r.socketsByUser[claims.UserID] == nil {
		r.socketsByUser[claims.UserID] = map[*socket]string{}
	}

	r.socketsByUser[claims.UserID][s] = claims.SessionID

	return true
}

// markConsultant makes an added socket receive the events of every thread.
func (r *registry) markConsultant(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	r.consultantSockets[s] = true
}

func (r *registry) removeSocket(s *socket, userID string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	delete(r.consultantSockets, s)
	delete(r.socketsByUser[userID], s)

	if len(r.socketsByUser[userID]) == 0 {
		delete(r.socketsByUser, userID)
	}
}

// dispatchEvent never waits for a client.
func (r *registry) dispatchEvent(event events.Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	userSockets := r.socketsByUser[event.UserID]

	switch event.Name {
	case events.MessageAdded, events.ThreadStatusChanged:
		frame := encodeEventFrame(event.Name, event.ThreadID)

		for socket := range userSockets {
			if !r.consultantSockets[socket] {
				socket.sendFrame(frame)
			}
		}

		r.sendToConsultants(frame)

	case events.SessionEnded:
		for socket, sessionID := range userSockets {
			if sessionID == event.SessionID {
				socket.sendFrame(disconnectFrame)
			}
		}

	case events.AccountDeleted:
		for socket := range userSockets {
			socket.sendFrame(disconnectFrame)
		}

		// Without a thread id, the event means that the inbox itself may have changed.
		r.sendToConsultants(encodeEventFrame(events.ThreadStatusChanged, ""))

	case events.RoleChanged:
		for socket := range userSockets {
			socket.close()
		}
	}
}

func (r *registry) sendToConsultants(frame string) {
	for socket := range r.consultantSockets {
		socket.sendFrame(frame)
	}
}
