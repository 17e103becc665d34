package store

import (
	"encoding/json"
	"errors"

	"baari/internal/domain"
)

const (
	selectPaymentColumns = `
		SELECT p.id, p.committee_id, p.contribution_id, p.status, p.amount_minor, p.paid_date, p.method,
			p.reference, p.reject_reason, p.reviewed_by_name, p.reversed_by_name, p.recorded_by_admin,
			p.self_confirmed, p.settled_at, p.created_by, p.created_at,
			ifnull(p.proof_id, '') AS proof_id,
			ifnull(p.reviewed_by, '') AS reviewed_by,
			ifnull(p.duplicate_of_payment_id, '') AS duplicate_of_payment_id,
			ifnull(p.creditor_membership_id, '') AS creditor_membership_id`
	selectPayments = selectPaymentColumns + ` FROM payments p`
)

// SavePayment inserts a payment, or stores the review, reversal and settlement of an existing one.
func (tx *Tx) SavePayment(payment *domain.Payment) error {
	record := struct {
		domain.Payment
		Key string `db:"reference_key"`
	}{*payment, payment.ReferenceKey()}
	return tx.execNamed(`
		INSERT INTO payments (
			id, committee_id, contribution_id, status, amount_minor, paid_date, method, reference,
			reject_reason, reviewed_by_name, reversed_by_name, recorded_by_admin, self_confirmed,
			settled_at, created_by, created_at, reference_key, proof_id, reviewed_by,
			duplicate_of_payment_id, creditor_membership_id)
		VALUES (
			:id, :committee_id, :contribution_id, :status, :amount_minor, :paid_date, :method, :reference,
			:reject_reason, :reviewed_by_name, :reversed_by_name, :recorded_by_admin, :self_confirmed,
			:settled_at, :created_by, :created_at, nullif(:reference_key, ''), nullif(:proof_id, ''),
			nullif(:reviewed_by, ''), nullif(:duplicate_of_payment_id, ''), nullif(:creditor_membership_id, ''))
		ON CONFLICT (id) DO UPDATE SET
			status = excluded.status, reject_reason = excluded.reject_reason, reviewed_by = excluded.reviewed_by,
			reviewed_by_name = excluded.reviewed_by_name, reversed_by_name = excluded.reversed_by_name,
			self_confirmed = excluded.self_confirmed, settled_at = excluded.settled_at`, record)
}

// GetPayment returns a payment without checking access.
func (tx *Tx) GetPayment(id string) (*domain.Payment, error) {
	payment, err := getRow[domain.Payment](tx, selectPayments+` WHERE id = ?`, id)
	return &payment, err
}

// ListPayments returns a contribution's payments, oldest first.
func (tx *Tx) ListPayments(contributionID string) (domain.Payments, error) {
	return selectRows[*domain.Payment](tx, selectPayments+` WHERE contribution_id = ? ORDER BY sequence`, contributionID)
}

// ListLatestPayments returns the latest payment of each contribution that has one.
func (tx *Tx) ListLatestPayments(contributions []*domain.Contribution) (domain.Payments, error) {
	paymentIDs := map[string]string{}
	for _, contribution := range contributions {
		if contribution.LatestPaymentID != "" {
			paymentIDs[contribution.ID] = contribution.LatestPaymentID
		}
	}
	if len(paymentIDs) == 0 {
		return nil, nil
	}
	encodedIDs, err := json.Marshal(paymentIDs)
	if err != nil {
		return nil, err
	}
	// A round's contribution ids are adjacent in their index, whereas payment ids are random.
	return selectRows[*domain.Payment](tx, selectPaymentColumns+`
		FROM json_each(?) CROSS JOIN payments p INDEXED BY payments_contribution
			ON p.contribution_id = json_each.key AND p.id = json_each.value`, string(encodedIDs))
}

// ListCovers returns a committee's confirmed, unsettled covers, oldest first.
func (tx *Tx) ListCovers(committeeID string) ([]*domain.Cover, error) {
	return selectRows[*domain.Cover](tx, selectPaymentColumns+`, c.membership_id AS debtor_membership_id, c.round_number
		FROM payments p JOIN contributions c ON c.id = p.contribution_id
		WHERE p.committee_id = ? AND p.creditor_membership_id IS NOT NULL
			AND p.status = 'confirmed' AND p.settled_at IS NULL
		ORDER BY p.sequence`, committeeID)
}

// FindDuplicatePaymentID returns the oldest submitted or confirmed payment of the proof's committee
// with the same image or, failing that, with the same referenceKey. It returns "" if there is none.
func (tx *Tx) FindDuplicatePaymentID(proof domain.Proof, referenceKey string) (string, error) {
	id, err := getRow[string](tx, `
		SELECT id FROM (
			SELECT p.id, p.status, p.sequence, 1 AS priority FROM proofs JOIN payments p ON p.proof_id = proofs.id
			WHERE proofs.committee_id = ?1 AND digest = ?2
			UNION ALL
			SELECT id, status, sequence, 2 FROM payments WHERE committee_id = ?1 AND reference_key = ?3)
		WHERE status IN ('submitted', 'confirmed')
		ORDER BY priority, sequence LIMIT 1`, proof.CommitteeID, proof.Digest, referenceKey)
	if errors.Is(err, domain.ErrNotFound) {
		return "", nil
	}
	return id, err
}

// HaveSameImage reports whether two proofs exist and were uploaded with identical bytes.
func (tx *Tx) HaveSameImage(proofID, otherProofID string) (bool, error) {
	return getRow[bool](tx, `
		SELECT EXISTS (SELECT 1 FROM proofs a JOIN proofs b USING (digest) WHERE a.id = ? AND b.id = ?)`,
		proofID, otherProofID)
}
