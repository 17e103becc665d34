// Package standin holds the stand-ins for the clock and the senders that the dev server and the tests use.
package standin

import (
	"sync"
	"time"
)

// Clock is the system clock with an adjustable offset. Its zero value shows the system time.
type Clock struct {
	mutex   sync.RWMutex
	setTo   time.Time
	setWhen time.Time
}

// Now returns the time last set plus the time that has elapsed since.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	if c.setWhen.IsZero() {
		return time.Now()
	}
	return c.setTo.Add(time.Since(c.setWhen))
}

// Set moves the clock to now, from where it runs on.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.setTo, c.setWhen = now, time.Now()
}
