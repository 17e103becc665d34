package domain

// NotificationKind names what a notification reports.
type NotificationKind string

// The notification kinds.
const (
	NotificationPaymentReminder            NotificationKind = "payment_reminder"
	NotificationPaymentOverdue             NotificationKind = "payment_overdue"
	NotificationJoinRequested              NotificationKind = "join_requested"
	NotificationJoinApproved               NotificationKind = "join_approved"
	NotificationJoinDeclined               NotificationKind = "join_declined"
	NotificationMemberRemoved              NotificationKind = "member_removed"
	NotificationSlotUnlinked               NotificationKind = "slot_unlinked"
	NotificationRoleChanged                NotificationKind = "role_changed"
	NotificationPayerChanged               NotificationKind = "payer_changed"
	NotificationCommitteeStarted           NotificationKind = "committee_started"
	NotificationCommitteeCompleted         NotificationKind = "committee_completed"
	NotificationCommitteeCancelled         NotificationKind = "committee_cancelled"
	NotificationTermsChanged               NotificationKind = "terms_changed"
	NotificationPaymentInstructionsChanged NotificationKind = "payment_instructions_changed"
	NotificationPaymentSubmitted           NotificationKind = "payment_submitted"
	NotificationPaymentConfirmed           NotificationKind = "payment_confirmed"
	NotificationPaymentRejected            NotificationKind = "payment_rejected"
	NotificationPaymentReversed            NotificationKind = "payment_reversed"
	NotificationCashRecorded               NotificationKind = "cash_recorded"
	NotificationPaymentCovered             NotificationKind = "payment_covered"
	NotificationDebtSettled                NotificationKind = "debt_settled"
	NotificationRoundReady                 NotificationKind = "round_ready"
	NotificationPayoutRecorded             NotificationKind = "payout_recorded"
	NotificationPayoutAcknowledged         NotificationKind = "payout_acknowledged"
)

// Notification is one item of a user's inbox.
type Notification struct {
	Sequence    int64            `db:"sequence" json:"-"`
	ID          string           `db:"id" json:"id"`
	UserID      string           `db:"user_id" json:"-"`
	CommitteeID string           `db:"committee_id" json:"committeeId"`
	Kind        NotificationKind `db:"kind" json:"kind"`
	Payload     EventPayload     `db:"payload" json:"payload"`
	CreatedAt   Timestamp        `db:"created_at" json:"createdAt"`
	ReadAt      *Timestamp       `db:"read_at" json:"readAt"`
}

// NotificationPage is one page of an inbox, with the number of unread notifications on all pages.
type NotificationPage struct {
	List[Notification]
	UnreadCount int `json:"unreadCount"`
}
