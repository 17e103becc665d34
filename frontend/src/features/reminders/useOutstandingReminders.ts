import type { UpcomingReminder } from '../../api';
import { useUpcomingRemindersQuery } from './queries';

/** Returns the upcoming reminders, earliest first, or undefined until they have loaded. */
export function useOutstandingReminders(): UpcomingReminder[] | undefined {
  return useUpcomingRemindersQuery().data?.items;
}
