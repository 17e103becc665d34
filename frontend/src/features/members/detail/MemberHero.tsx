import {
  Amount,
  Column,
  HeroCard,
  PersonHeading,
  RoundRing,
  Row,
  Text,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getDueDate } from '../../committees/schedule';
import { countPaidRounds, getCurrentRound } from '../../committees/selectors';
import type { MemberProps } from '../types';

export function MemberHero({ committee, membership }: MemberProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();
  const { payoutRound = 1 } = membership;
  const round = committee.rounds[payoutRound - 1];

  function describePayout() {
    if (round?.paidOutAt)
      return t('members.detail.paidOutOn', { date: formatDate(round.paidOutAt) });
    if (round?.payoutStatus === 'paid') return t('members.status.paidOut');
    if (committee.status === 'cancelled') return t('members.detail.turnCancelled');
    return t('members.detail.turnOn', { date: formatDate(getDueDate(committee, payoutRound)) });
  }

  return (
    <HeroCard>
      <PersonHeading name={membership.displayName} label={committee.name} />
      <Row gap="md">
        <Column fill>
          <Amount amountMinor={committee.potMinor} currency={committee.currency} size="medium" />
          <Text variant="caption" color="textMuted">
            {describePayout()}
          </Text>
        </Column>
        <RoundRing
          size={isCompact ? 72 : 80}
          roundCount={committee.slotCount}
          currentRound={getCurrentRound(committee)?.number}
          paidCount={countPaidRounds(committee)}
          ownRounds={[payoutRound]}
        >
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1}>
            {t('members.detail.turn')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1}>
            {payoutRound}
          </Text>
        </RoundRing>
      </Row>
    </HeroCard>
  );
}
