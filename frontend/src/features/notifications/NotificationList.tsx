import Bell from 'lucide-react-native/icons/bell';
import { SectionList, StyleSheet } from 'react-native';

import { useErrorMessage } from '../../api';
import { usePageCleanup } from '../../api/pagination';
import {
  EmptyState,
  ListGroupItem,
  Notice,
  SectionLabel,
  SkeletonList,
  useScrollProps,
} from '../../components';
import { groupByDay, useFormatters, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { NotificationRow } from './NotificationRow';
import { hasKnownKind } from './notificationText';
import { NOTIFICATIONS_KEY, type useNotificationsQuery } from './queries';
import { useOpenNotification } from './useOpenNotification';

export function NotificationList({ query }: { query: ReturnType<typeof useNotificationsQuery> }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const openNotification = useOpenNotification();
  const scrollProps = useScrollProps(query.refetch);
  const notifications = query.data?.pages.flatMap((page) => page.items).filter(hasKnownKind) ?? [];
  usePageCleanup(NOTIFICATIONS_KEY);

  async function loadNextPage() {
    // fetchNextPage would cancel a refetch in progress, and onEndReached does not fire again.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  const footer = query.isFetchNextPageError ? (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: loadNextPage }}
    />
  ) : (
    <SkeletonList rowCount={1} />
  );

  return (
    <SectionList
      {...scrollProps}
      testID="notification-list"
      sections={groupByDay(notifications, ({ createdAt }) => createdAt)}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionLabel isInList title={formatDay(section.key, 'weekday')} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <NotificationRow notification={item} onOpen={openNotification} />
        </ListGroupItem>
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
      ListFooterComponent={query.hasNextPage ? footer : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
