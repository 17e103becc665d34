import BellRing from 'lucide-react-native/icons/bell-ring';

import { Button, QueryView, Screen, SkeletonList } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { isCollectable, isUnpaid } from '../balance';
import { useCashPaymentSheet } from '../cash';
import { useRoundContributionQuery } from '../queries';
import { QueuedProofCard, useQueuedProof } from '../queue';
import { useShareReminder } from '../sharing/useShareReminder';
import { ContributionActions } from './ContributionActions';
import { ContributionHero } from './ContributionHero';
import { PaymentHistory } from './PaymentHistory';

export function ContributionScreen({ route }: ScreenProps<'Contribution'>) {
  const { t } = useTranslation();
  const { committeeId, roundId, membershipId } = route.params;
  const query = useRoundContributionQuery(committeeId, roundId, membershipId);
  const { data } = query;
  const unsentProof = useQueuedProof(data?.id);
  const shareReminder = useShareReminder();
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
  const isQueued = data !== undefined && isUnpaid(data) && unsentProof?.status === 'queued';

  const reminderButton = data && isCollectable(data) && !isQueued && (
    <Button
      label={t('rounds.remind.single')}
      icon={BellRing}
      variant="secondary"
      size="small"
      onPress={() => shareReminder([data])}
    />
  );
  const footer = data && data.actions.length > 0 && !isQueued && (
    <ContributionActions contribution={data} onRecordCash={() => openCashSheet(data)} />
  );

  return (
    <Screen
      title={t('reviews.history.title')}
      trailing={reminderButton}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={2} />}>
        {(contribution) => (
          <>
            <ContributionHero
              contribution={contribution}
              state={isQueued ? 'queued' : contribution.state}
            />
            {unsentProof && <QueuedProofCard proof={unsentProof} />}
            {(!unsentProof || contribution.payments.length > 0) && (
              <PaymentHistory contribution={contribution} />
            )}
          </>
        )}
      </QueryView>
      {cashSheet}
    </Screen>
  );
}
