package domain

import (
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// Date is a calendar date in the form YYYY-MM-DD. Valid dates compare correctly as strings.
type Date string

const (
	minDate Date = "1970-01-01"
	maxDate Date = "2999-12-31"
)

// NewDate returns the calendar date of instant in the instant's own location.
func NewDate(instant time.Time) Date { return Date(instant.Format(time.DateOnly)) }

// Validate returns a validation error for field unless the date exists and is in range.
func (d Date) Validate(field string) error {
	if _, err := time.Parse(time.DateOnly, string(d)); err != nil || d < minDate || d > maxDate {
		return NewValidationError(field, "must be a YYYY-MM-DD date from %s to %s", minDate, maxDate)
	}
	return nil
}

// AddDays returns the date that is dayCount days later.
func (d Date) AddDays(dayCount int) Date { return NewDate(d.parse().AddDate(0, 0, dayCount)) }

// AddMonths returns the date that is monthCount months later, clamped to the end of a shorter month.
func (d Date) AddMonths(monthCount int) Date {
	year, month, day := d.parse().Date()
	monthEnd := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return NewDate(monthEnd.AddDate(0, 0, min(0, day-monthEnd.Day())))
}

// At returns the instant at which the clocks of location show hour and minute on this date.
func (d Date) At(hour, minute int, location *time.Location) time.Time {
	year, month, day := d.parse().Date()
	instant := time.Date(year, month, day, hour, minute, 0, 0, location)
	if instant.Day() != day {
		// A daylight saving transition skipped this time and time.Date chose the previous day.
		if _, transition := instant.ZoneBounds(); NewDate(transition) == d {
			return transition
		}
	}
	return instant
}

// parse requires a date that passed Validate.
func (d Date) parse() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

var (
	// timeZonePattern excludes path aliases such as Asia//Karachi, which bounds locationCache.
	timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*){0,2}$`)
	locationCache   sync.Map
)

// LoadTimeZone returns the location of an IANA name, or a validation error for timeZone.
func LoadTimeZone(name string) (*time.Location, error) {
	cached, _ := locationCache.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	if name != "Local" && timeZonePattern.MatchString(name) {
		if location, err := time.LoadLocation(name); err == nil {
			locationCache.Store(name, location)
			return location, nil
		}
	}
	return nil, NewValidationError("timeZone", "must be an IANA time zone name")
}
