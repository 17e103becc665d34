import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useErrorMessage } from '../../api';
import {
  EmptyState,
  ListGroupItem,
  Notice,
  QueryView,
  Screen,
  SectionLabel,
  SkeletonList,
  useScrollProps,
} from '../../components';
import { groupByDay, useFormatters, useTranslation } from '../../i18n';
import type { CommitteeTabProps } from '../../navigation';
import { spacing } from '../../theme';
import { ActivityRow } from './activity/ActivityRow';
import { useActivityQuery, useCommitteeQuery } from './queries';

export function ActivityTab({ committeeId }: CommitteeTabProps) {
  const { data: committee } = useCommitteeQuery(committeeId);
  const query = useActivityQuery(committeeId);

  return (
    <Screen title={committee?.name ?? ''} isScrollable={false}>
      <QueryView query={query} isPadded>
        {() => <ActivityList query={query} />}
      </QueryView>
    </Screen>
  );
}

type Props = { query: ReturnType<typeof useActivityQuery> };

function ActivityList({ query }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const scrollProps = useScrollProps(query.refetch);
  const sections = useMemo(
    () => groupByDay(query.data?.pages.flatMap(({ items }) => items) ?? [], ({ at }) => at),
    [query.data],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      onEndReached={loadNextPage}
      renderSectionHeader={({ section }) => (
        <SectionLabel isInList title={formatDay(section.key, 'weekday')} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <ActivityRow entry={item} />
        </ListGroupItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={History}
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function NextPageStatus({ query }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
