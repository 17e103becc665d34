import {
  Amount,
  DetailRow,
  HeroCard,
  ListGroup,
  Text,
  Column,
  PersonHeading,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import type { RoundWithCommittee } from '../queries';
import { getOwnShareMinor, isOwnPayout } from '../selectors';

export function PayoutBreakdown({ round, committee }: RoundWithCommittee) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = committee;
  const isOwn = isOwnPayout({ round, committee });
  const ownShareMinor = getOwnShareMinor({ round, committee });

  return (
    <>
      <HeroCard>
        <PersonHeading
          name={round.recipientName}
          label={t(isOwn ? 'rounds.yourTurn' : 'rounds.payout.handOverTo')}
        />
        <Column>
          <Amount amountMinor={round.handoverMinor} currency={currency} />
          <Text variant="caption" color="textMuted">
            {t('reviews.committeeRound', { committeeName: committee.name, number: round.number })}
          </Text>
        </Column>
      </HeroCard>
      {ownShareMinor > 0 && (
        <ListGroup>
          <DetailRow
            label={t('rounds.payout.pot')}
            value={formatMoney(committee.potMinor, currency)}
          />
          <DetailRow
            label={t(isOwn ? 'rounds.payout.callerShare' : 'rounds.payout.ownShare')}
            value={formatMoney(ownShareMinor, currency)}
          />
          <DetailRow
            label={t('rounds.payout.handOver')}
            value={formatMoney(round.handoverMinor, currency)}
            valueColor="brand"
          />
        </ListGroup>
      )}
    </>
  );
}
