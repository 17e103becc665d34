import { useScrollToTop } from '@react-navigation/native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useErrorMessage } from '../../api';
import { groupByDay, useFormatters, useTranslation, type DaySection } from '../../i18n';
import { spacing } from '../../theme';
import { Notice } from '../feedback/Notice';
import { SkeletonList } from '../feedback/Skeleton';
import { useScrollProps } from '../screen/useScrollProps';
import { ListGroupItem } from './ListGroup';
import { SectionLabel } from './SectionLabel';

interface PagedDayListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getTimestamp: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  testID?: string;
}

/** A virtualized list, grouped by day, that loads the query's next page at its end. */
export function PagedDayList<Item extends { id: string }>({
  query,
  getTimestamp,
  renderRow,
  emptyState,
  testID,
}: PagedDayListProps<Item>) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const scrollProps = useScrollProps(query.refetch);
  const listRef = useRef<SectionList<Item, DaySection<Item>>>(null);
  useScrollToTop(listRef);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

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
      ref={listRef}
      testID={testID}
      sections={groupByDay(items, getTimestamp)}
      stickySectionHeadersEnabled={false}
      onEndReached={loadNextPage}
      renderSectionHeader={({ section }) => (
        <SectionLabel isInList title={formatDay(section.key, 'weekday')} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={query.hasNextPage ? footer : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
