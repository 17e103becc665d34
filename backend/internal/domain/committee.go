package domain

// Frequency is the interval between due dates.
type Frequency string

// The frequencies.
const (
	FrequencyWeekly      Frequency = "weekly"
	FrequencyFortnightly Frequency = "fortnightly"
	FrequencyMonthly     Frequency = "monthly"
)

// CommitteeStatus is the stage of a committee's life cycle.
type CommitteeStatus string

// The committee statuses.
const (
	CommitteeDraft     CommitteeStatus = "draft"
	CommitteeActive    CommitteeStatus = "active"
	CommitteeCompleted CommitteeStatus = "completed"
	CommitteeCancelled CommitteeStatus = "cancelled"
)

// Terms are the settings of a committee that an admin chooses.
type Terms struct {
	Name                 string    `db:"name" json:"name"`
	Currency             string    `db:"currency" json:"currency"`
	ContributionMinor    int64     `db:"contribution_minor" json:"contributionMinor"`
	Frequency            Frequency `db:"frequency" json:"frequency"`
	StartDate            Date      `db:"start_date" json:"startDate"`
	GraceDays            int       `db:"grace_days" json:"graceDays"`
	SlotCount            int       `db:"slot_count" json:"slotCount"`
	TimeZone             string    `db:"time_zone" json:"timeZone"`
	AutoConfirmRecipient bool      `db:"auto_confirm_recipient" json:"autoConfirmRecipient"`
	PaymentInstructions  string    `db:"payment_instructions" json:"paymentInstructions"`
}

// Committee is a rotating savings group. CurrentRound is 0 before Start.
type Committee struct {
	ID string `db:"id" json:"id"`
	Terms
	Status       CommitteeStatus `db:"status" json:"status"`
	CurrentRound int             `db:"current_round" json:"currentRound"`
	Onboarded    bool            `db:"onboarded" json:"onboarded"`
	InviteCode   string          `db:"invite_code" json:"inviteCode,omitempty"`
	CreatedBy    string          `db:"created_by" json:"createdBy"`
	CreatedAt    Timestamp       `db:"created_at" json:"createdAt"`
}

// PotMinor returns the sum of one round's contributions.
func (t *Terms) PotMinor() int64 { return t.ContributionMinor * int64(t.SlotCount) }

// DueDate returns the due date of a round. It is always computed from StartDate, so a date clamped
// to a short month does not shift later ones.
func (t *Terms) DueDate(roundNumber int) Date {
	intervalCount := roundNumber - 1
	switch t.Frequency {
	case FrequencyWeekly:
		return t.StartDate.AddDays(7 * intervalCount)
	case FrequencyFortnightly:
		return t.StartDate.AddDays(14 * intervalCount)
	default:
		return t.StartDate.AddMonths(intervalCount)
	}
}

// OverdueAt returns the first instant at which the committee's local date is after the round's due
// date plus GraceDays.
func (t *Terms) OverdueAt(roundNumber int) (Timestamp, error) {
	location, err := LoadTimeZone(t.TimeZone)
	if err != nil {
		return 0, err
	}
	return NewTimestamp(t.DueDate(roundNumber).AddDays(t.GraceDays+1).At(0, 0, location)), nil
}

// IsOpen reports whether the committee is a draft or active.
func (c *Committee) IsOpen() bool { return c.Status == CommitteeDraft || c.Status == CommitteeActive }

// CheckOpen returns ErrCommitteeClosed for a completed or cancelled committee.
func (c *Committee) CheckOpen() error { return ensure(c.IsOpen(), ErrCommitteeClosed) }

// upcomingDueDate returns the due date of a round that is still to be paid out, or "".
func (c *Committee) upcomingDueDate(roundNumber int) Date {
	if c.Status != CommitteeActive || roundNumber < c.CurrentRound {
		return ""
	}
	return c.DueDate(roundNumber)
}
