package store

import "baari/internal/domain"

const (
	// fromUserCommittees joins the memberships of user ?1, as caller, to their committees.
	fromUserCommittees = `
		FROM memberships caller
		CROSS JOIN committees ON committees.id = caller.committee_id
			AND caller.user_id = ?1 AND caller.status <> 'removed'`

	// The unary plus drops the column's affinity, which would rule out the expression index.
	joinOwnSlots = `
		CROSS JOIN memberships slot ON ifnull(slot.payer_membership_id, slot.id) = +caller.id`

	// isOutstanding matches a contribution c that is unpaid, and overdue or in a round up to the current one.
	isOutstanding = `
		c.state IN ('due', 'rejected', 'overdue')
		AND (c.state = 'overdue' OR c.round_number <= committees.current_round)
		AND committees.status <> 'cancelled'`

	joinAdminContributions = `
		CROSS JOIN contributions c INDEXED BY contributions_state
			ON c.committee_id = committees.id AND caller.role = 'admin'`
)

// ListOwnSlots returns the user's own slots and join requests, in no particular order. The counts
// that only admins see are 0 for a member.
func (tx *Tx) ListOwnSlots(userID string, now domain.Timestamp) ([]*domain.OwnSlot, error) {
	const (
		countSubmitted   = `SELECT count(*) FROM contributions WHERE committee_id = committees.id AND state = 'submitted'`
		countMemberships = `SELECT count(*) FROM memberships WHERE committee_id = committees.id`
		// Between job runs no committee has a late contribution, which one index lookup shows.
		selectLate = `SELECT 1 FROM contributions WHERE state IN ('due', 'rejected') AND overdue_at <= ?2`
	)
	return selectRows[*domain.OwnSlot](tx, `
		SELECT committees.id, committees.status, name, currency, contribution_minor, frequency, start_date,
			slot_count, current_round, created_at, caller.status AS caller_status, caller.role AS caller_role,
			ifnull(slot.payout_round, 0) AS payout_round,
			ifnull((SELECT state FROM contributions
				WHERE committee_id = committees.id AND round_number = current_round AND slot_number = slot.slot_number
			), '') AS current_state,
			(SELECT ifnull(sum(amount_minor - paid_minor), 0) FROM contributions c
				WHERE membership_id = slot.id AND `+isOutstanding+`) AS balance_minor,
			iif(caller.role = 'admin', (`+countSubmitted+` AND slot_number = slot.slot_number), 0) AS slot_submitted_count,
			iif(caller.role = 'admin', (`+countSubmitted+`), 0) AS total_submitted_count,
			iif(caller.role = 'admin', (`+countMemberships+` AND status = 'active' AND role = 'admin'), 0) AS admin_count,
			iif(caller.role = 'admin', (`+countMemberships+` AND status = 'pending'), 0) AS pending_request_count,
			ifnull(iif(caller.role = 'admin' AND committees.status = 'active', (SELECT id FROM rounds
				WHERE committee_id = committees.id AND number = current_round AND payout_status = 'ready'
			), NULL), '') AS ready_round_id,
			iif(EXISTS (`+selectLate+`), EXISTS (`+selectLate+` AND committee_id = committees.id), 0) AS has_unmarked_overdue`+
		fromUserCommittees+joinOwnSlots, userID, now)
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
