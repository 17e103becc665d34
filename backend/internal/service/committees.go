package service

import (
	"context"
	"slices"

	"baari/internal/domain"
)

// GetCommittee returns a committee with its memberships and rounds.
func (s *Service) GetCommittee(ctx context.Context, userID, id string) (*domain.CommitteeDetail, error) {
	return runTransaction(ctx, s.read, func(tx *transaction) (*domain.CommitteeDetail, error) {
		return tx.applyToCommittee(userID, id, nil)
	})
}

// UpdateCommittee changes a committee's terms. A patch that changes no value records nothing.
func (s *Service) UpdateCommittee(ctx context.Context, userID, id string, patch domain.TermsPatch) (*domain.CommitteeDetail, error) {
	return s.changeCommittee(ctx, userID, id, func(sc *scope) error {
		changedFields, err := sc.UpdateTerms(patch)
		if err != nil || len(changedFields) == 0 {
			return err
		}
		if err := sc.UpdateCommittee(sc.Committee); err != nil {
			return err
		}
		if sc.Committee.Status == domain.CommitteeDraft {
			err = sc.RenumberSlots(id, sc.Roster.Active())
		} else if slices.Contains(changedFields, domain.FieldGraceDays) {
			err = sc.recomputeDeadlines()
		}
		if err != nil {
			return err
		}
		return sc.recordTermsChange(changedFields)
	})
}

// StartCommittee activates a full draft and declines the requests that are still pending.
func (s *Service) StartCommittee(ctx context.Context, userID, id string) (*domain.CommitteeDetail, error) {
	return s.changeCommittee(ctx, userID, id, func(sc *scope) error {
		schedule, err := sc.Start(sc.now)
		if err != nil {
			return err
		}
		if err := sc.saveStatusChange(); err != nil {
			return err
		}
		if err := sc.InsertSchedule(schedule); err != nil {
			return err
		}
		payload := domain.EventPayload{DueDate: sc.Committee.StartDate, AmountMinor: sc.Committee.ContributionMinor}
		return sc.broadcastEvent(domain.ActivityCommitteeStarted, payload)
	})
}

// CancelCommittee makes a committee read-only and declines the requests that are still pending.
func (s *Service) CancelCommittee(ctx context.Context, userID, id string) (*domain.CommitteeDetail, error) {
	return s.changeCommittee(ctx, userID, id, func(sc *scope) error {
		submittedCount, err := sc.CountSubmittedContributions(id)
		if err != nil {
			return err
		}
		if err := sc.Cancel(submittedCount); err != nil {
			return err
		}
		if err := sc.saveStatusChange(); err != nil {
			return err
		}
		if sc.Committee.CurrentRound > 0 {
			if _, err := sc.changeRecipientShare((*domain.Contribution).RevertAutoConfirmation); err != nil {
				return err
			}
		}
		if err := sc.ClearDeadlines(id); err != nil {
			return err
		}
		return sc.broadcastEvent(domain.ActivityCommitteeCancelled, domain.EventPayload{})
	})
}

// changeCommittee runs change in a write transaction and returns the committee as it is afterwards.
func (s *Service) changeCommittee(ctx context.Context, userID, id string, change func(*scope) error) (*domain.CommitteeDetail, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.CommitteeDetail, error) {
		return tx.applyToCommittee(userID, id, change)
	})
}

// applyToCommittee authorizes the user, runs change unless it is nil, and returns the committee.
func (tx *transaction) applyToCommittee(userID, id string, change func(*scope) error) (*domain.CommitteeDetail, error) {
	sc, err := tx.openCommittee(userID, id)
	if err != nil {
		return nil, err
	}
	if change != nil {
		if err := change(sc); err != nil {
			return nil, err
		}
	}
	records, err := sc.loadDetailRecords()
	if err != nil {
		return nil, err
	}
	return sc.ViewCommittee(records), nil
}

func (sc *scope) loadDetailRecords() (*domain.CommitteeRecords, error) {
	records, err := sc.loadLedgerRecords()
	if err != nil || !sc.Caller.IsAdmin() {
		return records, err
	}
	records.ClaimCodes, err = sc.ListClaimCodes(sc.Committee.ID, sc.now)
	return records, err
}

// saveStatusChange stores the committee's new status and declines the pending requests.
func (sc *scope) saveStatusChange() error {
	if err := sc.UpdateCommittee(sc.Committee); err != nil {
		return err
	}
	return sc.declineRequests(sc.Roster.Pending()...)
}

func (sc *scope) recordTermsChange(changedFields []string) error {
	payload := domain.EventPayload{ChangedFields: changedFields}
	if err := sc.recordActivity(domain.ActivityCommitteeUpdated, payload); err != nil {
		return err
	}
	memberIDs := sc.Roster.Active().UserIDs()
	if index := slices.Index(changedFields, domain.FieldPaymentInstructions); index >= 0 {
		if err := sc.notifyUsers(domain.NotificationPaymentInstructionsChanged, domain.EventPayload{}, memberIDs...); err != nil {
			return err
		}
		payload.ChangedFields = slices.Delete(changedFields, index, index+1)
	}
	if len(payload.ChangedFields) == 0 {
		return nil
	}
	return sc.notifyUsers(domain.NotificationTermsChanged, payload, memberIDs...)
}
