// Package domain holds the types, errors and pure rules of rotating savings committees. Its JSON
// tags follow api/openapi.yaml and its db tags follow the schema.
package domain

import (
	"fmt"
	"time"
)

// ErrorCode identifies a failure to API clients.
type ErrorCode string

// The error codes of the API.
const (
	CodeValidationFailed          ErrorCode = "validation_failed"
	CodeUnauthenticated           ErrorCode = "unauthenticated"
	CodeForbidden                 ErrorCode = "forbidden"
	CodeNotFound                  ErrorCode = "not_found"
	CodeAlreadyHandled            ErrorCode = "already_handled"
	CodePayloadTooLarge           ErrorCode = "payload_too_large"
	CodeRateLimited               ErrorCode = "rate_limited"
	CodeInternalError             ErrorCode = "internal_error"
	CodeStorageFailed             ErrorCode = "storage_failed"
	CodeDeliveryFailed            ErrorCode = "delivery_failed"
	CodeChannelUnavailable        ErrorCode = "channel_unavailable"
	CodeInvalidCode               ErrorCode = "invalid_code"
	CodeProfileIncomplete         ErrorCode = "profile_incomplete"
	CodeIDConflict                ErrorCode = "id_conflict"
	CodeCodeNotFound              ErrorCode = "code_not_found"
	CodeAlreadyMember             ErrorCode = "already_member"
	CodeNotAcceptingMembers       ErrorCode = "not_accepting_members"
	CodeSoleAdmin                 ErrorCode = "sole_admin"
	CodeMemberIsAdmin             ErrorCode = "member_is_admin"
	CodeSlotLinked                ErrorCode = "slot_linked"
	CodeSlotNotLinked             ErrorCode = "slot_not_linked"
	CodeInvalidPayer              ErrorCode = "invalid_payer"
	CodeInvalidCreditor           ErrorCode = "invalid_creditor"
	CodeFieldLocked               ErrorCode = "field_locked"
	CodeSlotsUnfilled             ErrorCode = "slots_unfilled"
	CodeSlotCountTooLow           ErrorCode = "slot_count_too_low"
	CodeReviewsPending            ErrorCode = "reviews_pending"
	CodeCommitteeClosed           ErrorCode = "committee_closed"
	CodeRoundNotReady             ErrorCode = "round_not_ready"
	CodeRoundNotPaid              ErrorCode = "round_not_paid"
	CodeRoundPaid                 ErrorCode = "round_paid"
	CodeSelfReviewForbidden       ErrorCode = "self_review_forbidden"
	CodeContributionAutoConfirmed ErrorCode = "contribution_auto_confirmed"
	CodeAmountExceedsBalance      ErrorCode = "amount_exceeds_balance"
	CodeDateInFuture              ErrorCode = "date_in_future"
	CodeInvalidImage              ErrorCode = "invalid_image"
	CodeLimitExceeded             ErrorCode = "limit_exceeded"
)

// Error is a failure that is safe to return to a client.
type Error struct {
	Code       ErrorCode     `json:"code"`
	Message    string        `json:"message"`
	Field      string        `json:"field,omitempty"`
	RetryAfter time.Duration `json:"-"`
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// Is makes errors.Is compare by code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// NewError returns an error with the code and a formatted message.
func NewError(code ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewValidationError returns a validation_failed error whose message starts with the field name.
func NewValidationError(field, format string, args ...any) error {
	return &Error{Code: CodeValidationFailed, Field: field, Message: field + " " + fmt.Sprintf(format, args...)}
}

// NewRateLimitError returns a rate_limited error for a request that may be retried after retryAfter.
func NewRateLimitError(retryAfter time.Duration) error {
	return &Error{Code: CodeRateLimited, Message: "rate limit exceeded", RetryAfter: retryAfter}
}

// Errors that every area returns.
var (
	ErrUnauthenticated   = NewError(CodeUnauthenticated, "the session token is missing, invalid or revoked")
	ErrForbidden         = NewError(CodeForbidden, "the caller lacks the required role")
	ErrNotFound          = NewError(CodeNotFound, "the resource does not exist")
	ErrAlreadyHandled    = NewError(CodeAlreadyHandled, "the resource is no longer in the required state")
	ErrIDConflict        = NewError(CodeIDConflict, "id was used by another user or on another target")
	ErrCommitteeClosed   = NewError(CodeCommitteeClosed, "the committee is completed or cancelled")
	ErrProfileIncomplete = NewError(CodeProfileIncomplete, "the caller's displayName is empty")
)
