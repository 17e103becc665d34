package realtime

import (
	"time"

	"github.com/gorilla/websocket"

	"baari/internal/domain"
)

const (
	// queueCapacity is the number of unsent messages at which a client is dropped as too slow.
	queueCapacity = 256
	writeTimeout  = 10 * time.Second
	// pingInterval is below the 60 s idle timeout that reverse proxies commonly have.
	pingInterval = 45 * time.Second
	pongTimeout  = 2 * pingInterval
)

// client is one subscribed connection, with one reading and one writing goroutine.
type client struct {
	connection  *websocket.Conn
	session     domain.Session
	deviceToken string
	messages    chan []byte
	closeCodes  chan int
}

func newClient(connection *websocket.Conn, session domain.Session, deviceToken string) *client {
	return &client{
		connection:  connection,
		session:     session,
		deviceToken: deviceToken,
		messages:    make(chan []byte, queueCapacity),
		closeCodes:  make(chan int, 1),
	}
}

func (c *client) enqueueMessage(message []byte) {
	select {
	case c.messages <- message:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose makes writeMessages return. The first code wins.
func (c *client) requestClose(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}

// writeMessages sends the ready event, then queued messages and pings. It returns the close code.
func (c *client) writeMessages() int {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	err := c.writeFrame(websocket.TextMessage, event{Type: "ready"}.encodeJSON())
	for err == nil {
		select {
		case code := <-c.closeCodes:
			return code
		case <-pingTicker.C:
			err = c.writeFrame(websocket.PingMessage, nil)
		case message := <-c.messages:
			// select picks at random among ready cases, and a revoked session must get nothing more.
			if len(c.closeCodes) == 0 {
				err = c.writeFrame(websocket.TextMessage, message)
			}
		}
	}
	return websocket.CloseGoingAway
}

func (c *client) writeFrame(messageType int, data []byte) error {
	if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.connection.WriteMessage(messageType, data)
}

// discardMessages processes control frames until the peer closes or stops answering pings.
func (c *client) discardMessages() {
	extendDeadline := func(string) error { return c.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.connection.NextReader()
	}
	c.requestClose(websocket.CloseGoingAway)
}
