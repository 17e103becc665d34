package auth

import "baari/internal/domain"

// Channel is a medium that delivers sign-in codes.
type Channel string

// The channels.
const (
	ChannelEmail Channel = "email"
	ChannelSMS   Channel = "sms"
)

// Address is a normalized e-mail address or phone number. One address is one account.
type Address struct {
	Channel Channel
	Value   string
}

// ParseAddress normalizes whichever of email and phone is not empty.
func ParseAddress(email, phone string) (Address, error) {
	switch {
	case (email == "") == (phone == ""):
		return Address{}, domain.NewValidationError("email", "or phone is required, and only one of them")
	case email != "":
		value, err := domain.NormalizeEmail(email)
		return Address{ChannelEmail, value}, err
	default:
		value, err := domain.NormalizePhone("phone", phone)
		return Address{ChannelSMS, value}, err
	}
}

// ListChannels returns the channels that have a sender.
func (s *Service) ListChannels() []Channel {
	if s.config.SMSSender == nil {
		return []Channel{ChannelEmail}
	}
	return []Channel{ChannelEmail, ChannelSMS}
}
