import type { EventPayload, Notification, UpcomingReminder } from '../api';
import { addDays, getToday } from '../i18n/calendarDate';

const HOUR_MS = 3_600_000;

type NotificationOverrides = Partial<Omit<Notification, 'payload'>> & {
  payload?: Partial<EventPayload>;
};

export function buildNotification({
  payload,
  ...overrides
}: NotificationOverrides = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'payment_confirmed',
    committeeId: 'committee-1',
    createdAt: new Date().toISOString(),
    payload: {
      committeeName: 'Family Committee',
      currency: 'PKR',
      actorName: 'Sana Malik',
      memberName: 'Bilal Ahmed',
      membershipId: 'membership-2',
      roundId: 'round-1',
      roundNumber: 1,
      contributionId: 'contribution-2',
      amountMinor: 1_000_000,
      dueDate: addDays(getToday(), 3),
      ...payload,
    },
    ...overrides,
  };
}

/** Builds `reminder-<hoursFromNow>`. */
export function buildReminder(
  hoursFromNow: number,
  contributionIds = ['contribution-1'],
): UpcomingReminder {
  return {
    ...buildNotification({ kind: 'payment_reminder', payload: { contributionIds } }),
    id: `reminder-${hoursFromNow}`,
    scheduledAt: new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString(),
  };
}
