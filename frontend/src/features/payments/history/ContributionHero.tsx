import type { ContributionSummary } from '../../../api';
import {
  Amount,
  ContributionStateBadge,
  HeroCard,
  ProgressBar,
  Row,
  Text,
  Column,
  type DisplayedContributionState,
  PersonHeading,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor, getSubmittedMinor } from '../balance';

interface ContributionHeroProps {
  contribution: ContributionSummary;
  state: DisplayedContributionState;
}

export function ContributionHero({ contribution, state }: ContributionHeroProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney } = useFormatters();
  const { amountMinor, paidMinor, currency, committeeName, roundNumber } = contribution;
  const balanceMinor = getBalanceMinor(contribution);
  const submittedMinor = getSubmittedMinor(contribution);
  const progressText = t('reviews.history.progress', {
    paid: formatMoney(paidMinor, currency),
    total: formatAmount(amountMinor, currency),
  });

  function getAmountLabel() {
    if (contribution.autoConfirmed) return t('rounds.row.ownShare');
    if (submittedMinor > 0) return t('reviews.history.submitted');
    return t(balanceMinor > 0 ? 'reviews.history.toPay' : 'reviews.history.paid');
  }

  return (
    <HeroCard>
      <PersonHeading
        name={contribution.memberName}
        label={t('reviews.committeeRound', { committeeName, number: roundNumber })}
      />
      <Column>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="label">{getAmountLabel()}</Text>
          <ContributionStateBadge state={state} />
        </Row>
        <Amount amountMinor={submittedMinor || balanceMinor || amountMinor} currency={currency} />
      </Column>
      <Column gap="sm">
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="captionStrong">{progressText}</Text>
          <Text variant="caption" color="textMuted">
            {t('payments.dueOn', { date: formatDate(contribution.dueDate) })}
          </Text>
        </Row>
        <ProgressBar
          value={paidMinor}
          pendingValue={submittedMinor}
          total={amountMinor}
          accessibilityLabel={progressText}
        />
      </Column>
    </HeroCard>
  );
}
