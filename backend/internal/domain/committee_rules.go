package domain

import "cmp"

var (
	errFieldLocked         = NewError(CodeFieldLocked, "the slots and their order are locked after Start")
	errNotAcceptingMembers = NewError(CodeNotAcceptingMembers, "the committee is full or is no longer a draft")
	errReviewsPending      = NewError(CodeReviewsPending, "a submitted payment has not been reviewed")
)

// CheckEdit guards every change that needs an admin and a draft or active committee.
func (a *Access) CheckEdit() error { return cmp.Or(a.CheckAdmin(), a.Committee.CheckOpen()) }

// checkEditDraft guards the changes that Start locks.
func (a *Access) checkEditDraft() error {
	return cmp.Or(a.CheckEdit(), ensure(a.Committee.Status == CommitteeDraft, errFieldLocked))
}

func (a *Access) checkStart() error {
	return cmp.Or(a.CheckAdmin(), ensure(a.Committee.CurrentRound == 0, ErrAlreadyHandled), a.Committee.CheckOpen())
}

func (a *Access) checkCancel() error {
	return cmp.Or(
		a.CheckAdmin(),
		ensure(a.Committee.Status != CommitteeCancelled, ErrAlreadyHandled),
		a.Committee.CheckOpen(),
	)
}

// checkNotCancelled guards what a completed committee still handles: arrears, settlements and
// acknowledgements.
func (a *Access) checkNotCancelled() error {
	return ensure(a.Committee.Status != CommitteeCancelled, ErrCommitteeClosed)
}

// Start activates a full draft at round 1 and returns its rounds and contributions.
func (a *Access) Start(now Timestamp) (*Schedule, error) {
	if err := a.checkStart(); err != nil {
		return nil, err
	}
	if activeCount := len(a.Roster.Active()); activeCount != a.Committee.SlotCount {
		return nil, NewError(CodeSlotsUnfilled, "%d of %d slots are filled", activeCount, a.Committee.SlotCount)
	}
	a.Committee.Status, a.Committee.CurrentRound = CommitteeActive, 1
	return NewSchedule(a.Committee, a.Roster.Active(), nil, now)
}

// Cancel closes the committee. submittedCount is its number of unreviewed payments.
func (a *Access) Cancel(submittedCount int) error {
	if err := cmp.Or(a.checkCancel(), ensure(submittedCount == 0, errReviewsPending)); err != nil {
		return err
	}
	a.Committee.Status = CommitteeCancelled
	return nil
}

func checkCapacity(committee *Committee, roster Roster) error {
	return ensure(committee.Status == CommitteeDraft && len(roster.Active()) < committee.SlotCount, errNotAcceptingMembers)
}
