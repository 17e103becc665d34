package domain

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// EventPayload holds the values for the text of an activity entry or a notification, as they were
// when it was recorded. It is stored as JSON.
type EventPayload struct {
	CommitteeName     string   `json:"committeeName"`
	Currency          string   `json:"currency"`
	ActorName         string   `json:"actorName,omitempty"`
	ActorMembershipID string   `json:"actorMembershipId,omitempty"`
	MembershipID      string   `json:"membershipId,omitempty"`
	MemberName        string   `json:"memberName,omitempty"`
	PreviousName      string   `json:"previousName,omitempty"`
	PayerName         string   `json:"payerName,omitempty"`
	CreditorName      string   `json:"creditorName,omitempty"`
	Role              Role     `json:"role,omitempty"`
	Reason            string   `json:"reason,omitempty"`
	ChangedFields     []string `json:"changedFields,omitempty"`
	Order             []string `json:"order,omitempty"`
	PinnedNames       []string `json:"pinnedNames,omitzero"`
	RoundID           string   `json:"roundId,omitempty"`
	RoundNumber       int      `json:"roundNumber,omitempty"`
	DueDate           Date     `json:"dueDate,omitempty"`
	ContributionID    string   `json:"contributionId,omitempty"`
	ContributionIDs   []string `json:"contributionIds,omitempty"`
	AmountMinor       int64    `json:"amountMinor,omitempty"`
	SelfConfirmed     bool     `json:"selfConfirmed,omitempty"`
	Received          *bool    `json:"received,omitempty"`
}

// Value implements driver.Valuer.
func (p EventPayload) Value() (driver.Value, error) {
	encoded, err := json.Marshal(p)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (p *EventPayload) Scan(source any) error {
	encoded, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan event payload: unsupported type %T", source)
	}
	return json.Unmarshal([]byte(encoded), p)
}
