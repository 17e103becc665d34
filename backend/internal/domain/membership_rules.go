package domain

import "cmp"

var (
	errSoleAdmin     = NewError(CodeSoleAdmin, "a draft or active committee needs at least one admin")
	errMemberIsAdmin = NewError(CodeMemberIsAdmin, "an admin cannot be removed or unlinked")
	errSlotLinked    = NewError(CodeSlotLinked, "the membership has an account")
	errSlotNotLinked = NewError(CodeSlotNotLinked, "the membership has no account")
	errInvalidPayer  = NewError(CodeInvalidPayer, "payerMembershipId must be an active member with an account")
	errStillPending  = NewError(CodeFieldLocked, "a pending membership can only be approved or deleted")
)

func (a *Access) checkAddMember() error {
	return cmp.Or(a.CheckEdit(), checkCapacity(a.Committee, a.Roster))
}

// AddMember gives a new name-only membership a slot.
func (a *Access) AddMember(membership *Membership, now Timestamp) error {
	if err := a.checkAddMember(); err != nil {
		return err
	}
	a.Roster.AssignSlot(membership, now)
	a.Roster = append(a.Roster, membership)
	return nil
}

// CheckRemove guards declining a request and removing a member.
func (a *Access) CheckRemove(membership *Membership) error {
	if membership.IsActive() {
		return cmp.Or(a.checkEditDraft(), ensure(!membership.IsAdmin(), errMemberIsAdmin))
	}
	return cmp.Or(a.CheckAdmin(), ensure(membership.IsPending(), ErrAlreadyHandled))
}

// Remove ends a request or a membership, frees its slot number and payout round, and erases its phone number.
func (m *Membership) Remove() {
	m.Status, m.SlotNumber, m.PayoutRound = MembershipRemoved, 0, 0
	m.PayerMembershipID, m.ContactPhone = "", ""
}

// CheckEditSlot guards every change to an active membership.
func (a *Access) CheckEditSlot(slot *Membership) error {
	return cmp.Or(
		ensure(slot.Status != MembershipRemoved, ErrNotFound),
		a.CheckEdit(),
		ensure(slot.IsActive(), errStillPending),
	)
}

// CheckEditNameOnlySlot guards issuing a claim code and naming a payer.
func (a *Access) CheckEditNameOnlySlot(slot *Membership) error {
	return cmp.Or(a.CheckEditSlot(slot), ensure(!slot.IsLinked(), errSlotLinked))
}

// CheckUnlink guards detaching the account from a slot.
func (a *Access) CheckUnlink(slot *Membership) error { return a.checkEditAppMember(slot) }

// checkEditAppMember guards the changes to a slot that has an account and no admin role.
func (a *Access) checkEditAppMember(slot *Membership) error {
	return cmp.Or(
		a.CheckEditSlot(slot),
		ensure(slot.IsLinked(), errSlotNotLinked),
		ensure(!slot.IsAdmin(), errMemberIsAdmin),
	)
}

// Unlink makes the slot name-only. The phone number belongs to the account and leaves with it.
func (m *Membership) Unlink() { m.UserID, m.ContactPhone, m.Role = "", "", RoleMember }

// CheckDeleteAccount guards unlinking the caller's own slot when the account is deleted.
func (a *Access) CheckDeleteAccount() error {
	isSoleAdmin := a.Caller.IsAdmin() && len(a.Roster.Admins()) == 1
	return ensure(!isSoleAdmin || !a.Committee.IsOpen(), errSoleAdmin)
}

func (a *Access) checkSetPayoutRound(slot *Membership) error {
	return cmp.Or(a.CheckEditSlot(slot), a.checkEditDraft())
}

func (a *Access) checkDemote(slot *Membership) error {
	isCreator := a.Caller.UserID == a.Committee.CreatedBy
	err := cmp.Or(ensure(slot.IsAdmin() && (slot.ID == a.Caller.ID || isCreator), ErrForbidden), a.CheckEditSlot(slot))
	if err != nil {
		return err
	}
	return ensure(len(a.Roster.Admins()) > 1, errSoleAdmin)
}

// CheckPatch guards a patch as a whole, before the rules of its fields. A demotion has the
// narrowest role, so its check goes first.
func (a *Access) CheckPatch(slot, patched *Membership) error {
	if slot.IsAdmin() && !patched.IsAdmin() {
		return a.checkDemote(slot)
	}
	return a.CheckEditSlot(slot)
}

// ChangeRole gives slot a role other than its current one.
func (a *Access) ChangeRole(slot *Membership, role Role) error {
	check := a.checkDemote
	if role == RoleAdmin {
		check = a.checkEditAppMember
	}
	if err := check(slot); err != nil {
		return err
	}
	slot.Role = role
	return nil
}

// SetPayer names the member who pays for a name-only slot. An empty payerID clears the payer.
func (a *Access) SetPayer(slot *Membership, payerID string, now Timestamp) error {
	payer := a.Roster.Active().Find(payerID)
	isValidPayer := payerID == "" || payer != nil && payer.IsLinked()
	if err := cmp.Or(a.CheckEditNameOnlySlot(slot), ensure(isValidPayer, errInvalidPayer)); err != nil {
		return err
	}
	slot.PayerMembershipID, slot.OwnedSince = payerID, now
	return nil
}

// MembershipPatch is a partial update of a membership. A nil field is left unchanged.
type MembershipPatch struct {
	DisplayName       *string
	ContactPhone      *string
	Role              *Role
	PayoutRound       *int
	PayerMembershipID *string
}

// Apply returns a normalized copy of membership with the patch's fields. It checks formats only.
func (p MembershipPatch) Apply(membership Membership) (Membership, error) {
	assignIfSet(&membership.DisplayName, p.DisplayName)
	assignIfSet(&membership.ContactPhone, p.ContactPhone)
	assignIfSet(&membership.Role, p.Role)
	assignIfSet(&membership.PayoutRound, p.PayoutRound)
	assignIfSet(&membership.PayerMembershipID, p.PayerMembershipID)
	err := membership.Normalize()
	return membership, err
}

// Normalize trims the text fields and returns the validation error of the first invalid field.
func (m *Membership) Normalize() error {
	var nameErr, phoneErr error
	m.DisplayName, nameErr = NormalizeDisplayName(m.DisplayName)
	m.ContactPhone, phoneErr = NormalizeOptionalPhone("contactPhone", m.ContactPhone)
	return cmp.Or(
		ValidateID("id", m.ID),
		ValidateID("committeeId", m.CommitteeID),
		nameErr,
		phoneErr,
		ValidateEnum("role", m.Role, RoleAdmin, RoleMember),
		ValidateOptionalID("payerMembershipId", m.PayerMembershipID),
	)
}
