import Bell from 'lucide-react-native/icons/bell';

import { usePageCleanup } from '../../api/pagination';
import { EmptyState, PagedDayList } from '../../components';
import { useTranslation } from '../../i18n';
import { NotificationRow } from './NotificationRow';
import { NOTIFICATIONS_KEY, type useNotificationsQuery } from './queries';
import { useOpenNotification } from './useOpenNotification';

export function NotificationList({ query }: { query: ReturnType<typeof useNotificationsQuery> }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  usePageCleanup(NOTIFICATIONS_KEY);

  return (
    <PagedDayList
      testID="notification-list"
      query={query}
      getTimestamp={({ createdAt }) => createdAt}
      renderRow={(item) => <NotificationRow notification={item} onOpen={openNotification} />}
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
