// Package mailtest runs a real SMTP listener on loopback for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RefusedRecipient is an address for which the listener answers 550.
const RefusedRecipient = "refused@example.com"

// Message is a received and decoded e-mail.
type Message struct {
	From, To, Subject, Body string
}

// Server accepts mail without TLS or authentication until its test ends.
type Server struct {
	*smtp.Server
	Port     int
	Messages chan Message
}

// NewServer listens on a free port of 127.0.0.1.
func NewServer(t *testing.T) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port, Messages: make(chan Message, 16)}
	server.Server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: server.Messages}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return server
}

type session struct {
	messages chan<- Message
	from, to string
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + to + ">: no such user"}
	}
	s.to = to
	return nil
}

func (s *session) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.messages <- Message{From: s.from, To: s.to, Subject: subject, Body: string(body)}
	return err
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
