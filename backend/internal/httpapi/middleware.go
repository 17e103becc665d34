package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"baari/internal/domain"
)

const sessionKey = "session"

// publicRoutes need no bearer token. /events authenticates with its first message.
var publicRoutes = []string{"/healthz", "/join/:code", "/auth/channels", "/auth/code/request", "/auth/code/verify", "/events"}

// logRequests logs the route pattern and not the URL, which can hold an invite code.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		level, attributes := slog.LevelInfo, []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if err := c.Errors.Last(); err != nil {
			level, attributes = slog.LevelError, append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "private, no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// recoverPanics passes no writer to Gin, whose own report would include the request's URL and headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func (h *handlers) requireSession(c *gin.Context) {
	if slices.Contains(publicRoutes, c.FullPath()) {
		return
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		respondError(c, domain.ErrUnauthenticated)
		return
	}
	session, err := h.auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

// getSession returns the session that requireSession has verified.
func getSession(c *gin.Context) domain.Session {
	return c.MustGet(sessionKey).(domain.Session)
}

func getUserID(c *gin.Context) string {
	return getSession(c).UserID
}
