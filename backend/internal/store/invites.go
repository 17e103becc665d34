package store

import "baari/internal/domain"

// CodeTarget is what a code refers to. MembershipID is empty for an invite code.
type CodeTarget struct {
	CommitteeID  string `db:"committee_id"`
	MembershipID string `db:"membership_id"`
}

// GetCodeTarget looks up an invite code or an unexpired claim code.
func (tx *Tx) GetCodeTarget(code string, now domain.Timestamp) (CodeTarget, error) {
	return getRow[CodeTarget](tx, `
		SELECT id AS committee_id, '' AS membership_id FROM committees WHERE invite_code = ?1
		UNION ALL
		SELECT committee_id, membership_id FROM claim_codes WHERE code = ?1 AND expires_at > ?2`, code, now)
}

// IsCodeTaken reports whether code is stored as an invite code or a claim code.
func (tx *Tx) IsCodeTaken(code string) (bool, error) {
	return getRow[bool](tx, `
		SELECT EXISTS (SELECT 1 FROM committees WHERE invite_code = ?1)
			OR EXISTS (SELECT 1 FROM claim_codes WHERE code = ?1)`, code)
}

// ReplaceClaimCode stores a slot's claim code and deletes its previous one.
func (tx *Tx) ReplaceClaimCode(claimCode *domain.ClaimCode) error {
	return tx.execNamed(`
		REPLACE INTO claim_codes (code, committee_id, membership_id, expires_at)
		VALUES (:code, :committee_id, :membership_id, :expires_at)`, claimCode)
}

// DeleteClaimCode deletes a slot's claim code, if it has one.
func (tx *Tx) DeleteClaimCode(slot *domain.Membership) error {
	return tx.exec(`DELETE FROM claim_codes WHERE committee_id = ? AND membership_id = ?`, slot.CommitteeID, slot.ID)
}

// ListClaimCodes returns a committee's unexpired claim codes.
func (tx *Tx) ListClaimCodes(committeeID string, now domain.Timestamp) ([]*domain.ClaimCode, error) {
	return selectRows[*domain.ClaimCode](tx, `
		SELECT * FROM claim_codes WHERE committee_id = ? AND expires_at > ?`, committeeID, now)
}
