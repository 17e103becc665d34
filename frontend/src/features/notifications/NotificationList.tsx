import Bell from 'lucide-react-native/icons/bell';

import { usePageCleanup } from '../../api/pagination';
import { EmptyState, PagedDayList } from '../../components';
import { useTranslation } from '../../i18n';
import { NotificationRow } from './NotificationRow';
import { NOTIFICATIONS_KEY, type useNotificationsQuery } from './queries';
import { useIsAboutUser } from './useIsAboutUser';
import { useOpenNotification } from './useOpenNotification';

export function NotificationList({ query }: { query: ReturnType<typeof useNotificationsQuery> }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const isAboutUser = useIsAboutUser();
  usePageCleanup(NOTIFICATIONS_KEY);

  return (
    <PagedDayList
      testID="notification-list"
      query={query}
      getTimestamp={({ createdAt }) => createdAt}
      renderRow={(item) => (
        <NotificationRow
          notification={item}
          isAboutUser={isAboutUser(item)}
          onOpen={openNotification}
        />
      )}
      emptyState={
        <EmptyState
          icon={Bell}
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
    />
  );
}
