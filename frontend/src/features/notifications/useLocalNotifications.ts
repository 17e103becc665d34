import { useEffect, useEffectEvent, useState } from 'react';

import { useTranslation } from '../../i18n';
import { useServices, type NotificationData } from '../../services';
import { useSession } from '../auth';
import { useNotificationPermissionQuery } from '../reminders/permission';
import { isFutureReminder, useOutstandingReminders } from '../reminders/useOutstandingReminders';
import { createNotificationScheduler } from './notificationScheduler';
import { createLocalNotification, hasKnownKind } from './notificationText';
import { useIsAboutUser } from './useIsAboutUser';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

/** Shows pushes, and schedules the upcoming reminders so that they show with the app closed. */
export function useLocalNotifications() {
  const { localNotifications, pushGateway } = useServices();
  const { t, locale } = useTranslation();
  const { user } = useSession();
  const { data: permission } = useNotificationPermissionQuery();
  const reminders = useOutstandingReminders();
  const isAboutUser = useIsAboutUser();
  const [scheduler] = useState(() => createNotificationScheduler(localNotifications));
  const isEnabled = user.notificationsEnabled && permission === 'granted';

  useEffect(() => {
    void localNotifications.setChannelName(t('notifications.channelName'));
  }, [localNotifications, t]);

  useEffect(() => {
    const activeReminders = isEnabled ? reminders : [];
    // The previous schedule stays in place until both have loaded.
    if (!permission || !activeReminders) return;

    const notifications = activeReminders
      .filter(isFutureReminder)
      .slice(0, MAX_SCHEDULED_COUNT)
      .map((reminder) => createLocalNotification(reminder, locale));
    const controller = new AbortController();
    void scheduler.reconcileReminders(notifications, controller.signal);
    return () => controller.abort();
  }, [isEnabled, locale, permission, reminders, scheduler]);

  const showPush = useEffectEvent((message: NotificationData) => {
    if (!isEnabled || !hasKnownKind(message)) return;
    const source = { ...message, isAboutUser: isAboutUser(message) };
    void scheduler.showPush(createLocalNotification(source, locale));
  });
  useEffect(() => pushGateway.onMessage((message) => showPush(message)), [pushGateway]);
}
