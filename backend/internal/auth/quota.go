package auth

import (
	"net/netip"

	"baari/internal/domain"
)

// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

// quota is a rate limit applied to one subject.
type quota struct {
	limit   domain.RateLimit
	subject string
}

// quotaSubjects are the hashed identities that a sign-in request counts against.
type quotaSubjects struct {
	address string
	ip      string
	client  string
}

func (s *Service) getQuotaSubjects(address Address, clientIP string) quotaSubjects {
	if parsed, err := netip.ParseAddr(clientIP); err == nil && !parsed.Unmap().Is4() {
		clientIP = netip.PrefixFrom(parsed, ipv6SubscriberBits).Masked().String()
	}
	return quotaSubjects{
		address: s.computeHash("address", address.Value),
		ip:      s.computeHash("ip", clientIP),
		client:  s.computeHash("client", address.Value, clientIP),
	}
}

// quotaOperation is one of the rate limit methods of store.Tx.
type quotaOperation func(limit domain.RateLimit, subject string, at domain.Timestamp) error

func applyToQuotas(operation quotaOperation, at domain.Timestamp, quotas []quota) error {
	for _, current := range quotas {
		if err := operation(current.limit, current.subject, at); err != nil {
			return err
		}
	}
	return nil
}
