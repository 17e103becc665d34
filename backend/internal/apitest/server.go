// Package apitest runs the real router on SQLite with a frozen clock and recording senders, and
// validates every response against openapi.yaml.
package apitest

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/require"

	"baari/dev/standin"
	"baari/internal/domain"
	"baari/internal/server"
	"baari/internal/store"
)

// Every server starts at StartTime, which is 10:00 on Today in Karachi.
const (
	Today     = "2027-01-01"
	StartTime = Today + "T10:00:00+05:00"
	JWTSecret = "apitest-secret"
)

// T is the part of testing.TB that *rapid.T also has.
type T interface {
	require.TestingT
	Helper()
	Cleanup(func())
	Context() context.Context
}

// Option changes the options of a test server.
type Option func(*server.Options)

// OnDisk stores the database in a file, with a pool of readers, instead of in memory.
func OnDisk(options *server.Options) {
	options.DatabasePath = server.DataDirectory(filepath.Dir(options.ProofDirectory)).DatabasePath()
}

// Server is an isolated server that is closed when its test ends.
type Server struct {
	*server.Server
	Outbox        *standin.Outbox
	Logs          *LogBuffer
	DataDirectory server.DataDirectory

	t         T
	options   server.Options
	unixMilli atomic.Int64
	userCount atomic.Int64
}

// NewServer returns a server with an empty database.
func NewServer(t T, options ...Option) *Server {
	t.Helper()
	directory, err := os.MkdirTemp("", "baari-test-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })

	s := &Server{t: t, Outbox: &standin.Outbox{}, Logs: &LogBuffer{}, DataDirectory: server.DataDirectory(directory)}
	s.SetTime(StartTime)
	s.options = server.Options{
		ProofDirectory: s.DataDirectory.ProofDirectory(),
		JWTSecret:      []byte(JWTSecret),
		Logger:         slog.New(slog.NewTextHandler(s.Logs, nil)),
		Now:            s.Now,
		MailSender:     s.Outbox,
		SMSSender:      s.Outbox,
		WrapPushSender: s.Outbox.WrapPushSender,
	}
	for _, option := range options {
		option(&s.options)
	}
	s.openServer()
	t.Cleanup(func() { require.NoError(t, s.Close()) })
	return s
}

// Restart closes the server and opens it again on the same files. It requires OnDisk.
func (s *Server) Restart() {
	require.NoError(s.t, s.Close())
	s.openServer()
}

func (s *Server) openServer() {
	var err error
	s.Server, err = server.New(s.t.Context(), s.options)
	require.NoError(s.t, err)
}

// Now returns the time of the frozen clock.
func (s *Server) Now() time.Time { return time.UnixMilli(s.unixMilli.Load()).UTC() }

// SetTime moves the clock to an RFC 3339 timestamp.
func (s *Server) SetTime(timestamp string) {
	s.t.Helper()
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(s.t, err)
	s.unixMilli.Store(instant.UnixMilli())
}

// AdvanceTime moves the clock forward.
func (s *Server) AdvanceTime(duration time.Duration) { s.unixMilli.Add(duration.Milliseconds()) }

// RunJob runs the scheduled job once.
func (s *Server) RunJob() {
	s.t.Helper()
	require.NoError(s.t, s.Server.RunJob(s.t.Context()))
}

// RunJobAt moves the clock to an RFC 3339 timestamp and runs the scheduled job.
func (s *Server) RunJobAt(timestamp string) {
	s.t.Helper()
	s.SetTime(timestamp)
	s.RunJob()
}

// NewUser returns a client for a new, signed-in account. It bypasses the sign-in code and its limits.
func (s *Server) NewUser(displayName string) *Client {
	s.t.Helper()
	now := domain.NewTimestamp(s.Now())
	user := domain.NewUser(fmt.Sprintf("user%d@example.com", s.userCount.Add(1)), domain.LocaleEnglish, now)
	user.DisplayName = displayName
	require.NoError(s.t, s.Store.Write(s.t.Context(), func(tx *store.Tx) error { return tx.InsertUser(user) }))
	return s.NewSession(user)
}

// NewSession returns a client with another session of user, as on a second phone.
func (s *Server) NewSession(user domain.User) *Client {
	s.t.Helper()
	client := s.NewClient()
	require.NoError(s.t, s.Store.Write(s.t.Context(), func(tx *store.Tx) error {
		signIn, err := s.Auth.StartSession(tx, user, domain.NewTimestamp(s.Now()))
		if err == nil {
			client.User, client.Token = user, signIn.Token
		}
		return err
	}))
	return client
}

// ListProofFiles returns the paths of all files in the proof directory.
func (s *Server) ListProofFiles() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.options.ProofDirectory, "*", "*"))
	require.NoError(s.t, err)
	return paths
}
