import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';

import { Badge, IconTile, ListGroup, ListRow, Notice, Row, Text } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { ProofThumbnailButton } from '../payments/proof';
import type { RoundWithCommittee } from './queries';
import { getAcknowledger, getRoundStatus } from './selectors';

const HINT_TONES = { ready: 'success', upcoming: 'brand', cancelled: 'neutral' } as const;

const ACKNOWLEDGEMENT_APPEARANCE = {
  received: { tone: 'success', icon: Check },
  not_received: { tone: 'danger', icon: X },
  waiting: { tone: 'neutral', icon: Clock },
} as const;

/** The recorded payout, or why there is none. Renders nothing while the round is collecting. */
export function PayoutStatus(data: RoundWithCommittee) {
  const { t } = useTranslation();
  const status = getRoundStatus(data);
  if (status === 'collecting') return null;
  if (status === 'paid') return <PayoutRecord {...data} />;

  const values = { name: data.round.recipientName, number: data.round.number - 1 };
  return <Notice tone={HINT_TONES[status]} message={t(`rounds.statusHint.${status}`, values)} />;
}

function PayoutRecord({ round, committee }: RoundWithCommittee) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { onboarded, paidOutAt, payoutProofId, acknowledgedByName } = round;
  const acknowledgerName = getAcknowledger({ round, committee })?.displayName;
  // The member who has to answer sees the question instead.
  const isAnswerAwaited =
    !onboarded && acknowledgerName !== undefined && !round.actions.includes('acknowledge');
  const answer = round.acknowledgement ?? (isAnswerAwaited ? 'waiting' : undefined);

  return (
    <ListGroup>
      {onboarded ? (
        <ListRow
          leading={<IconTile icon={NotebookPen} />}
          title={t('rounds.payout.onboardedTitle')}
          subtitle={t('rounds.payout.onboardedMessage')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={HandCoins} tone="success" />}
          title={t('rounds.payout.handedOver', {
            amount: formatMoney(round.handoverMinor, committee.currency),
          })}
          subtitle={paidOutAt && formatDate(paidOutAt, 'full')}
          action={
            payoutProofId ? (
              <ProofThumbnailButton proofId={payoutProofId} label={t('rounds.payout.viewPhoto')} />
            ) : null
          }
        />
      )}
      {answer && (
        <Row wrap style={{ paddingVertical: spacing.md }}>
          <Badge
            label={t(`rounds.acknowledgement.${answer}`)}
            {...ACKNOWLEDGEMENT_APPEARANCE[answer]}
          />
          <Text variant="caption" color="textMuted">
            {answer === 'waiting'
              ? t('rounds.acknowledgement.waitingFor', { name: acknowledgerName })
              : t('rounds.acknowledgement.answeredBy', { name: acknowledgedByName })}
          </Text>
        </Row>
      )}
    </ListGroup>
  );
}
