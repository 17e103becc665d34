package store

import "baari/internal/domain"

const (
	// fromUserCommittees joins the memberships of user ?1, as caller, to their committees.
	fromUserCommittees = `
		FROM memberships caller
		CROSS JOIN committees ON committees.id = caller.committee_id
			AND caller.user_id = ?1 AND caller.status <> 'removed'`

	joinOwnSlots = `
		CROSS JOIN memberships slot ON slot.id = caller.id OR slot.payer_membership_id = caller.id`

	// isOutstanding matches a contribution c that is unpaid, and overdue or in a round up to the current one.
	isOutstanding = `
		c.state IN ('due', 'rejected', 'overdue')
		AND (c.state = 'overdue' OR c.round_number <= committees.current_round)
		AND committees.status <> 'cancelled'`

	joinAdminContributions = `
		CROSS JOIN contributions c INDEXED BY contributions_state
			ON c.committee_id = committees.id AND caller.role = 'admin'`
)

// ListOwnSlots returns the user's own slots and join requests, by committee and payout round.
func (tx *Tx) ListOwnSlots(userID string, now domain.Timestamp) ([]*domain.OwnSlot, error) {
	return selectRows[*domain.OwnSlot](tx, `
		SELECT committees.id, committees.status, name, currency, contribution_minor, frequency, start_date,
			slot_count, current_round, created_at, caller.status AS caller_status, caller.role AS caller_role,
			ifnull(slot.payout_round, 0) AS payout_round,
			ifnull((SELECT state FROM contributions
				WHERE committee_id = committees.id AND round_number = current_round AND slot_number = slot.slot_number
			), '') AS current_state,
			(SELECT ifnull(sum(amount_minor - paid_minor), 0) FROM contributions c
				WHERE membership_id = slot.id AND `+isOutstanding+`) AS balance_minor,
			(SELECT count(*) FROM contributions
				WHERE committee_id = committees.id AND state = 'submitted' AND slot_number = slot.slot_number
			) AS slot_submitted_count,
			(SELECT count(*) FROM contributions
				WHERE committee_id = committees.id AND state = 'submitted') AS total_submitted_count,
			(SELECT count(*) FROM memberships
				WHERE committee_id = committees.id AND status = 'active' AND role = 'admin') AS admin_count,
			(SELECT count(*) FROM memberships
				WHERE committee_id = committees.id AND status = 'pending') AS pending_request_count,
			EXISTS (SELECT 1 FROM contributions
				WHERE committee_id = committees.id AND state IN ('due', 'rejected') AND overdue_at <= ?2
			) AS has_unmarked_overdue`+
		fromUserCommittees+joinOwnSlots+`
		ORDER BY caller.committee_id, slot.payout_round`, userID, now)
}

// ListCandidateContributions returns, by due date, the contributions in the states of filter. For
// the admin filters these include the user's own slots.
func (tx *Tx) ListCandidateContributions(userID string, filter domain.ContributionFilter) ([]*domain.Contribution, error) {
	const selectFrom = selectContributionColumns + fromUserCommittees
	const orderBy = ` ORDER BY c.due_date, c.committee_id, c.slot_number`
	query := map[domain.ContributionFilter]string{
		domain.FilterPayable: selectFrom + joinOwnSlots + `
			CROSS JOIN contributions c ON c.membership_id = slot.id WHERE ` + isOutstanding + orderBy,
		domain.FilterCollectable: selectFrom + joinAdminContributions + ` WHERE ` + isOutstanding + orderBy,
		domain.FilterReviewable:  selectFrom + joinAdminContributions + ` WHERE c.state = 'submitted'` + orderBy,
	}[filter]
	return selectRows[*domain.Contribution](tx, query, userID)
}
