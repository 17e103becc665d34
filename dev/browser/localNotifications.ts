import type { LocalNotifications, NotificationData } from '../../frontend/src/services';
import { getPermission, requestPermission } from './permissions';
import { getRecords, updateRecords } from './records';

let openListener: ((data: NotificationData) => void) | undefined;
let unreportedTap: NotificationData | undefined;

/** Simulates a tap. As on a phone, a tap without a listener is kept for the next one. */
export function openNotification(data: NotificationData) {
  unreportedTap = openListener ? undefined : data;
  openListener?.(data);
}

async function cancel(id: string) {
  updateRecords((records) => {
    records.scheduledNotifications = records.scheduledNotifications.filter(
      ({ data }) => data.id !== id,
    );
  });
}

export const localNotifications: LocalNotifications = {
  getPermission: () => getPermission('notifications'),
  requestPermission: () => requestPermission('notifications'),
  setChannelName: async () => {},
  async schedule(notification) {
    await cancel(notification.data.id);
    const listName = notification.scheduledAt ? 'scheduledNotifications' : 'shownNotifications';
    updateRecords((records) => records[listName].push(notification));
  },
  listScheduled: async () => getRecords().scheduledNotifications,
  cancel,
  async clear() {
    updateRecords((records) => {
      records.scheduledNotifications = [];
      records.shownNotifications = [];
    });
  },
  onOpen(listener) {
    openListener = listener;
    if (unreportedTap) openNotification(unreportedTap);
    return () => {
      openListener = undefined;
    };
  },
};
