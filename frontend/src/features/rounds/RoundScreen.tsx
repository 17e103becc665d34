import Share2 from 'lucide-react-native/icons/share-2';

import { Column, IconButton, QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCashPaymentSheet } from '../payments/cash';
import { QueuedProofCard, useQueuedContributionIds, useQueuedProofs } from '../payments/queue';
import { ContributionList } from './ContributionList';
import { getMainAction } from './mainAction';
import { PayoutStatus } from './PayoutStatus';
import { useRoundWithCommitteeQuery } from './queries';
import { RoundFooter } from './RoundFooter';
import { RoundHero } from './RoundHero';
import { useShareRoundSummary } from './useShareRoundSummary';

export function RoundScreen({ route }: ScreenProps<'Round'>) {
  const { t } = useTranslation();
  const { committeeId, roundId } = route.params;
  const query = useRoundWithCommitteeQuery(committeeId, roundId);
  const shareRoundSummary = useShareRoundSummary();
  const unsentProofs = useQueuedProofs().filter((proof) => proof.roundId === roundId);
  const queuedContributionIds = useQueuedContributionIds();
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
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

  const mainAction = getMainAction(data, queuedContributionIds);
  const header = (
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
        <IconButton
          icon={Share2}
          label={t('rounds.summary.share')}
          onPress={() => shareRoundSummary(data)}
        />
      }
      footer={
        mainAction && <RoundFooter {...data} action={mainAction} onRecordCash={openCashSheet} />
      }
      isScrollable={false}
    >
      <ContributionList
        {...data}
        header={header}
        onRecordCash={openCashSheet}
        onRefresh={query.refetch}
      />
      {cashSheet}
    </Screen>
  );
}
