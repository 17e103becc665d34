package domain

import (
	"cmp"
	"time"
)

// ClaimCodeLifetime is how long a claim code stays valid.
const ClaimCodeLifetime = 14 * 24 * time.Hour

var (
	// ErrCodeNotFound reports an unknown, used, replaced or expired code.
	ErrCodeNotFound  = NewError(CodeCodeNotFound, "code matches no invite code or valid claim code")
	errAlreadyMember = NewError(CodeAlreadyMember, "the caller has an active membership in the committee")
)

// ClaimCode lets one user request an existing name-only slot.
type ClaimCode struct {
	Code         string    `db:"code" json:"code"`
	CommitteeID  string    `db:"committee_id" json:"-"`
	MembershipID string    `db:"membership_id" json:"-"`
	ExpiresAt    Timestamp `db:"expires_at" json:"expiresAt"`
}

// Invite is what a code refers to. ClaimedMembershipID is empty for a committee's invite code.
type Invite struct {
	Committee           *Committee
	Roster              Roster
	ClaimedMembershipID string
}

// InvitePreview is all that a user sees of a committee before approval.
type InvitePreview struct {
	Name              string    `json:"name"`
	Currency          string    `json:"currency"`
	ContributionMinor int64     `json:"contributionMinor"`
	Frequency         Frequency `json:"frequency"`
	AdminName         string    `json:"adminName"`
	SlotName          string    `json:"slotName,omitempty"`
}

// CheckJoin guards the preview and the join request.
func (i *Invite) CheckJoin(userID string) error {
	existing := i.Roster.FindByUser(userID)
	switch {
	case existing != nil && existing.IsActive():
		return errAlreadyMember
	case existing != nil:
		return nil
	case i.ClaimedMembershipID != "":
		return ensure(i.Committee.IsOpen(), errNotAcceptingMembers)
	default:
		return checkCapacity(i.Committee, i.Roster)
	}
}

// Preview names the creator as the admin, or another admin if the creator has stepped down.
func (i *Invite) Preview() InvitePreview {
	admins := i.Roster.Admins()
	preview := InvitePreview{
		Name:              i.Committee.Name,
		Currency:          i.Committee.Currency,
		ContributionMinor: i.Committee.ContributionMinor,
		Frequency:         i.Committee.Frequency,
		AdminName:         cmp.Or(admins.FindByUser(i.Committee.CreatedBy), admins[0]).DisplayName,
	}
	if slot := i.Roster.Find(i.ClaimedMembershipID); slot != nil {
		preview.SlotName = slot.DisplayName
	}
	return preview
}

// checkInvite passes while the invite code is in use or a slot can be claimed.
func (a *Access) checkInvite() error {
	claimable := a.Roster.findFirst(func(m *Membership) bool { return a.CheckEditNameOnlySlot(m) == nil })
	if claimable != nil {
		return nil
	}
	return a.checkEditDraft()
}

func (a *Access) checkApprove(request *Membership) error {
	err := cmp.Or(a.CheckAdmin(), ensure(request.IsPending(), ErrAlreadyHandled), a.Committee.CheckOpen())
	if err != nil || request.ClaimedMembershipID != "" {
		return err
	}
	return checkCapacity(a.Committee, a.Roster)
}

// Approve grants a request and returns the slot that its user now holds. A claim moves the user
// to the claimed slot and removes the request. The slot keeps its name, so unlinking undoes a wrong approval.
func (a *Access) Approve(request *Membership, now Timestamp) (*Membership, error) {
	if err := a.checkApprove(request); err != nil {
		return nil, err
	}
	slot := a.Roster.Find(request.ClaimedMembershipID)
	if slot == nil {
		a.Roster.AssignSlot(request, now)
		return request, nil
	}
	slot.UserID = request.UserID
	slot.ContactPhone = cmp.Or(request.ContactPhone, slot.ContactPhone)
	slot.PayerMembershipID, slot.OwnedSince = "", now
	request.Remove()
	return slot, nil
}
