import { useNavigationState, useRoute } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { Button, QueryView, Screen, useErrorToast } from '../../components';
import { useTranslation } from '../../i18n';
import { NotificationList } from './NotificationList';
import { useMarkReadMutation, useNotificationsQuery, useUnreadCount } from './queries';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const markRead = useMarkReadMutation();
  const showError = useErrorToast();

  return (
    <Button
      label={t('notifications.markAllRead')}
      icon={CheckCheck}
      variant="secondary"
      size="small"
      isBusy={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: showError })}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const hasUnread = useUnreadCount() > 0;
  const route = useRoute();
  // Unlike focus, this stays true under a pushed screen, so that Back keeps the scroll position.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);

  return (
    <Screen
      title={t('notifications.title')}
      leading="none"
      trailing={hasUnread && <MarkAllReadButton />}
      isScrollable={false}
    >
      <QueryView query={query} isPadded>
        {() => isTabSelected && <NotificationList query={query} />}
      </QueryView>
    </Screen>
  );
}
