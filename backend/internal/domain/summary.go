package domain

import (
	"cmp"
	"slices"
)

// OwnSlot is one of a user's own slots or join requests, with the figures that Home shows.
type OwnSlot struct {
	// Committee has only the fields of CommitteeSummary, Frequency, StartDate and CreatedAt.
	Committee
	CallerStatus        MembershipStatus  `db:"caller_status"`
	CallerRole          Role              `db:"caller_role"`
	PayoutRound         int               `db:"payout_round"`
	CurrentState        ContributionState `db:"current_state"`
	BalanceMinor        int64             `db:"balance_minor"`
	SlotSubmittedCount  int               `db:"slot_submitted_count"`
	TotalSubmittedCount int               `db:"total_submitted_count"`
	AdminCount          int               `db:"admin_count"`
	PendingRequestCount int               `db:"pending_request_count"`
	ReadyRoundID        string            `db:"ready_round_id"`
	// HasUnmarkedOverdue is true if the committee has a late contribution that is not yet overdue.
	HasUnmarkedOverdue bool `db:"has_unmarked_overdue"`
}

// CommitteeSummary is a committee's card on Home.
type CommitteeSummary struct {
	ID                  string            `json:"id"`
	Name                string            `json:"name"`
	Status              CommitteeStatus   `json:"status"`
	Role                Role              `json:"role"`
	Currency            string            `json:"currency"`
	ContributionMinor   int64             `json:"contributionMinor"`
	PotMinor            int64             `json:"potMinor"`
	CurrentRound        int               `json:"currentRound"`
	SlotCount           int               `json:"slotCount"`
	NextDueDate         Date              `json:"nextDueDate,omitempty"`
	ContributionState   ContributionState `json:"contributionState,omitempty"`
	BalanceMinor        int64             `json:"balanceMinor"`
	PendingReviewCount  int               `json:"pendingReviewCount"`
	PendingRequestCount int               `json:"pendingRequestCount"`
	OwnPayoutRounds     []int             `json:"ownPayoutRounds"`
	NextPayoutDate      Date              `json:"nextPayoutDate,omitempty"`
	ReadyRoundID        string            `json:"readyRoundId,omitempty"`
	createdAt           Timestamp
}

// PendingRequest is a user's own join request. ID is the pending membership's.
type PendingRequest struct {
	ID string `json:"id"`
	InvitePreview
}

// CommitteeList is the content of Home.
type CommitteeList struct {
	Items           []*CommitteeSummary `json:"items"`
	PendingRequests []PendingRequest    `json:"pendingRequests"`
}

var (
	statusesInListOrder = []CommitteeStatus{CommitteeActive, CommitteeDraft, CommitteeCompleted, CommitteeCancelled}
	statesByUrgency     = []ContributionState{
		ContributionConfirmed, ContributionSubmitted, ContributionDue, ContributionRejected, ContributionOverdue,
	}
)

// SummarizeCommittees merges a user's slots into one summary per committee: active ones by next due
// date, then drafts, then closed ones. It skips requests.
func SummarizeCommittees(slots []*OwnSlot) []*CommitteeSummary {
	slices.SortFunc(slots, func(a, b *OwnSlot) int { return cmp.Or(cmp.Compare(a.ID, b.ID), a.PayoutRound-b.PayoutRound) })
	summaries := make([]*CommitteeSummary, 0, len(slots))
	var summary *CommitteeSummary
	for _, slot := range slots {
		if slot.CallerStatus != MembershipActive {
			continue
		}
		if summary == nil || summary.ID != slot.ID {
			summary = newCommitteeSummary(slot)
			summaries = append(summaries, summary)
		}
		summary.addSlot(slot)
	}
	slices.SortStableFunc(summaries, func(a, b *CommitteeSummary) int {
		return cmp.Or(
			slices.Index(statusesInListOrder, a.Status)-slices.Index(statusesInListOrder, b.Status),
			cmp.Compare(a.NextDueDate, b.NextDueDate),
			cmp.Compare(b.createdAt, a.createdAt),
		)
	})
	return summaries
}

func newCommitteeSummary(slot *OwnSlot) *CommitteeSummary {
	summary := &CommitteeSummary{
		ID:                slot.ID,
		Name:              slot.Name,
		Status:            slot.Status,
		Role:              slot.CallerRole,
		Currency:          slot.Currency,
		ContributionMinor: slot.ContributionMinor,
		PotMinor:          slot.PotMinor(),
		CurrentRound:      slot.CurrentRound,
		SlotCount:         slot.SlotCount,
		NextDueDate:       slot.upcomingDueDate(slot.CurrentRound),
		ReadyRoundID:      slot.ReadyRoundID,
		createdAt:         slot.CreatedAt,
	}
	if slot.CallerRole == RoleAdmin {
		summary.PendingReviewCount, summary.PendingRequestCount = slot.TotalSubmittedCount, slot.PendingRequestCount
	}
	return summary
}

func (s *CommitteeSummary) addSlot(slot *OwnSlot) {
	s.BalanceMinor += slot.BalanceMinor
	s.OwnPayoutRounds = append(s.OwnPayoutRounds, slot.PayoutRound)
	s.NextPayoutDate = cmp.Or(s.NextPayoutDate, slot.upcomingDueDate(slot.PayoutRound))
	if slices.Index(statesByUrgency, slot.CurrentState) > slices.Index(statesByUrgency, s.ContributionState) {
		s.ContributionState = slot.CurrentState
	}
	if s.Role == RoleAdmin && checkReviewer(s.Role, true, slot.AdminCount) != nil {
		s.PendingReviewCount -= slot.SlotSubmittedCount
	}
}
