import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { ContributionFilter } from '../../../api';
import {
  Column,
  EmptyState,
  ListGroupItem,
  QueryView,
  SectionLabel,
  SkeletonList,
  useScrollProps,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { useCashPaymentSheet } from '../cash';
import { QueuedProofCard } from '../queue';
import { useShareReminder } from '../sharing/useShareReminder';
import { CollectableRow, ReviewableRow } from './AdminRows';
import { groupByCommittee, type CommitteeSection } from './aggregates';
import { FILTER_ICONS } from './filters';
import { PayableRow } from './PayableRow';
import { TotalsHero } from './TotalsHero';
import type { Overview } from './useOverview';

interface OverviewListProps {
  overview: Overview;
  header: ReactNode;
  onRefresh: () => unknown;
}

/** The totals, the unsent proofs, and then the contributions by committee. */
export function OverviewList({ overview, header, onRefresh }: OverviewListProps) {
  const scrollProps = useScrollProps(onRefresh);
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
  const { filter, items } = overview;

  return (
    <>
      <SectionList
        {...scrollProps}
        sections={groupByCommittee(items)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <Column gap="md">
            {header}
            <OverviewSummary overview={overview} />
          </Column>
        }
        renderSectionHeader={({ section }) => <CommitteeLabel filter={filter} section={section} />}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            {filter === 'payable' && (
              <PayableRow contribution={item} onRecordCash={() => openCashSheet(item)} />
            )}
            {filter === 'reviewable' && <ReviewableRow contribution={item} />}
            {filter === 'collectable' && (
              <CollectableRow contribution={item} onRecordCash={() => openCashSheet(item)} />
            )}
          </ListGroupItem>
        )}
      />
      {cashSheet}
    </>
  );
}

function OverviewSummary({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const { filter, query, items, unsentProofs } = overview;
  const hasUnsentProofs = unsentProofs.length > 0;

  function renderTotals() {
    if (items.length > 0) return <TotalsHero overview={overview} />;
    return hasUnsentProofs ? null : <EmptyList filter={filter} />;
  }

  return (
    <>
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={3} />}>
        {renderTotals}
      </QueryView>
      {hasUnsentProofs && <SectionLabel title={t('payments.tab.unsent')} />}
      {unsentProofs.map((proof) => (
        <QueuedProofCard key={proof.id} proof={proof} />
      ))}
    </>
  );
}

function EmptyList({ filter }: { filter: ContributionFilter }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.emptyList}>
      {' '}
      <EmptyState
        icon={FILTER_ICONS[filter]}
        title={t(`payments.tab.${filter}.emptyTitle`)}
        message={t(`payments.tab.${filter}.emptyMessage`)}
        action={{
          label: t('payments.tab.openCommittees'),
          variant: 'secondary',
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </View>
  );
}

function CommitteeLabel({
  filter,
  section,
}: {
  filter: ContributionFilter;
  section: CommitteeSection;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareReminder = useShareReminder();
  const actions = {
    payable: undefined,
    reviewable: {
      label: t('payments.tab.reviewAll'),
      onPress: () => navigation.navigate('ReviewProof', { committeeId: section.key }),
    },
    collectable: {
      label: t('rounds.remind.single'),
      onPress: () => void shareReminder(section.data),
    },
  };
  return (
    <View style={styles.committeeLabel}>
      <SectionLabel isInList title={section.title} action={actions[filter]} />
    </View>
  );
}

const styles = StyleSheet.create({
  committeeLabel: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  emptyList: { paddingTop: spacing.xl },
});
