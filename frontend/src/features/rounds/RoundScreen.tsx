import Share2 from 'lucide-react-native/icons/share-2';

import { Column, IconButton, QueryView, Row, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useMemberSearch } from '../members/list/useMemberSearch';
import { useCashPaymentSheet } from '../payments/cash';
import { QueuedProofCard, useQueuedContributionIds, useQueuedProofs } from '../payments/queue';
import { ContributionList } from './ContributionList';
import { getMainAction } from './mainAction';
import { PayoutStatus } from './PayoutStatus';
import { useRoundWithCommitteeQuery } from './queries';
import { RoundFooter } from './RoundFooter';
import { RoundHero } from './RoundHero';
import { useShareRoundSummary } from './useShareRoundSummary';

const MIN_SLOT_COUNT_FOR_SEARCH = 13;

export function RoundScreen({ route }: ScreenProps<'Round'>) {
  const { t } = useTranslation();
  const { committeeId, roundId } = route.params;
  const query = useRoundWithCommitteeQuery(committeeId, roundId);
  const shareRoundSummary = useShareRoundSummary();
  const unsentProofs = useQueuedProofs().filter((proof) => proof.roundId === roundId);
  const queuedContributionIds = useQueuedContributionIds();
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
  const { isSearching, searchText, searchButton, searchField } = useMemberSearch();
  const { data } = query;

  if (!data) {
    return (
      <Screen title={t('rounds.title')}>
        <QueryView query={query} skeleton={<SkeletonList hasHero />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const mainAction = !isSearching && getMainAction(data, queuedContributionIds);
  const header = isSearching ? null : (
    <Column gap="md">
      <RoundHero {...data} />
      <PayoutStatus {...data} />
      {unsentProofs.map((proof) => (
        <QueuedProofCard key={proof.id} proof={proof} />
      ))}
    </Column>
  );

  return (
    <Screen
      title={t('common.roundOf', { number: data.round.number, total: data.committee.slotCount })}
      trailing={
        <Row gap="none">
          {data.committee.slotCount >= MIN_SLOT_COUNT_FOR_SEARCH && searchButton}
          <IconButton
            icon={Share2}
            label={t('rounds.summary.share')}
            onPress={() => shareRoundSummary(data)}
          />
        </Row>
      }
      footer={
        mainAction && <RoundFooter {...data} action={mainAction} onRecordCash={openCashSheet} />
      }
      isScrollable={false}
    >
      {searchField}
      <ContributionList
        {...data}
        header={header}
        searchText={searchText}
        onRecordCash={openCashSheet}
        onRefresh={query.refetch}
      />
      {cashSheet}
    </Screen>
  );
}
