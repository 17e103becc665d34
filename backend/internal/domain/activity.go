package domain

// ActivityKind names what an activity entry records.
type ActivityKind string

// The activity kinds.
const (
	ActivityCommitteeCreated    ActivityKind = "committee_created"
	ActivityCommitteeImported   ActivityKind = "committee_imported"
	ActivityCommitteeUpdated    ActivityKind = "committee_updated"
	ActivityCommitteeStarted    ActivityKind = "committee_started"
	ActivityCommitteeCompleted  ActivityKind = "committee_completed"
	ActivityCommitteeCancelled  ActivityKind = "committee_cancelled"
	ActivityMemberJoined        ActivityKind = "member_joined"
	ActivityMemberAdded         ActivityKind = "member_added"
	ActivityMemberRemoved       ActivityKind = "member_removed"
	ActivityMemberRenamed       ActivityKind = "member_renamed"
	ActivitySlotClaimed         ActivityKind = "slot_claimed"
	ActivitySlotUnlinked        ActivityKind = "slot_unlinked"
	ActivityAccountDeleted      ActivityKind = "account_deleted"
	ActivityRoleChanged         ActivityKind = "role_changed"
	ActivityPayerChanged        ActivityKind = "payer_changed"
	ActivityPayoutOrderChanged  ActivityKind = "payout_order_changed"
	ActivityPayoutOrderShuffled ActivityKind = "payout_order_shuffled"
	ActivityPaymentSubmitted    ActivityKind = "payment_submitted"
	ActivityPaymentConfirmed    ActivityKind = "payment_confirmed"
	ActivityPaymentRejected     ActivityKind = "payment_rejected"
	ActivityPaymentReversed     ActivityKind = "payment_reversed"
	ActivityCashRecorded        ActivityKind = "cash_recorded"
	ActivityPaymentCovered      ActivityKind = "payment_covered"
	ActivityDebtSettled         ActivityKind = "debt_settled"
	ActivityPayoutRecorded      ActivityKind = "payout_recorded"
	ActivityPayoutAcknowledged  ActivityKind = "payout_acknowledged"
)

// ActivityEntry is one item of a committee's append-only history.
type ActivityEntry struct {
	Sequence    int64        `db:"sequence" json:"-"`
	ID          string       `db:"id" json:"id"`
	CommitteeID string       `db:"committee_id" json:"committeeId"`
	ActorUserID string       `db:"actor_user_id" json:"actorUserId"`
	Kind        ActivityKind `db:"kind" json:"kind"`
	Payload     EventPayload `db:"payload" json:"payload"`
	At          Timestamp    `db:"created_at" json:"at"`
}
