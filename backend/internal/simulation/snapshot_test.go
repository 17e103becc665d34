package simulation_test

import (
	"errors"
	"math"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/domain"
	"baari/internal/store"
)

// snapshot is the stored state of the committee. Of the append-only lists it holds the newest items.
type snapshot struct {
	Committee           *domain.Committee
	Roster              domain.Roster
	ClaimCodes          []*domain.ClaimCode
	Rounds              []*domain.Round
	Contributions       []*domain.Contribution
	Payments            domain.Payments
	ReminderRules       []domain.ReminderRule
	NewestActivity      []domain.ActivityEntry
	NewestNotifications []domain.Notification
}

func (m *machine) readSnapshot(t *rapid.T) *snapshot {
	s := &snapshot{}
	require.NoError(t, m.server.Store.Read(t.Context(), func(tx *store.Tx) error {
		errs := make([]error, 6)
		s.Committee, errs[0] = tx.GetCommittee(m.committeeID)
		s.Roster, errs[1] = tx.GetRoster(m.committeeID)
		s.ClaimCodes, errs[2] = tx.ListClaimCodes(m.committeeID, 1)
		s.Rounds, errs[3] = tx.ListRounds(m.committeeID)
		s.NewestActivity, errs[4] = tx.ListActivityEntries(m.committeeID, math.MaxInt64, 1)
		s.ReminderRules, errs[5] = tx.ListReminderRules(m.committeeID)
		for _, round := range s.Rounds {
			contributions, err := tx.ListRoundContributions(round)
			s.Contributions, errs = append(s.Contributions, contributions...), append(errs, err)
		}
		for _, contribution := range s.Contributions {
			payments, err := tx.ListPayments(contribution.ID)
			s.Payments, errs = append(s.Payments, payments...), append(errs, err)
		}
		for _, user := range m.users {
			notifications, err := tx.ListNotifications(user.User.ID, math.MaxInt64, 1)
			s.NewestNotifications, errs = append(s.NewestNotifications, notifications...), append(errs, err)
		}
		return errors.Join(errs...)
	}))
	return s
}

// The predicates below restate the role rules without the domain package's checks.

func isAnyUser(string) bool { return true }

func (s *snapshot) isMember(userID string) bool { return s.Roster.Active().FindByUser(userID) != nil }

func (s *snapshot) isAdmin(userID string) bool { return s.Roster.Admins().FindByUser(userID) != nil }

func (s *snapshot) getOwnerID(membershipID string) string {
	slot := s.Roster.Find(membershipID)
	if payer := s.Roster.Find(slot.PayerMembershipID); payer != nil {
		return payer.UserID
	}
	return slot.UserID
}

func (s *snapshot) matchReviewers(contribution *domain.Contribution) func(userID string) bool {
	return func(userID string) bool {
		return s.isAdmin(userID) && (s.getOwnerID(contribution.MembershipID) != userID || len(s.Roster.Admins()) == 1)
	}
}
