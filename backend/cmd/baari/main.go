// Command baari is the production server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"baari/internal/server"
)

var errUsage = errors.New(`usage:
  baari serve             run the server
  baari backup DIRECTORY  copy the database and the proofs of DATA_DIR into a new DIRECTORY`)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "baari:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 2 && arguments[0] == "backup":
		return runBackup(ctx, server.DataDirectory(arguments[1]))
	default:
		return errUsage
	}
}

func runServer(ctx context.Context) error {
	config, err := server.ParseConfig(os.Environ())
	if err != nil {
		return err
	}
	options, err := config.BuildOptions(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})))
	if err != nil {
		return err
	}
	if err := config.DataDirectory.Prepare(); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.ListenAddress)
	if err != nil {
		return err
	}
	app, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	return errors.Join(app.Serve(ctx, listener), app.Close())
}

func runBackup(ctx context.Context, destination server.DataDirectory) error {
	config, err := env.ParseAs[server.StorageConfig]()
	if err != nil {
		return err
	}
	result, err := server.CreateBackup(ctx, config.DataDirectory, destination)
	if err != nil {
		return err
	}
	for _, proofID := range result.MissingProofIDs {
		fmt.Fprintf(os.Stderr, "baari: proof %s has no file and was skipped\n", proofID)
	}
	fmt.Printf("copied the database and %d proofs to %s\n", result.CopiedProofCount, destination)
	return nil
}
