package domain

import (
	"cmp"
	"slices"
	"time"
)

// ReminderScope says whether a rule applies to every member or only to its owner.
type ReminderScope string

// The reminder scopes.
const (
	ReminderScopeCommittee ReminderScope = "committee"
	ReminderScopePersonal  ReminderScope = "personal"
)

const (
	maxReminderOffsetDays = 7
	maxReminderRuleCount  = 15
	timeOfDayLayout       = "15:04"
	// defaultTimeOfDay is the time of the default rules and of the overdue notice.
	defaultTimeOfDay TimeOfDay = "09:00"
)

// TimeOfDay is a wall clock time in the form HH:mm.
type TimeOfDay string

// Validate returns a validation error unless the time exists and has two digits per part.
func (t TimeOfDay) Validate() error {
	_, err := time.Parse(timeOfDayLayout, string(t))
	return ensure(err == nil && len(t) == len(timeOfDayLayout), NewValidationError("timeOfDay", "must be HH:mm"))
}

// On returns the instant of this time on date in location. It requires a time that passed Validate.
func (t TimeOfDay) On(date Date, location *time.Location) Timestamp {
	parsed, _ := time.Parse(timeOfDayLayout, string(t))
	return NewTimestamp(date.At(parsed.Hour(), parsed.Minute(), location))
}

// ReminderRule reminds of each round OffsetDays after its due date, in the recipient's time zone.
type ReminderRule struct {
	ID          string        `db:"id" json:"id"`
	CommitteeID string        `db:"committee_id" json:"committeeId"`
	Scope       ReminderScope `db:"scope" json:"scope"`
	OwnerUserID NullableID    `db:"owner_user_id" json:"ownerUserId"`
	OffsetDays  int           `db:"offset_days" json:"offsetDays"`
	TimeOfDay   TimeOfDay     `db:"time_of_day" json:"timeOfDay"`
	Enabled     bool          `db:"enabled" json:"enabled"`
	Deleted     bool          `db:"deleted" json:"-"`
	CreatedBy   string        `db:"created_by" json:"-"`
	// EffectiveAt is when the rule was created or last changed. It skips earlier times.
	EffectiveAt Timestamp `db:"effective_at" json:"-"`
}

// ReminderRulePatch is a partial update of a rule. A nil field is left unchanged.
type ReminderRulePatch struct {
	OffsetDays *int
	TimeOfDay  *TimeOfDay
	Enabled    *bool
}

// NewDefaultReminderRules returns the committee-wide rules of a new committee.
func NewDefaultReminderRules(committee *Committee) []ReminderRule {
	var rules []ReminderRule
	for _, offsetDays := range []int{-2, 0, 1} {
		rules = append(rules, ReminderRule{
			ID:          NewID(),
			CommitteeID: committee.ID,
			Scope:       ReminderScopeCommittee,
			OffsetDays:  offsetDays,
			TimeOfDay:   defaultTimeOfDay,
			Enabled:     true,
			CreatedBy:   committee.CreatedBy,
			EffectiveAt: committee.CreatedAt,
		})
	}
	return rules
}

// Validate returns a validation error for the first field that is out of range.
func (r ReminderRule) Validate() error {
	return cmp.Or(
		ValidateID("id", r.ID),
		ValidateID("committeeId", r.CommitteeID),
		ValidateEnum("scope", r.Scope, ReminderScopeCommittee, ReminderScopePersonal),
		ValidateRange("offsetDays", r.OffsetDays, -maxReminderOffsetDays, maxReminderOffsetDays),
		r.TimeOfDay.Validate(),
	)
}

// AppliesTo reports whether the rule is committee-wide or the user's own.
func (r ReminderRule) AppliesTo(userID string) bool {
	return r.Scope == ReminderScopeCommittee || r.OwnerUserID == NullableID(userID)
}

// Apply returns a copy of rule with the patch's fields.
func (p ReminderRulePatch) Apply(rule ReminderRule) ReminderRule {
	assignIfSet(&rule.OffsetDays, p.OffsetDays)
	assignIfSet(&rule.TimeOfDay, p.TimeOfDay)
	assignIfSet(&rule.Enabled, p.Enabled)
	return rule
}

// CheckLimit returns limit_exceeded if the rule's owner has no room for it among committeeRules.
func (r ReminderRule) CheckLimit(committeeRules []ReminderRule) error {
	ownerRules := slices.DeleteFunc(slices.Clone(committeeRules), func(other ReminderRule) bool {
		return other.OwnerUserID != r.OwnerUserID
	})
	return ensure(len(ownerRules) < maxReminderRuleCount,
		NewError(CodeLimitExceeded, "at most %d reminder rules per committee and owner", maxReminderRuleCount))
}

// CheckManageReminderRule hides other users' personal rules and reserves committee-wide ones to admins.
func (a *Access) CheckManageReminderRule(rule ReminderRule) error {
	if rule.Scope == ReminderScopeCommittee {
		return a.CheckAdmin()
	}
	return ensure(rule.AppliesTo(a.Caller.UserID), ErrNotFound)
}
