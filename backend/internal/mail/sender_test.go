package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/mail/mailtest"
)

func newLoopbackSender(t *testing.T, listener *mailtest.Server, security string) *Sender {
	sender, err := NewSender(Config{Host: "127.0.0.1", Port: listener.Port, Security: security, From: "Baari <baari@example.com>"})
	require.NoError(t, err)
	return sender
}

func TestUrduMailArrivesIntact(t *testing.T) {
	listener := mailtest.NewServer(t)
	expected := mailtest.Message{From: "baari@example.com", To: "sana@example.com", Subject: "باری کا کوڈ", Body: "کوڈ 123456\r\n"}

	require.NoError(t, newLoopbackSender(t, listener, "none").SendMail(t.Context(), expected.To, expected.Subject, expected.Body))

	assert.Equal(t, expected, <-listener.Messages)
}

func TestRefusedRecipientIsAnError(t *testing.T) {
	sender := newLoopbackSender(t, mailtest.NewServer(t), "none")

	require.ErrorContains(t, sender.SendMail(t.Context(), mailtest.RefusedRecipient, "Code", "123456"), "550")
}

func TestEncryptedModesNeverSendInPlainText(t *testing.T) {
	listener := mailtest.NewServer(t)
	for _, security := range []string{"starttls", "tls"} {
		require.Error(t, newLoopbackSender(t, listener, security).SendMail(t.Context(), "sana@example.com", "Code", "123456"))
	}
	assert.Empty(t, listener.Messages)
}
