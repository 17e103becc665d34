import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NotificationData } from '../../services';
import { getNotificationRoute } from './notificationRoute';
import { useMarkReadMutation } from './queries';

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  // Offline, the request waits for the connection.
  const { mutate: markRead } = useMarkReadMutation({ networkMode: 'online' });

  return useCallback(
    (notification: NotificationData & { readAt?: string | null }) => {
      if (!notification.readAt) markRead({ ids: [notification.id] });
      const { name, params } = getNotificationRoute(notification);
      navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
    },
    [markRead, navigation],
  );
}
