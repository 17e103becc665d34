package domain

// Role is a member's authority in one committee.
type Role string

// The roles.
const (
	RoleAdmin  Role = "admin"
	RoleMember Role = "member"
)

// MembershipStatus is the stage of a membership's life cycle.
type MembershipStatus string

// The membership statuses.
const (
	MembershipPending MembershipStatus = "pending"
	MembershipActive  MembershipStatus = "active"
	MembershipRemoved MembershipStatus = "removed"
)

// Membership is a slot of a committee or, while pending, a request for one. UserID is empty for a
// name-only member.
type Membership struct {
	ID                  string           `db:"id" json:"id"`
	CommitteeID         string           `db:"committee_id" json:"committeeId"`
	UserID              string           `db:"user_id" json:"-"`
	DisplayName         string           `db:"display_name" json:"displayName"`
	Role                Role             `db:"role" json:"role"`
	Status              MembershipStatus `db:"status" json:"status"`
	SlotNumber          int              `db:"slot_number" json:"slotNumber,omitempty"`
	PayoutRound         int              `db:"payout_round" json:"payoutRound,omitempty"`
	PayerMembershipID   string           `db:"payer_membership_id" json:"payerMembershipId,omitempty"`
	ClaimedMembershipID string           `db:"claimed_membership_id" json:"claimedMembershipId,omitempty"`
	ContactPhone        string           `db:"contact_phone" json:"contactPhone,omitempty"`
	AddedBy             string           `db:"added_by" json:"-"`
	JoinedAt            Timestamp        `db:"joined_at" json:"joinedAt"`
	OwnedSince          Timestamp        `db:"owned_since" json:"-"`
}

// IsActive reports whether the membership holds a slot.
func (m *Membership) IsActive() bool { return m.Status == MembershipActive }

// IsPending reports whether the membership awaits approval.
func (m *Membership) IsPending() bool { return m.Status == MembershipPending }

// IsAdmin reports whether the member has the admin role.
func (m *Membership) IsAdmin() bool { return m.Role == RoleAdmin }

// IsLinked reports whether an account is attached to the membership.
func (m *Membership) IsLinked() bool { return m.UserID != "" }
