package standin

import (
	"context"
	"encoding/json"
	"regexp"
	"slices"
	"sync"

	"baari/internal/domain"
	"baari/internal/service"
)

var signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Message is a recorded e-mail, SMS or push. A push goes to a device token and its body is the
// notification as JSON.
type Message struct {
	Channel string `json:"channel"`
	To      string `json:"to"`
	Body    string `json:"body"`
}

// Outbox records messages instead of delivering them. Its zero value is empty.
type Outbox struct {
	mutex    sync.Mutex
	messages []Message
}

// SendMail implements auth.MailSender.
func (o *Outbox) SendMail(_ context.Context, to, _, body string) error {
	o.recordMessage(Message{Channel: "email", To: to, Body: body})
	return nil
}

// SendSMS implements auth.SMSSender.
func (o *Outbox) SendSMS(_ context.Context, to, body string) error {
	o.recordMessage(Message{Channel: "sms", To: to, Body: body})
	return nil
}

// WrapPushSender returns a sender that records each push and then forwards it to next.
func (o *Outbox) WrapPushSender(next service.PushSender) service.PushSender {
	return recordingPushSender{outbox: o, next: next}
}

// ListMessages returns all messages, oldest first.
func (o *Outbox) ListMessages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]Message{}, o.messages...)
}

// GetSignInCode returns the latest code sent to a normalized address, or "" if there is none.
func (o *Outbox) GetSignInCode(address string) string {
	for _, message := range slices.Backward(o.ListMessages()) {
		if message.To == address {
			return signInCodePattern.FindString(message.Body)
		}
	}
	return ""
}

func (o *Outbox) recordMessage(message Message) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
}

type recordingPushSender struct {
	outbox *Outbox
	next   service.PushSender
}

func (s recordingPushSender) Send(token string, notification domain.Notification) {
	body, _ := json.Marshal(notification) // A notification has no field that can fail to encode.
	s.outbox.recordMessage(Message{Channel: "push", To: token, Body: string(body)})
	s.next.Send(token, notification)
}
