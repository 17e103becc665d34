package proof

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
)

// Size selects one of a proof's two files. Its value is the file name's suffix.
type Size string

// The sizes in which a proof is stored.
const (
	Full      Size = ""
	Thumbnail Size = ".thumbnail"
)

const (
	directoryMode   = 0o700
	fileMode        = 0o600
	temporarySuffix = ".tmp"
	// shardLength is the number of leading id characters that name a proof's subdirectory.
	shardLength = 2
)

// ErrStorage marks a failed write of a proof file.
var ErrStorage = errors.New("proof file could not be written")

var allSizes = []Size{Full, Thumbnail}

// Open opens a proof's file for reading.
func (s *Store) Open(id string, size Size) (*os.File, error) {
	return os.Open(s.getPath(id, size))
}

// Remove deletes a proof's files. A missing file is not an error.
func (s *Store) Remove(id string) error {
	return errors.Join(removeFile(s.getPath(id, Full)), removeFile(s.getPath(id, Thumbnail)))
}

// CopyTo copies a proof's files durably into destination.
func (s *Store) CopyTo(destination *Store, id string) error {
	for _, size := range allSizes {
		data, err := os.ReadFile(s.getPath(id, size))
		if err != nil {
			return err
		}
		if err := destination.writeFile(id, size, data); err != nil {
			return err
		}
	}
	return nil
}

// RemoveOrphans deletes the files of every proof for which isReferenced returns false.
func (s *Store) RemoveOrphans(isReferenced func(id string) (bool, error)) error {
	return filepath.WalkDir(s.directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || !entry.Type().IsRegular() {
			return err
		}
		id, _, _ := strings.Cut(entry.Name(), ".")
		if _, isUncommitted := s.uncommittedIDs.Load(id); isUncommitted {
			return nil
		}
		if referenced, err := isReferenced(id); err != nil || referenced {
			return err
		}
		return removeFile(path)
	})
}

func (s *Store) getPath(id string, size Size) string {
	return filepath.Join(s.directory, id[:shardLength], id+string(size))
}

// writeFile makes the file appear complete or not at all, and syncs it and its directories.
func (s *Store) writeFile(id string, size Size, data []byte) error {
	path := s.getPath(id, size)
	shardDirectory := filepath.Dir(path)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path+temporarySuffix, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return errors.Join(err, removeFile(file.Name()))
	}
	return errors.Join(SyncPath(shardDirectory), SyncPath(s.directory))
}

// SyncPath flushes a file or a directory to disk.
func SyncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return fmt.Errorf("sync: %w", err)
	}
	return errors.Join(file.Sync(), file.Close())
}

func removeFile(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
