import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, QueryView, Screen, Text, useScrollProps } from '../../components';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { useCommitteesQuery } from '../committees/queries';
import { useCashPaymentSheet } from '../payments/cash';
import { useContributionsQuery } from '../payments/queries';
import { useQueuedContributionIds, useQueuedProofs } from '../payments/queue';
import { PermissionPrompt } from '../reminders/PermissionPrompt';
import { CommitteeCard } from './CommitteeCard';
import { HeroSummary, HeroSummarySkeleton } from './HeroSummary';
import { HomeHero } from './HomeHero';
import { HomeStatusBar } from './HomeStatusBar';
import { getOwnPaymentStatus, listUnqueuedContributions, sortCommittees } from './homeSummary';
import { NoCommittees } from './NoCommittees';
import { PendingRequestCard } from './PendingRequestCard';
import { useOfflinePrefetch } from './useOfflinePrefetch';

export function HomeScreen() {
  const { t } = useTranslation();
  const committeesQuery = useCommitteesQuery();
  const payableQuery = useContributionsQuery('payable');
  const queuedIds = useQueuedContributionIds();
  const refusedProofs = useQueuedProofs().filter(({ status }) => status === 'refused');
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
  const [isScrolled, setIsScrolled] = useState(false);
  const refetch = () => Promise.all([committeesQuery.refetch(), payableQuery.refetch()]);
  const scrollProps = useScrollProps(refetch, useSafeAreaInsets().top);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const committees = useMemo(
    () => sortCommittees(committeesQuery.data?.items ?? []),
    [committeesQuery.data],
  );
  useOfflinePrefetch(committees);

  const payable = payableQuery.data?.items;

  const header = (
    <>
      <HomeHero updatedAt={committeesQuery.dataUpdatedAt}>
        {payableQuery.isPending ? (
          <HeroSummarySkeleton />
        ) : (
          <HeroSummary
            committees={committees}
            queuedCount={queuedIds.size}
            onRecordCash={openCashSheet}
            onRetry={() => void refetch()}
            unpaidContributions={payable && listUnqueuedContributions(payable, queuedIds)}
          />
        )}
      </HomeHero>
      <View style={styles.item}>
        <QueryView query={{ data: committeesQuery.data, error: committeesQuery.error, refetch }}>
          {({ items, pendingRequests }) =>
            items.length + pendingRequests.length === 0 ? (
              <NoCommittees />
            ) : (
              <Column gap="md" style={styles.heading}>
                <PermissionPrompt />
                <Text variant="heading" role="heading">
                  {t('home.title')}
                </Text>
                {pendingRequests.map((request) => (
                  <PendingRequestCard key={request.id} request={request} />
                ))}
              </Column>
            )
          }
        </QueryView>
      </View>
    </>
  );

  return (
    <Screen isScrollable={false}>
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={committees}
        initialNumToRender={6}
        onScroll={(event) =>
          setIsScrolled(Math.abs(event.nativeEvent.contentOffset.y) > spacing.sm)
        }
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CommitteeCard
              committee={item}
              hasRefusedProof={refusedProofs.some(({ committeeId }) => committeeId === item.id)}
              {...getOwnPaymentStatus(item, payable ?? [], queuedIds)}
            />
          </View>
        )}
      />
      <HomeStatusBar isScrolled={isScrolled} />
      {cashSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  item: { paddingTop: spacing.md },
});
