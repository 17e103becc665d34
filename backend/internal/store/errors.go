package store

import (
	"errors"
	"slices"

	"modernc.org/sqlite"
	sqlite3 "modernc.org/sqlite/lib"
)

// primaryCodeMask extracts the primary result code from an extended one.
const primaryCodeMask = 0xff

var diskErrorCodes = []int{sqlite3.SQLITE_FULL, sqlite3.SQLITE_IOERR, sqlite3.SQLITE_READONLY, sqlite3.SQLITE_CANTOPEN}

// IsDiskError reports whether err comes from a full, read-only or failing disk.
func IsDiskError(err error) bool {
	sqliteError, ok := errors.AsType[*sqlite.Error](err)
	return ok && slices.Contains(diskErrorCodes, sqliteError.Code()&primaryCodeMask)
}
