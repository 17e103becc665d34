// Package proof validates uploaded images and keeps them, with their thumbnails, as files.
package proof

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"runtime"
	"sync"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

// Metadata describes a saved image.
type Metadata struct {
	ContentType string
	// SHA256 is the hex digest of the bytes as uploaded.
	SHA256 string
}

// Store keeps proof files under one directory.
type Store struct {
	directory string
	// workers leaves half of the CPUs to other requests; pixelBudget bounds the decoded images in memory.
	workers     *semaphore.Weighted
	pixelBudget *semaphore.Weighted
	// uncommittedIDs holds the proofs whose database row may be about to commit.
	uncommittedIDs sync.Map
}

func init() {
	// By default one resize occupies every CPU, which would defeat the limit of Store.workers.
	imaging.SetMaxProcs(1)
}

// NewStore creates directory if it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create proof directory: %w", err)
	}
	return &Store{
		directory:   directory,
		workers:     semaphore.NewWeighted(int64(max(runtime.GOMAXPROCS(0)/2, 1))),
		pixelBudget: semaphore.NewWeighted(MaxPixelCount),
	}, nil
}

// Save validates source, writes it and its thumbnail durably under id, and then calls commit, which
// records the proof. RemoveOrphans leaves the files alone until commit has returned.
func (s *Store) Save(ctx context.Context, id string, source io.Reader, commit func(Metadata) error) error {
	s.uncommittedIDs.Store(id, struct{}{})
	defer s.uncommittedIDs.Delete(id)
	metadata, err := s.writeImages(ctx, id, source)
	if err != nil {
		return err
	}
	return commit(metadata)
}

func (s *Store) writeImages(ctx context.Context, id string, source io.Reader) (Metadata, error) {
	if err := s.workers.Acquire(ctx, 1); err != nil {
		return Metadata{}, err
	}
	defer s.workers.Release(1)

	data, err := io.ReadAll(io.LimitReader(source, MaxImageBytes+1))
	if err != nil {
		return Metadata{}, fmt.Errorf("read upload: %w", err)
	}
	if len(data) > MaxImageBytes {
		return Metadata{}, ErrTooLarge
	}
	parsed, err := parseUpload(data)
	if err != nil {
		return Metadata{}, err
	}

	if err := s.pixelBudget.Acquire(ctx, parsed.pixelCount); err != nil {
		return Metadata{}, err
	}
	defer s.pixelBudget.Release(parsed.pixelCount)
	full, thumbnail, err := parsed.renderImages()
	if parsed.pixelCount > MaxPixelCount/2 {
		// The collector would otherwise let the next large image double the heap.
		runtime.GC()
	}
	if err != nil {
		return Metadata{}, err
	}
	if err := errors.Join(s.writeFile(id, Full, full), s.writeFile(id, Thumbnail, thumbnail)); err != nil {
		return Metadata{}, errors.Join(ErrStorage, err, s.Remove(id))
	}
	digest := sha256.Sum256(data)
	return Metadata{ContentType: parsed.format.contentType, SHA256: hex.EncodeToString(digest[:])}, nil
}
