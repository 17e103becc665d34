// Package server wires the packages into a running server. The production and dev binaries share it.
package server

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"baari/internal/auth"
	"baari/internal/httpapi"
	"baari/internal/proof"
	"baari/internal/realtime"
	"baari/internal/service"
	"baari/internal/store"
)

// Options holds the storage locations, the clock and the senders of a Server.
type Options struct {
	// DatabasePath is empty for an in-memory database.
	DatabasePath   string
	ProofDirectory string
	JWTSecret      []byte
	TrustedProxies []string
	Logger         *slog.Logger
	Now            func() time.Time
	MailSender     auth.MailSender
	// SMSSender is nil when phone sign-in is not offered.
	SMSSender auth.SMSSender
	// WrapPushSender, if set, decorates the WebSocket push sender.
	WrapPushSender func(service.PushSender) service.PushSender
	// Middleware runs before the API's own middleware.
	Middleware []gin.HandlerFunc
}

// Server is the assembled application.
type Server struct {
	Store   *store.Store
	Auth    *auth.Service
	Service *service.Service
	Router  *gin.Engine
	hub     *realtime.Hub
	logger  *slog.Logger
}

// New opens and migrates the database and builds the router. It does not listen.
func New(ctx context.Context, options Options) (*Server, error) {
	proofs, err := proof.NewStore(options.ProofDirectory)
	if err != nil {
		return nil, err
	}
	database, err := store.Open(ctx, options.DatabasePath)
	if err != nil {
		return nil, err
	}
	s := &Server{Store: database, hub: realtime.NewHub(), logger: options.Logger}
	var pushSender service.PushSender = s.hub
	if options.WrapPushSender != nil {
		pushSender = options.WrapPushSender(s.hub)
	}
	s.Auth = auth.New(auth.Config{
		Store:      database,
		Now:        options.Now,
		Secret:     options.JWTSecret,
		MailSender: options.MailSender,
		SMSSender:  options.SMSSender,
	})
	s.Service = service.New(service.Config{
		Store:      database,
		Proofs:     proofs,
		Now:        options.Now,
		Publisher:  s.hub,
		PushSender: pushSender,
	})
	s.Router, err = httpapi.NewRouter(httpapi.Config{
		Auth:           s.Auth,
		Service:        s.Service,
		Hub:            s.hub,
		Logger:         options.Logger,
		TrustedProxies: options.TrustedProxies,
		Middleware:     options.Middleware,
	})
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return s, nil
}

// Close disconnects the WebSockets and closes the database.
func (s *Server) Close() error {
	s.hub.DisconnectAll()
	return s.Store.Close()
}
