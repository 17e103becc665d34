package service

import (
	"slices"

	"baari/internal/domain"
)

// recordEvent records an activity entry and sends the users the notification kind of the same name.
func (sc *scope) recordEvent(kind domain.ActivityKind, payload domain.EventPayload, userIDs ...string) error {
	if err := sc.recordActivity(kind, payload); err != nil {
		return err
	}
	return sc.notifyUsers(domain.NotificationKind(kind), payload, userIDs...)
}

func (sc *scope) broadcastEvent(kind domain.ActivityKind, payload domain.EventPayload) error {
	return sc.recordEvent(kind, payload, sc.Roster.Active().UserIDs()...)
}

// recordActivity appends an entry by the caller and queues a live update for every member.
func (sc *scope) recordActivity(kind domain.ActivityKind, payload domain.EventPayload) error {
	sc.publishChange(sc.Committee.ID, sc.Roster.Active().UserIDs()...)
	return sc.InsertActivityEntry(domain.ActivityEntry{
		ID:          domain.NewID(),
		CommitteeID: sc.Committee.ID,
		ActorUserID: sc.Caller.UserID,
		Kind:        kind,
		Payload:     completePayload(payload, sc.Caller, sc.Committee),
		At:          sc.now,
	})
}

// notifyUsers notifies the users of an action by the caller.
func (sc *scope) notifyUsers(kind domain.NotificationKind, payload domain.EventPayload, userIDs ...string) error {
	return sc.notifyAs(sc.Caller, sc.Committee, kind, payload, userIDs)
}

// notifyAs sends one notification to each distinct user other than actor. It ignores empty ids.
func (tx *transaction) notifyAs(
	actor *domain.Membership, committee *domain.Committee, kind domain.NotificationKind, payload domain.EventPayload, userIDs []string,
) error {
	for index, userID := range userIDs {
		if userID == "" || userID == actor.UserID || slices.Contains(userIDs[:index], userID) {
			continue
		}
		err := tx.sendNotification(domain.Notification{
			ID:          domain.NewID(),
			UserID:      userID,
			CommitteeID: committee.ID,
			Kind:        kind,
			Payload:     completePayload(payload, actor, committee),
			CreatedAt:   tx.now,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func newMemberPayload(membership *domain.Membership) domain.EventPayload {
	return domain.EventPayload{MembershipID: membership.ID, MemberName: membership.DisplayName}
}

func completePayload(payload domain.EventPayload, actor *domain.Membership, committee *domain.Committee) domain.EventPayload {
	payload.CommitteeName, payload.Currency = committee.Name, committee.Currency
	payload.ActorMembershipID, payload.ActorName = actor.ID, actor.DisplayName
	return payload
}

// publishToAdmins queues a live update for a change that only admins can see.
func (tx *transaction) publishToAdmins(committeeID string, roster domain.Roster) {
	tx.publishChange(committeeID, roster.Admins().UserIDs()...)
}

// publishToMembers queues a live update for the members of each distinct committee.
func (tx *transaction) publishToMembers(committeeIDs []string) error {
	for _, committeeID := range slices.Compact(slices.Sorted(slices.Values(committeeIDs))) {
		userIDs, err := tx.ListMemberUserIDs(committeeID)
		if err != nil {
			return err
		}
		tx.publishChange(committeeID, userIDs...)
	}
	return nil
}
