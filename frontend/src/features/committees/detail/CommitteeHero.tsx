import type { CommitteeDetail } from '../../../api';
import {
  Amount,
  Column,
  HeroCard,
  ProgressBar,
  RoundRing,
  Row,
  Text,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import {
  countPaidRounds,
  getActiveMemberships,
  getCurrentRound,
  getOwnPayoutRounds,
} from '../selectors';

type Props = { committee: CommitteeDetail };

export function CommitteeHero({ committee }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, frequency, potMinor, currency, nextDueDate = committee.startDate } = committee;

  return (
    <HeroCard>
      <Row>
        <Column fill gap="xxs">
          <Text variant="label">
            {t('committees.hero.pot', { frequency: t(`common.frequency.${frequency}`) })}
          </Text>
          <Amount amountMinor={potMinor} currency={currency} />
          <Text variant="caption" color="textMuted">
            {t(`committees.hero.status.${status}`, {
              date: formatDate(nextDueDate, status === 'draft' ? 'short' : 'weekday'),
            })}
          </Text>
        </Column>
        <CommitteeRing committee={committee} />
      </Row>
      {status === 'draft' ? (
        <SlotProgress committee={committee} />
      ) : (
        <CollectionProgress committee={committee} />
      )}
    </HeroCard>
  );
}

function CommitteeRing({ committee }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const position = { number: committee.currentRound, total: committee.slotCount };

  return (
    <RoundRing
      size={isCompact ? 88 : 100}
      roundCount={committee.slotCount}
      currentRound={getCurrentRound(committee)?.number}
      paidCount={countPaidRounds(committee)}
      ownRounds={getOwnPayoutRounds(committee)}
      accessibilityLabel={t('common.roundOf', position)}
    >
      <Text variant="small" color="textMuted" maxFontSizeMultiplier={1}>
        {t('committees.hero.round')}
      </Text>
      <Text variant="subheading" fontSize={isCompact ? 14 : 16} maxFontSizeMultiplier={1}>
        {t('committees.hero.position', position)}
      </Text>
    </RoundRing>
  );
}

function SlotProgress({ committee }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const count = getActiveMemberships(committee).length;
  const total = committee.slotCount;

  return (
    <LabelledProgress
      label={t('committees.hero.slotsFilled', { count, total })}
      detail={t('committees.hero.each', {
        amount: formatMoney(committee.contributionMinor, committee.currency),
      })}
      value={count}
      total={total}
    />
  );
}

function CollectionProgress({ committee }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const round = getCurrentRound(committee);
  if (!round) return null;
  const remainingMinor = committee.potMinor - round.collectedMinor;

  return (
    <LabelledProgress
      label={t('committees.hero.confirmed', {
        count: round.confirmedCount,
        total: committee.slotCount,
      })}
      detail={
        remainingMinor > 0
          ? t('committees.hero.remaining', {
              amount: formatMoney(remainingMinor, committee.currency),
            })
          : t('committees.hero.collected')
      }
      value={round.collectedMinor}
      pendingValue={round.submittedCount * committee.contributionMinor}
      total={committee.potMinor}
    />
  );
}

type LabelledProgressProps = {
  label: string;
  detail: string;
  value: number;
  pendingValue?: number;
  total: number;
};

function LabelledProgress({ label, detail, ...progress }: LabelledProgressProps) {
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Row>
      <ProgressBar {...progress} accessibilityLabel={label} />
    </Column>
  );
}
