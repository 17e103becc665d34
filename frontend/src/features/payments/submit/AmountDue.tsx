import { StyleSheet } from 'react-native';

import type { ContributionSummary } from '../../../api';
import { Amount, Avatar, Column, ContributionStateBadge, Row, Text } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { useSession } from '../../auth';
import { getBalanceMinor } from '../balance';

/** The balance of a contribution, with its round and, unless it is the user's, its slot. */
export function AmountDue({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { user } = useSession();
  const { committeeName, roundNumber, memberName, currency, paidMinor, state } = contribution;
  const isOtherSlot = !contribution.isOwn || memberName !== user.displayName;

  return (
    <Column gap="xs" style={styles.container}>
      <Text variant="label">
        {t('reviews.committeeRound', { committeeName, number: roundNumber })}
      </Text>
      <Row wrap justify="space-between" gap="xxs">
        <Amount amountMinor={getBalanceMinor(contribution)} currency={currency} />
        {state === 'overdue' && <ContributionStateBadge state={state} />}
      </Row>
      {paidMinor > 0 && (
        <Text variant="caption" color="textMuted">
          {t('reviews.history.progress', {
            paid: formatMoney(paidMinor, currency),
            total: formatMoney(contribution.amountMinor, currency),
          })}
        </Text>
      )}
      {isOtherSlot && (
        <Row>
          <Avatar name={memberName} size={28} />
          <Text variant="bodyStrong">{t('payments.form.forMember', { name: memberName })}</Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The scroll view would clip the Nastaliq strokes that rise above the first line.
  container: { paddingTop: spacing.sm },
});
