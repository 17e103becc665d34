import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications, PermissionStatus } from '../types';

const CHANNEL_ID = 'default';

/** Android 13 reports `denied` before the first request, with `canAskAgain` set. */
function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

/** `content.data` holds the notification as JSON, because each platform rewrites the trigger. */
function readNotification(request: Notifications.NotificationRequest): LocalNotification {
  return JSON.parse(String(request.content.data?.json));
}

async function schedule(notification: LocalNotification) {
  const { title, body, data, scheduledAt } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: data.id,
    content: { title, body, sound: true, data: { json: JSON.stringify(notification) } },
    trigger: scheduledAt
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(scheduledAt),
          channelId: CHANNEL_ID,
        }
      : { channelId: CHANNEL_ID },
  });
}

const onOpen: LocalNotifications['onOpen'] = (listener) => {
  function handleResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(readNotification(response.notification.request).data);
  }

  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export function createLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    schedule,
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(readNotification);
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async clear() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpen,
  };
}
