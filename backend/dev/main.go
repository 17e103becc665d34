// Command dev is the real server with stand-ins for mail, SMS, push and the clock, and with /dev
// routes that control them. Anyone who can reach it can read every sign-in code.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"baari/dev/demo"
	"baari/dev/standin"
	"baari/internal/server"
)

// jwtSecret is constant so that sessions survive a restart.
const jwtSecret = "baari-dev-server"

var (
	listenAddress = flag.String("addr", "127.0.0.1:8080", "listen address")
	dataDirectory = flag.String("data-dir", "", "directory for the database and proofs (default: in memory, temporary proofs)")
	shouldSeed    = flag.Bool("seed", false, "add demo data if the database is empty")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "dev:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	clock, outbox := &standin.Clock{}, &standin.Outbox{}
	options := server.Options{
		JWTSecret:      []byte(jwtSecret),
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, nil)),
		Now:            clock.Now,
		MailSender:     outbox,
		SMSSender:      outbox,
		WrapPushSender: outbox.WrapPushSender,
		Middleware:     []gin.HandlerFunc{allowBrowserPreview()},
	}
	if directory := server.DataDirectory(*dataDirectory); directory != "" {
		if err := directory.Prepare(); err != nil {
			return err
		}
		options.DatabasePath, options.ProofDirectory = directory.DatabasePath(), directory.ProofDirectory()
	} else {
		temporaryDirectory, err := os.MkdirTemp("", "baari-proofs-")
		if err != nil {
			return err
		}
		defer os.RemoveAll(temporaryDirectory)
		options.ProofDirectory = temporaryDirectory
	}

	app, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	return errors.Join(serveWithControls(ctx, app, clock, outbox), app.Close())
}

func serveWithControls(ctx context.Context, app *server.Server, clock *standin.Clock, outbox *standin.Outbox) error {
	if *shouldSeed {
		// An interrupted seed would leave a database that is neither empty nor complete.
		if err := demo.Seed(context.WithoutCancel(ctx), app, clock); err != nil {
			return err
		}
	}
	registerControlRoutes(app, clock, outbox)
	listener, err := net.Listen("tcp", *listenAddress)
	if err != nil {
		return err
	}
	return app.Serve(ctx, listener)
}

// allowBrowserPreview answers CORS requests, because the preview is served from another port.
func allowBrowserPreview() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization")
	config.AddExposeHeaders("Retry-After", "Content-Disposition")
	return cors.New(config)
}
