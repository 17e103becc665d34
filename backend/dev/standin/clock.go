// Package standin holds the stand-ins for the clock and the senders that the dev server and the tests use.
package standin

import (
	"sync"
	"time"
)

// Clock is the system clock with an adjustable offset. Its zero value shows the system time.
type Clock struct {
	mutex    sync.RWMutex
	baseTime time.Time
	setAt    time.Time
}

// Now returns the time last set plus the time that has elapsed since.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	if c.setAt.IsZero() {
		return time.Now()
	}
	return c.baseTime.Add(time.Since(c.setAt))
}

// Set moves the clock to now, from where it runs on.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.baseTime, c.setAt = now, time.Now()
}
