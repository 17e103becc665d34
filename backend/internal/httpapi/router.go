// Package httpapi implements api/openapi.yaml with Gin handlers and middleware.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/auth"
	"baari/internal/domain"
	"baari/internal/realtime"
	"baari/internal/service"
)

// Config holds the dependencies of the router.
type Config struct {
	Auth    *auth.Service
	Service *service.Service
	Hub     *realtime.Hub
	Logger  *slog.Logger
	// TrustedProxies lists the IP addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// Middleware runs before the API's own middleware.
	Middleware []gin.HandlerFunc
}

// handlers implements api.ServerInterface, with a file for each resource.
type handlers struct {
	auth    *auth.Service
	service *service.Service
	hub     *realtime.Hub
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of all API routes.
func NewRouter(config Config) (*gin.Engine, error) {
	router := gin.New()
	router.MaxMultipartMemory = maxMultipartMemoryBytes
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(config.Middleware...)
	router.Use(logRequests(config.Logger), setSecurityHeaders, limitRequestBody)
	// recoverPanics follows compressResponses, which would send status 200 while a panic unwinds.
	router.Use(compressResponses(), omitContentLength, recoverPanics())
	router.NoRoute(func(c *gin.Context) { respondError(c, domain.ErrNotFound) })

	h := &handlers{auth: config.Auth, service: config.Service, hub: config.Hub}
	api.RegisterHandlersWithOptions(router.Group("", h.requireSession), h, api.GinServerOptions{
		ErrorHandler: respondParameterError,
	})
	return router, nil
}

func (h *handlers) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}
