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
