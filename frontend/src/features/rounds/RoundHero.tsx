import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import {
  Amount,
  Badge,
  Column,
  HeroCard,
  ProgressBar,
  Row,
  Text,
  type BadgeProps,
  PersonHeading,
} from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { getOwnPayoutRounds } from '../committees/selectors';
import { getSubmittedMinor } from '../payments/balance';
import type { RoundWithCommittee } from './queries';
import { getRoundStatus, type RoundStatus } from './selectors';

const STATUS_APPEARANCE: Record<RoundStatus, Omit<BadgeProps, 'label'>> = {
  collecting: { tone: 'brand' },
  upcoming: { tone: 'brand', icon: CalendarClock },
  ready: { tone: 'warning', icon: HandCoins },
  paid: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function RoundHero({ round, committee }: RoundWithCommittee) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney } = useFormatters();
  const { currency, potMinor } = committee;
  const status = getRoundStatus({ round, committee });
  const isOwnRound = getOwnPayoutRounds(committee).includes(round.number);
  const submittedMinor = round.contributions.reduce(
    (sum, item) => sum + getSubmittedMinor(item),
    0,
  );

  return (
    <HeroCard testID="round-hero">
      <PersonHeading
        name={round.recipientName}
        label={t(isOwnRound ? 'rounds.yourTurn' : 'rounds.recipient')}
        accessory={<Badge label={t(`rounds.status.${status}`)} {...STATUS_APPEARANCE[status]} />}
      />
      <Column gap="sm">
        <Row wrap align="flex-end" justify="space-between" style={{ rowGap: 0 }}>
          <Amount amountMinor={round.collectedMinor} currency={currency} size="medium" />
          <Column style={{ flexShrink: 1, paddingBottom: 3 }}>
            <Text variant="caption" color="textMuted">
              {t('rounds.potAndDueDate', {
                pot: formatAmount(potMinor, currency),
                date: formatDate(round.dueDate),
              })}
            </Text>
          </Column>
        </Row>
        <ProgressBar
          value={round.collectedMinor}
          pendingValue={submittedMinor}
          total={potMinor}
          accessibilityLabel={t('rounds.collected', {
            collected: formatMoney(round.collectedMinor, currency),
            pot: formatMoney(potMinor, currency),
          })}
        />
      </Column>
    </HeroCard>
  );
}
