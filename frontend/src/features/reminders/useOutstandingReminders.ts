import { useMemo } from 'react';

import type { UpcomingReminder } from '../../api';
import { useQueuedProofs } from '../payments/queue';
import { useUpcomingRemindersQuery } from './queries';

/**
 * Returns the upcoming reminders, earliest first, or undefined until they have loaded. It leaves
 * out those whose contributions all have a queued proof, which the server cannot know of.
 */
export function useOutstandingReminders(): UpcomingReminder[] | undefined {
  const reminders = useUpcomingRemindersQuery().data?.items;
  const proofs = useQueuedProofs();

  return useMemo(() => {
    const isQueued = (contributionId: string) =>
      proofs.some((proof) => proof.contributionId === contributionId && proof.status === 'queued');
    return reminders?.filter(({ payload }) => !payload.contributionIds?.every(isQueued));
  }, [proofs, reminders]);
}
