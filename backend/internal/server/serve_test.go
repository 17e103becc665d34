package server_test

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

// These tests run the real timeouts and the scheduler in synctest's virtual time, over in-memory pipes.

type pipeListener struct {
	connections chan net.Conn
}

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l.connections; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l.connections)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// connectOverPipe serves s until ctx is cancelled and returns the client's end of one connection.
func connectOverPipe(ctx context.Context, t *testing.T, s *apitest.Server) net.Conn {
	listener, serveErrors := pipeListener{make(chan net.Conn)}, make(chan error)
	go func() { serveErrors <- s.Serve(ctx, listener) }()
	clientEnd, serverEnd := net.Pipe()
	listener.connections <- serverEnd
	t.Cleanup(func() { require.NoError(t, errors.Join(clientEnd.Close(), <-serveErrors)) })
	return clientEnd
}

func dialEventsOverPipe(t *testing.T, s *apitest.Server) *websocket.Conn {
	dialer := websocket.Dialer{NetDial: func(_, _ string) (net.Conn, error) { return connectOverPipe(t.Context(), t, s), nil }}
	socket, response, err := dialer.Dial("ws://baari.test/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return socket
}

func subscribeOverPipe(t *testing.T, s *apitest.Server, user *apitest.Client) *websocket.Conn {
	socket := dialEventsOverPipe(t, s)
	require.NoError(t, socket.WriteJSON(apitest.Object{"token": user.Token}))
	require.NoError(t, socket.ReadJSON(&api.ServerEvent{}))
	return socket
}

// measureTimeUntilClosed discards the server's output without answering it.
func measureTimeUntilClosed(t *testing.T, connection net.Conn) time.Duration {
	startedAt := time.Now()
	_, err := io.Copy(io.Discard, connection)
	require.NoError(t, err)
	return time.Since(startedAt).Truncate(time.Second)
}

func TestSlowHTTPClientTimesOut(t *testing.T) {
	t.Parallel()
	const incompleteBody = " HTTP/1.1\r\nHost: baari.test\r\nAuthorization: Bearer TOKEN\r\n" +
		"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 100\r\n\r\n--"
	for request, expectedTimeout := range map[string]time.Duration{
		"GET /healthz HTTP/1.1\r\nHost: baari":              10 * time.Second,
		"PATCH /me" + incompleteBody:                        20 * time.Second,
		"POST /proofs" + incompleteBody:                     130 * time.Second,
		"GET /healthz HTTP/1.1\r\nHost: baari.test\r\n\r\n": 2 * time.Minute,
	} {
		synctest.Test(t, func(t *testing.T) {
			s := apitest.NewServer(t)
			connection := connectOverPipe(t.Context(), t, s)
			_, err := io.WriteString(connection, strings.Replace(request, "TOKEN", s.NewUser("Sana").Token, 1))
			require.NoError(t, err)

			assert.Equal(t, expectedTimeout, measureTimeUntilClosed(t, connection), request)
		})
	}
}

func TestSocketWithoutASubscriptionTimesOut(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		socket := dialEventsOverPipe(t, apitest.NewServer(t))

		assert.Equal(t, 10*time.Second, measureTimeUntilClosed(t, socket.NetConn()))
	})
}

func TestSocketThatIgnoresPingsTimesOut(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		s := apitest.NewServer(t)
		socket := subscribeOverPipe(t, s, s.NewUser("Sana"))

		assert.Equal(t, 90*time.Second, measureTimeUntilClosed(t, socket.NetConn()))
	})
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		s := apitest.NewServer(t)
		user := s.NewUser("Sana")
		socket := subscribeOverPipe(t, s, user)

		time.AfterFunc(10*time.Minute, func() { user.CreateCommittee() })

		var event api.ServerEvent
		require.NoError(t, socket.ReadJSON(&event))
		assert.Equal(t, api.ServerEventTypeCommitteeChanged, event.Type)
		synctest.Wait()
	})
}

func TestSocketThatStopsReadingIsDroppedAndDelaysNoRequest(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		s := apitest.NewServer(t)
		user := s.NewUser("Sana")
		socket, startedAt := subscribeOverPipe(t, s, user), time.Now()

		user.CreateCommittee()
		user.CreateCommittee()

		assert.Zero(t, time.Since(startedAt))
		time.Sleep(11 * time.Second)
		assert.Zero(t, measureTimeUntilClosed(t, socket.NetConn()))
	})
}

func TestSchedulerRunsTheJobEveryMinute(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		s := apitest.NewServer(t)
		committee := s.NewActiveCommittee()
		connectOverPipe(t.Context(), t, s)
		s.SetTime("2027-01-08T09:00:00+05:00")

		time.Sleep(time.Minute + time.Second)

		assert.Contains(t, string(committee.Members[0].Get("/notifications").Body), "payment_reminder")
	})
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		s := apitest.NewServer(t)
		ctx, shutDown := context.WithCancel(t.Context())
		connection := connectOverPipe(ctx, t, s)
		_, err := fmt.Fprintf(connection, "PATCH /me HTTP/1.1\r\nHost: baari.test\r\nAuthorization: Bearer %s\r\nContent-Length: 2\r\n\r\n{", s.NewUser("Sana").Token)
		require.NoError(t, err)
		synctest.Wait()

		shutDown()
		time.Sleep(5 * time.Second)
		_, err = io.WriteString(connection, "}")
		require.NoError(t, err)

		response, err := io.ReadAll(connection)
		require.NoError(t, err)
		assert.Contains(t, string(response), "200 OK")
	})
}
