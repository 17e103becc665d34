package httpapi

import (
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"baari/internal/domain"
)

// upgrader keeps idle connections small: a short read buffer, and write buffers from a pool.
var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferPool: &sync.Pool{},
	// The token travels in a message and not in a cookie, so a foreign origin has no credentials.
	CheckOrigin: func(*http.Request) bool { return true },
}

func (h *handlers) StreamEvents(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		respondError(c, domain.NewError(domain.CodeValidationFailed, "the request must be a WebSocket upgrade"))
		return
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	h.hub.Subscribe(c.Request.Context(), connection, h.auth.Authenticate)
}
