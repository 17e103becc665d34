package apitest

import (
	"net/http/httptest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"baari/api"
)

// socketTimeout only ends a test that would otherwise hang.
const socketTimeout = time.Minute

// Socket is a WebSocket connection to /events.
type Socket struct {
	*websocket.Conn
	t T
}

// DialEvents connects over loopback and sends nothing.
func (s *Server) DialEvents() *Socket {
	s.t.Helper()
	listener := httptest.NewServer(s.Router)
	s.t.Cleanup(listener.Close)
	connection, response, err := websocket.DefaultDialer.Dial("ws://"+listener.Listener.Addr().String()+"/events", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	return &Socket{connection, s.t}
}

// Subscribe connects with the client's token and waits for the ready event. deviceToken may be empty.
func (c *Client) Subscribe(deviceToken string) *Socket {
	c.server.t.Helper()
	socket := c.server.DialEvents()
	require.NoError(socket.t, socket.WriteJSON(Object{"token": c.Token, "deviceToken": deviceToken}))
	require.Equal(socket.t, api.ServerEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() api.ServerEvent {
	s.t.Helper()
	var event api.ServerEvent
	require.NoError(s.t, s.ReadJSON(&event))
	return event
}

// RequireClose stops the test unless the next frame closes the connection with code.
func (s *Socket) RequireClose(code int) {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, code), "expected close code %d, actual message %q and error %v", code, message, err)
}
