package service

import (
	"context"
	"errors"
	"io"
	"os"
	"time"

	"github.com/google/uuid"

	"baari/internal/domain"
	"baari/internal/proof"
)

// unattachedProofLifetime is how long an uploaded payout image waits for its payout.
const unattachedProofLifetime = 24 * time.Hour

// UploadPayoutProof stores an image for a payout that the caller is about to record, and returns its id.
func (s *Service) UploadPayoutProof(ctx context.Context, userID, committeeID string, image io.Reader) (string, error) {
	if err := domain.ValidateID("committeeId", committeeID); err != nil {
		return "", err
	}
	authorize := func(tx *transaction) error {
		sc, err := tx.openCommittee(userID, committeeID)
		if err != nil {
			return err
		}
		return sc.CheckEdit()
	}
	if err := s.read(ctx, authorize); err != nil {
		return "", err
	}
	var proofID string
	err := s.withProofImage(ctx, userID, committeeID, image, func(stored domain.Proof) error {
		proofID = stored.ID
		return s.write(ctx, func(tx *transaction) error {
			if err := authorize(tx); err != nil {
				return err
			}
			return tx.recordProof(stored)
		})
	})
	return proofID, err
}

// OpenProof returns the image file and its content type to a member of the proof's committee.
func (s *Service) OpenProof(ctx context.Context, userID, proofID string, size proof.Size) (*os.File, string, error) {
	stored, err := runTransaction(ctx, s.read, func(tx *transaction) (domain.Proof, error) {
		stored, err := tx.GetProof(proofID)
		if err == nil {
			_, err = tx.openCommittee(userID, stored.CommitteeID)
		}
		return stored, err
	})
	if err != nil {
		return nil, "", err
	}
	file, err := s.proofs.Open(stored.ID, size)
	if size == proof.Thumbnail {
		return file, proof.ThumbnailContentType, err
	}
	return file, stored.ContentType, err
}

// RemoveOrphanProofs deletes the uploads that no payout came to use, and the files without a row,
// which a crash can leave behind.
func (s *Service) RemoveOrphanProofs(ctx context.Context) error {
	proofIDs, err := runTransaction(ctx, s.read, func(tx *transaction) ([]string, error) {
		return tx.ListUnattachedProofIDs(tx.now.Add(-unattachedProofLifetime))
	})
	if err != nil {
		return err
	}
	for _, proofID := range proofIDs {
		if err := s.write(ctx, func(tx *transaction) error { return tx.DeleteProofIfUnattached(proofID) }); err != nil {
			return err
		}
	}
	return s.proofs.RemoveOrphans(func(proofID string) (bool, error) { return s.hasProof(ctx, proofID) })
}

// withProofImage stores image durably and then calls commit, whose transaction calls recordProof.
// The files are removed again if commit leaves no row, as after a refusal or a replayed request.
func (s *Service) withProofImage(ctx context.Context, userID, committeeID string, image io.Reader, commit func(domain.Proof) error) error {
	err := s.read(ctx, func(tx *transaction) error { return tx.CheckRateLimit(domain.ImageUploadLimit, userID, tx.now) })
	if err != nil {
		return err
	}
	// A random id, unlike domain.NewID, spreads the files evenly over the subdirectories.
	proofID := uuid.NewString()
	return s.proofs.Save(ctx, proofID, image, func(metadata proof.Metadata) error {
		commitErr := commit(domain.Proof{
			ID:          proofID,
			CommitteeID: committeeID,
			UploadedBy:  userID,
			ContentType: metadata.ContentType,
			Digest:      metadata.SHA256,
			CreatedAt:   domain.NewTimestamp(s.now()),
		})
		// If the lookup fails, RemoveOrphanProofs decides later.
		if exists, err := s.hasProof(context.WithoutCancel(ctx), proofID); err == nil && !exists {
			return errors.Join(commitErr, s.proofs.Remove(proofID))
		}
		return commitErr
	})
}

func (s *Service) hasProof(ctx context.Context, proofID string) (bool, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (bool, error) { return tx.HasProof(proofID) })
}

// recordProof inserts the proof's row and counts it against its uploader's daily limit.
func (tx *transaction) recordProof(stored domain.Proof) error {
	if err := tx.CheckRateLimit(domain.ImageUploadLimit, stored.UploadedBy, tx.now); err != nil {
		return err
	}
	if err := tx.RecordRateLimitEvent(domain.ImageUploadLimit, stored.UploadedBy, tx.now); err != nil {
		return err
	}
	return tx.InsertProof(stored)
}
