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
		Payload:     sc.completePayload(payload),
		At:          sc.now,
	})
}

// notifyUsers sends one notification to each user other than the caller. It ignores empty ids.
func (sc *scope) notifyUsers(kind domain.NotificationKind, payload domain.EventPayload, userIDs ...string) error {
	for index, userID := range userIDs {
		if userID == "" || userID == sc.Caller.UserID || slices.Contains(userIDs[:index], userID) {
			continue
		}
		err := sc.sendNotification(domain.Notification{
			ID:          domain.NewID(),
			UserID:      userID,
			CommitteeID: sc.Committee.ID,
			Kind:        kind,
			Payload:     sc.completePayload(payload),
			CreatedAt:   sc.now,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (sc *scope) completePayload(payload domain.EventPayload) domain.EventPayload {
	payload.CommitteeName = sc.Committee.Name
	payload.Currency = sc.Committee.Currency
	payload.ActorName = sc.Caller.DisplayName
	return payload
}
