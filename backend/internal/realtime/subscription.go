package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"baari/internal/domain"
)

const (
	subscriptionTimeout = 10 * time.Second
	maxMessageBytes     = 4 << 10
)

// Authenticator returns the session of a token, or domain.ErrUnauthenticated.
type Authenticator func(ctx context.Context, token string) (domain.Session, error)

// Subscribe takes ownership of connection, reads its first message and, if that holds a valid
// token, serves it in the background. Returning frees the HTTP server's goroutine and buffers.
func (h *Hub) Subscribe(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) {
	subscriber, err := h.registerClient(ctx, connection, authenticate)
	switch {
	case errors.Is(err, domain.ErrUnauthenticated):
		closeConnection(connection, CloseUnauthenticated)
	case err != nil:
		// CloseUnauthenticated signs the user out, which a timeout or a database error must not.
		closeConnection(connection, websocket.CloseTryAgainLater)
	default:
		go subscriber.discardMessages()
		go func() {
			closeCode := subscriber.writeMessages()
			h.removeClient(subscriber)
			closeConnection(connection, closeCode)
		}()
	}
}

func (h *Hub) registerClient(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) (*client, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(subscriptionTimeout)); err != nil {
		return nil, err
	}
	_, message, err := connection.ReadMessage()
	if err != nil {
		return nil, err
	}
	var subscription struct {
		Token       string `json:"token"`
		DeviceToken string `json:"deviceToken"`
	}
	if json.Unmarshal(message, &subscription) != nil {
		return nil, domain.ErrUnauthenticated
	}
	session, err := authenticate(ctx, subscription.Token)
	if err != nil {
		return nil, err
	}
	subscriber := newClient(connection, session, subscription.DeviceToken)
	h.addClient(subscriber)
	// A revocation between the first check and addClient found no connection to close.
	if _, err := authenticate(ctx, subscription.Token); err != nil {
		h.removeClient(subscriber)
		return nil, err
	}
	return subscriber, nil
}

// closeConnection ignores errors, which only mean that the peer is already gone.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}
