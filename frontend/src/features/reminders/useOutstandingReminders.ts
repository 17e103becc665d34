import { useMemo } from 'react';

import type { UpcomingReminder } from '../../api';
import { useQueuedContributionIds } from '../payments/queue';
import { useUpcomingRemindersQuery } from './queries';

/** False for a cached reminder whose time has passed. */
export function isFutureReminder({ scheduledAt }: UpcomingReminder): boolean {
  return Date.parse(scheduledAt) > Date.now();
}

/**
 * Returns the upcoming reminders, earliest first, or undefined until they have loaded. It leaves
 * out those whose contributions all have a queued proof, which the server cannot know of.
 */
export function useOutstandingReminders(): UpcomingReminder[] | undefined {
  const reminders = useUpcomingRemindersQuery().data?.items;
  const queuedIds = useQueuedContributionIds();

  return useMemo(
    () =>
      reminders?.filter(
        ({ payload }) => !payload.contributionIds?.every((id) => queuedIds.has(id)),
      ),
    [queuedIds, reminders],
  );
}
