package domain

// Proof describes a stored image. Digest is the hexadecimal SHA-256 of the uploaded bytes.
type Proof struct {
	ID          string    `db:"id" json:"id"`
	CommitteeID string    `db:"committee_id" json:"-"`
	UploadedBy  string    `db:"uploaded_by" json:"-"`
	ContentType string    `db:"content_type" json:"-"`
	Digest      string    `db:"digest" json:"-"`
	CreatedAt   Timestamp `db:"created_at" json:"-"`
}
