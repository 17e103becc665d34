package service

import "context"

// overdueBatchSize bounds how long one transaction of the sweep holds the write lock. Home waits for
// that lock when it finds a late contribution that the sweep has not reached.
const overdueBatchSize = 50

// MarkOverdueContributions marks every due or rejected contribution whose grace period has ended.
func (s *Service) MarkOverdueContributions(ctx context.Context) error {
	for {
		markedCount, err := runTransaction(ctx, s.write, func(tx *transaction) (int, error) {
			committeeIDs, err := tx.MarkOverdueBatch(tx.now, overdueBatchSize)
			if err != nil {
				return 0, err
			}
			return len(committeeIDs), tx.publishToMembers(committeeIDs)
		})
		if err != nil || markedCount < overdueBatchSize {
			return err
		}
	}
}

// recomputeDeadlines applies a changed grace period, in both directions, to the unpaid rounds.
// Arrears stay overdue, because their rounds are already paid out.
func (sc *scope) recomputeDeadlines() error {
	for number := sc.Committee.CurrentRound; number <= sc.Committee.SlotCount; number++ {
		overdueAt, err := sc.Committee.OverdueAt(number)
		if err != nil {
			return err
		}
		if err := sc.SetRoundDeadline(sc.Committee.ID, number, overdueAt, sc.now); err != nil {
			return err
		}
	}
	return sc.MarkCommitteeOverdue(sc.Committee.ID, sc.now)
}
