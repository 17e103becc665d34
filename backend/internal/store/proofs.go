package store

import "baari/internal/domain"

// InsertProof stores the description of an image whose files are already durable.
func (tx *Tx) InsertProof(proof domain.Proof) error {
	return tx.execNamed(`
		INSERT INTO proofs (id, committee_id, uploaded_by, content_type, digest, created_at)
		VALUES (:id, :committee_id, :uploaded_by, :content_type, :digest, :created_at)`, proof)
}

// GetProof returns the description of a stored image.
func (tx *Tx) GetProof(id string) (domain.Proof, error) {
	return getRow[domain.Proof](tx, `SELECT * FROM proofs WHERE id = ?`, id)
}

// HasProof reports whether a proof row exists.
func (tx *Tx) HasProof(id string) (bool, error) {
	return getRow[bool](tx, `SELECT EXISTS (SELECT 1 FROM proofs WHERE id = ?)`, id)
}

const isProofUnattached = `
	NOT EXISTS (SELECT 1 FROM payments WHERE proof_id = proofs.id) AND
	NOT EXISTS (SELECT 1 FROM rounds WHERE payout_proof_id = proofs.id)`

// ListUnattachedProofIDs returns the proofs uploaded before createdBefore that no payment or payout uses.
func (tx *Tx) ListUnattachedProofIDs(createdBefore domain.Timestamp) ([]string, error) {
	return selectRows[string](tx, `SELECT id FROM proofs WHERE created_at < ? AND`+isProofUnattached, createdBefore)
}

// DeleteProofIfUnattached removes a proof row unless a payment or payout uses it.
func (tx *Tx) DeleteProofIfUnattached(id string) error {
	return tx.exec(`DELETE FROM proofs WHERE id = ? AND`+isProofUnattached, id)
}

// DeleteReviewedProofs removes the proof rows of the reviewed payments of the slots that the user
// holds, and returns their ids.
func (tx *Tx) DeleteReviewedProofs(userID string) ([]string, error) {
	return selectRows[string](tx, `
		DELETE FROM proofs WHERE id IN (
			SELECT p.proof_id FROM memberships slot
			CROSS JOIN contributions c ON c.committee_id = slot.committee_id AND c.membership_id = slot.id
			CROSS JOIN payments p ON p.contribution_id = c.id
			WHERE slot.user_id = ? AND slot.status <> 'removed' AND p.status <> 'submitted')
		RETURNING id`, userID)
}
