package domain

import "slices"

// Roster holds a committee's active and pending memberships.
type Roster []*Membership

// Filter returns the memberships that satisfy predicate.
func (r Roster) Filter(predicate func(*Membership) bool) Roster {
	matches := make(Roster, 0, len(r))
	for _, membership := range r {
		if predicate(membership) {
			matches = append(matches, membership)
		}
	}
	return matches
}

// FilterByID returns the memberships whose id is in ids.
func (r Roster) FilterByID(ids []string) Roster {
	return r.Filter(func(m *Membership) bool { return slices.Contains(ids, m.ID) })
}

// Active returns the memberships that hold a slot.
func (r Roster) Active() Roster { return r.Filter((*Membership).IsActive) }

// Pending returns the join requests.
func (r Roster) Pending() Roster { return r.Filter((*Membership).IsPending) }

// Admins returns the memberships with the admin role.
func (r Roster) Admins() Roster { return r.Filter((*Membership).IsAdmin) }

// Find returns the membership with the id, or nil.
func (r Roster) Find(id string) *Membership {
	return r.findFirst(func(m *Membership) bool { return m.ID == id })
}

// FindByUser returns the user's membership, or nil.
func (r Roster) FindByUser(userID string) *Membership {
	return r.findFirst(func(m *Membership) bool { return m.IsLinked() && m.UserID == userID })
}

// OwnerUserID returns the user who holds the slot or is its payer, or "" if there is none.
func (r Roster) OwnerUserID(membershipID string) string {
	slot := r.Find(membershipID)
	switch {
	case slot == nil:
		return ""
	case slot.PayerMembershipID != "":
		return r.OwnerUserID(slot.PayerMembershipID)
	default:
		return slot.UserID
	}
}

// UserIDs returns the users of the linked memberships.
func (r Roster) UserIDs() []string {
	userIDs := make([]string, 0, len(r))
	for _, membership := range r.Filter((*Membership).IsLinked) {
		userIDs = append(userIDs, membership.UserID)
	}
	return userIDs
}

// DisplayNames returns the members' names in the roster's order.
func (r Roster) DisplayNames() []string {
	return mapSlice(r, func(m *Membership) string { return m.DisplayName })
}

func (r Roster) findBySlotNumber(slotNumber int) *Membership {
	return r.findFirst(func(m *Membership) bool { return m.SlotNumber == slotNumber })
}

func (r Roster) findFirst(predicate func(*Membership) bool) *Membership {
	for _, membership := range r {
		if predicate(membership) {
			return membership
		}
	}
	return nil
}
