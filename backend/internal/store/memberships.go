package store

import (
	"cmp"
	"slices"

	"baari/internal/domain"
)

const selectMemberships = `
	SELECT id, committee_id, display_name, role, status, contact_phone, joined_at, owned_since,
		ifnull(user_id, '') AS user_id,
		ifnull(slot_number, 0) AS slot_number,
		ifnull(payout_round, 0) AS payout_round,
		ifnull(payer_membership_id, '') AS payer_membership_id,
		ifnull(claimed_membership_id, '') AS claimed_membership_id,
		ifnull(added_by, '') AS added_by
	FROM memberships`

// InsertMembership stores a new slot or join request.
func (tx *Tx) InsertMembership(membership *domain.Membership) error {
	return tx.execNamed(`
		INSERT INTO memberships (
			id, committee_id, user_id, display_name, role, status, slot_number, payout_round,
			claimed_membership_id, contact_phone, added_by, joined_at, owned_since)
		VALUES (
			:id, :committee_id, nullif(:user_id, ''), :display_name, :role, :status,
			nullif(:slot_number, 0), nullif(:payout_round, 0), nullif(:claimed_membership_id, ''),
			:contact_phone, nullif(:added_by, ''), :joined_at, :owned_since)`, membership)
}

// UpdateMemberships stores the mutable fields of each membership, in the given order.
func (tx *Tx) UpdateMemberships(memberships ...*domain.Membership) error {
	for _, membership := range memberships {
		err := tx.execNamed(`
			UPDATE memberships SET
				user_id = nullif(:user_id, ''), display_name = :display_name, role = :role, status = :status,
				slot_number = nullif(:slot_number, 0), payout_round = nullif(:payout_round, 0),
				payer_membership_id = nullif(:payer_membership_id, ''), contact_phone = :contact_phone,
				claimed_membership_id = nullif(:claimed_membership_id, ''),
				joined_at = :joined_at, owned_since = :owned_since
			WHERE committee_id = :committee_id AND id = :id`, membership)
		if err != nil {
			return err
		}
	}
	return nil
}

// RenumberSlots stores all active memberships of a committee. It clears both numberings first,
// because SQLite checks unique indexes row by row.
func (tx *Tx) RenumberSlots(committeeID string, slots domain.Roster) error {
	err := tx.exec(`UPDATE memberships SET slot_number = NULL, payout_round = NULL WHERE committee_id = ?`, committeeID)
	if err != nil {
		return err
	}
	return tx.UpdateMemberships(slots...)
}

// GetMembership returns a membership in any status.
func (tx *Tx) GetMembership(id string) (*domain.Membership, error) {
	membership, err := getRow[domain.Membership](tx, selectMemberships+` WHERE id = ?`, id)
	return &membership, err
}

// GetRoster returns the active memberships by slot number, then the pending ones by request time.
func (tx *Tx) GetRoster(committeeID string) (domain.Roster, error) {
	roster, err := selectRows[*domain.Membership](tx, selectMemberships+` WHERE committee_id = ? AND status <> 'removed'`, committeeID)
	// Every request loads a roster, and starting SQLite's sorter costs more than this sort.
	slices.SortStableFunc(roster, func(a, b *domain.Membership) int {
		return cmp.Or(cmp.Compare(a.Status, b.Status), a.SlotNumber-b.SlotNumber, cmp.Compare(a.JoinedAt, b.JoinedAt))
	})
	return roster, err
}

// ListUserMemberships returns the user's active and pending memberships.
func (tx *Tx) ListUserMemberships(userID string) ([]*domain.Membership, error) {
	return selectRows[*domain.Membership](tx, selectMemberships+` WHERE user_id = ? AND status <> 'removed'`, userID)
}

// ListMemberUserIDs returns the users who are active members of a committee.
func (tx *Tx) ListMemberUserIDs(committeeID string) ([]string, error) {
	return selectRows[string](tx, `
		SELECT user_id FROM memberships WHERE committee_id = ? AND status = 'active' AND user_id IS NOT NULL`, committeeID)
}
