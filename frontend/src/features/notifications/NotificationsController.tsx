import { useEffect } from 'react';

import { useServices } from '../../services';
import { useEventConnection } from './useEventConnection';
import { useLiveUpdates } from './useLiveUpdates';
import { useLocalNotifications } from './useLocalNotifications';
import { useOpenNotification } from './useOpenNotification';

/** Mount it after the signed-in navigator, which must be ready for a tap that launched the app. */
export function NotificationsController() {
  const { localNotifications } = useServices();
  const openNotification = useOpenNotification();

  useEventConnection();
  useLiveUpdates();
  useLocalNotifications();
  useEffect(
    () => localNotifications.onOpen(openNotification),
    [localNotifications, openNotification],
  );

  return null;
}
