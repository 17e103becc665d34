import type { NotificationData } from '../../services';
import { useSession } from '../auth';
import { useCommitteesQuery } from '../committees/queries';

/** Returns a predicate for notifications whose text can address the user as their subject. */
export function useIsAboutUser() {
  const { displayName } = useSession().user;
  const committees = useCommitteesQuery().data?.items ?? [];

  return ({ kind, committeeId, payload: { memberName, roundNumber = 0 } }: NotificationData) => {
    if (kind !== 'payout_recorded') return memberName === displayName;
    // Every member is told of a payout, and two of them can have the same name.
    const committee = committees.find(({ id }) => id === committeeId);
    return committee?.ownPayoutRounds.includes(roundNumber) ?? false;
  };
}
