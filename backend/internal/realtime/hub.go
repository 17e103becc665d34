// Package realtime delivers live updates and pushes over WebSockets.
package realtime

import (
	"encoding/json"
	"slices"
	"sync"

	"github.com/gorilla/websocket"

	"baari/internal/domain"
)

// CloseUnauthenticated is the close code for a token that is invalid or has been revoked.
const CloseUnauthenticated = 4401

type event struct {
	Type        string               `json:"type"`
	CommitteeID string               `json:"committeeId,omitempty"`
	Payload     *domain.Notification `json:"payload,omitempty"`
}

func (e event) encodeJSON() []byte {
	message, _ := json.Marshal(e) // An event has no field that can fail to encode.
	return message
}

// Hub holds the open connections. It is the production EventPublisher and PushSender, and none of
// its methods waits for a client.
type Hub struct {
	mutex           sync.RWMutex
	clientsByUserID map[string][]*client
}

// NewHub returns a Hub without connections.
func NewHub() *Hub {
	return &Hub{clientsByUserID: map[string][]*client{}}
}

// PublishCommitteeChanged tells every connection of the users to refetch the committee.
func (h *Hub) PublishCommitteeChanged(committeeID string, userIDs []string) {
	message := event{Type: "committee_changed", CommitteeID: committeeID}.encodeJSON()
	for _, userID := range userIDs {
		h.visitClients(userID, func(c *client) { c.enqueueMessage(message) })
	}
}

// Send pushes notification to the connections of its user that subscribed with deviceToken.
func (h *Hub) Send(deviceToken string, notification domain.Notification) {
	h.visitClients(notification.UserID, func(c *client) {
		if c.deviceToken == deviceToken {
			c.enqueueMessage(event{Type: "push", Payload: &notification}.encodeJSON())
		}
	})
}

// DisconnectSession closes the connections of a revoked or expired session.
func (h *Hub) DisconnectSession(session domain.Session) {
	h.visitClients(session.UserID, func(c *client) {
		if c.session.ID == session.ID {
			c.requestClose(CloseUnauthenticated)
		}
	})
}

// DisconnectUser closes the connections of a deleted account.
func (h *Hub) DisconnectUser(userID string) {
	h.visitClients(userID, func(c *client) { c.requestClose(CloseUnauthenticated) })
}

// DisconnectAll closes every connection with a code that lets the clients reconnect.
func (h *Hub) DisconnectAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, clients := range h.clientsByUserID {
		for _, c := range clients {
			c.requestClose(websocket.CloseGoingAway)
		}
	}
}

func (h *Hub) visitClients(userID string, visit func(*client)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, c := range h.clientsByUserID[userID] {
		visit(c)
	}
}

func (h *Hub) addClient(c *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clientsByUserID[c.session.UserID] = append(h.clientsByUserID[c.session.UserID], c)
}

func (h *Hub) removeClient(c *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := c.session.UserID
	h.clientsByUserID[userID] = slices.DeleteFunc(h.clientsByUserID[userID], func(other *client) bool { return other == c })
	if len(h.clientsByUserID[userID]) == 0 {
		delete(h.clientsByUserID, userID)
	}
}
