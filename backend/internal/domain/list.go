package domain

import (
	"math"
	"strconv"
)

// PageSize is the number of items in a full page of a paginated list.
const PageSize = 50

// List is a list response. NextCursor is set when another page follows.
type List[T any] struct {
	Items      []T    `json:"items"`
	NextCursor string `json:"nextCursor,omitempty"`
}

// ParseCursor returns the exclusive upper bound on the sequence numbers of the requested page.
func ParseCursor(cursor string) (int64, error) {
	if cursor == "" {
		return math.MaxInt64, nil
	}
	sequence, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil || sequence < 1 {
		return 0, NewValidationError("cursor", "must be the nextCursor of a previous page")
	}
	return sequence, nil
}

// NewPage builds a page from up to PageSize+1 items in descending sequence order.
func NewPage[T any](items []T, getSequence func(T) int64) List[T] {
	if len(items) <= PageSize {
		return List[T]{Items: items}
	}
	return List[T]{Items: items[:PageSize], NextCursor: strconv.FormatInt(getSequence(items[PageSize-1]), 10)}
}

// mapSlice returns the result of convert for each item. The result is never nil.
func mapSlice[T, R any](items []T, convert func(T) R) []R {
	results := make([]R, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}
