package domain

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Timestamp is Unix time in milliseconds. It is RFC 3339 text in JSON, and its zero value is NULL
// in SQL.
type Timestamp int64

// NewTimestamp truncates instant to milliseconds.
func NewTimestamp(instant time.Time) Timestamp { return Timestamp(instant.UnixMilli()) }

// Time returns the instant in UTC.
func (t Timestamp) Time() time.Time { return time.UnixMilli(int64(t)).UTC() }

// Add returns the timestamp that is duration later.
func (t Timestamp) Add(duration time.Duration) Timestamp {
	return t + Timestamp(duration.Milliseconds())
}

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) { return t.Time().MarshalText() }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *Timestamp) UnmarshalText(text []byte) error {
	var instant time.Time
	if err := instant.UnmarshalText(text); err != nil {
		return err
	}
	*t = NewTimestamp(instant)
	return nil
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) {
	if t == 0 {
		return nil, nil
	}
	return int64(t), nil
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	milliseconds, ok := source.(int64)
	if !ok && source != nil {
		return fmt.Errorf("scan timestamp: unsupported type %T", source)
	}
	*t = Timestamp(milliseconds)
	return nil
}
