package service

import (
	"slices"

	"baari/internal/domain"
)

// scope is a transaction in which the caller is authorized as an active member of one committee.
type scope struct {
	*transaction
	*domain.Access
}

// openCommittee returns domain.ErrNotFound unless the user is an active member of the committee.
func (tx *transaction) openCommittee(userID, committeeID string) (*scope, error) {
	committee, roster, err := tx.loadCommittee(committeeID)
	if err != nil {
		return nil, err
	}
	access, err := domain.NewAccess(committee, roster, userID)
	if err != nil {
		return nil, err
	}
	return &scope{transaction: tx, Access: access}, nil
}

// loadCommittee returns a committee and its roster without checking access.
func (tx *transaction) loadCommittee(committeeID string) (*domain.Committee, domain.Roster, error) {
	committee, err := tx.GetCommittee(committeeID)
	if err != nil {
		return nil, nil, err
	}
	roster, err := tx.GetRoster(committeeID)
	return committee, roster, err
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

func completePayload(payload domain.EventPayload, actor *domain.Membership, committee *domain.Committee) domain.EventPayload {
	payload.CommitteeName, payload.Currency = committee.Name, committee.Currency
	payload.ActorMembershipID, payload.ActorName = actor.ID, actor.DisplayName
	return payload
}

// announce records an activity entry and sends the users the notification kind of the same name.
func (sc *scope) announce(kind domain.ActivityKind, payload domain.EventPayload, userIDs ...string) error {
	if err := sc.recordActivity(kind, payload); err != nil {
		return err
	}
	return sc.notifyUsers(domain.NotificationKind(kind), payload, userIDs...)
}

func (sc *scope) announceToMembers(kind domain.ActivityKind, payload domain.EventPayload) error {
	return sc.announce(kind, payload, sc.Roster.Active().UserIDs()...)
}

func newMemberPayload(membership *domain.Membership) domain.EventPayload {
	return domain.EventPayload{MembershipID: membership.ID, MemberName: membership.DisplayName}
}
