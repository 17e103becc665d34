import { useState } from 'react';

import type { ContributionFilter } from '../../api';
import { Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { useCommitteesQuery } from '../committees/queries';
import { FilterTiles } from './overview/FilterTiles';
import { OverviewList } from './overview/OverviewList';
import { ReadyPayouts } from './overview/ReadyPayouts';
import { useOverview } from './overview/useOverview';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<ContributionFilter>();
  const overviews = {
    payable: useOverview('payable'),
    reviewable: useOverview('reviewable'),
    collectable: useOverview('collectable'),
  };
  const committees = useCommitteesQuery().data?.items ?? [];
  const isAdmin =
    committees.some(({ role }) => role === 'admin') ||
    overviews.reviewable.items.length + overviews.collectable.items.length > 0;

  // The tab opens on the first list that has items, and stays there when they are done.
  const firstOpenList = Object.values(overviews).find(
    ({ query, items, unsentProofs }) => !query.data || items.length + unsentProofs.length > 0,
  );
  if (!selectedFilter && firstOpenList?.query.data) setSelectedFilter(firstOpenList.filter);
  const filter = (isAdmin && selectedFilter) || 'payable';

  return (
    <Screen title={t('common.tabs.payments')} leading="none" isScrollable={false}>
      <OverviewList
        overview={overviews[filter]}
        header={
          isAdmin && (
            <>
              <FilterTiles overviews={overviews} value={filter} onChange={setSelectedFilter} />
              <ReadyPayouts committees={committees} />
            </>
          )
        }
        onRefresh={() => Promise.all(Object.values(overviews).map(({ query }) => query.refetch()))}
      />
    </Screen>
  );
}
