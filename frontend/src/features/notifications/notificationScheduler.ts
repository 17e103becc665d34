import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocalNotification, LocalNotifications } from '../../services';

const SCHEDULED_IDS_KEY = 'baari.scheduledReminderIds';
const MAX_STORED_ID_COUNT = 200;

/** The ids that were scheduled and not cancelled. One that is no longer pending has been shown. */
async function loadScheduledIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(SCHEDULED_IDS_KEY)) ?? '[]');
}

async function updateScheduledIds(update: (ids: string[]) => string[]) {
  const ids = [...new Set(update(await loadScheduledIds()))].slice(0, MAX_STORED_ID_COUNT);
  await AsyncStorage.setItem(SCHEDULED_IDS_KEY, JSON.stringify(ids));
}

export function deleteScheduledIds(): Promise<void> {
  return AsyncStorage.removeItem(SCHEDULED_IDS_KEY);
}

const getId = ({ data }: LocalNotification) => data.id;

function getFingerprint({ data, scheduledAt, title, body }: LocalNotification): string {
  return JSON.stringify([data.id, scheduledAt, title, body]);
}

/** Shows each notification once, whether its local schedule or its push comes first. */
export function createNotificationScheduler(device: LocalNotifications) {
  const pushedIds = new Set<string>();
  let lastTask = Promise.resolve();

  /** Tasks read and then change the pending notifications, so they must not overlap. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask
      .then(task)
      .catch((error) => console.warn('local notification failed', error));
    return lastTask;
  }

  async function reconcileReminders(reminders: LocalNotification[], signal: AbortSignal) {
    const expected = reminders.filter((reminder) => !pushedIds.has(getId(reminder)));
    const expectedIds = expected.map(getId);
    const pending = await device.listScheduled();
    const pendingFingerprints = new Set(pending.map(getFingerprint));

    const obsoleteIds = pending.map(getId).filter((id) => !expectedIds.includes(id));
    await Promise.all(obsoleteIds.map((id) => device.cancel(id)));
    await updateScheduledIds((ids) => ids.filter((id) => !obsoleteIds.includes(id)));

    for (const reminder of expected) {
      if (signal.aborted) return;
      if (!pendingFingerprints.has(getFingerprint(reminder))) await device.schedule(reminder);
    }
    await updateScheduledIds((ids) => [...expectedIds, ...ids]);
  }

  async function showPush(notification: LocalNotification) {
    const id = getId(notification);
    if (pushedIds.has(id)) return;
    pushedIds.add(id);

    const isPending = (await device.listScheduled()).map(getId).includes(id);
    if (isPending) await device.cancel(id);
    const wasShown = !isPending && (await loadScheduledIds()).includes(id);
    if (!wasShown) await device.schedule(notification);
  }

  return {
    /** Makes `reminders` the pending notifications. It schedules nothing once `signal` aborts. */
    reconcileReminders: (reminders: LocalNotification[], signal: AbortSignal) =>
      enqueueTask(() => reconcileReminders(reminders, signal)),
    showPush: (notification: LocalNotification) => enqueueTask(() => showPush(notification)),
  };
}
