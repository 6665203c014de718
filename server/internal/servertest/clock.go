package servertest

import (
	"sync"
	"time"
)

// Clock starts at the real time, and moves only when the test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	c.now = now
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
