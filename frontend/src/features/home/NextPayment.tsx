import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import type { ContributionSummary } from '../../api';
import { Amount, Button, Column, Text, useIsCompact } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../auth';
import { getBalanceMinor } from '../payments/balance';

interface NextPaymentProps {
  contribution: ContributionSummary;
  onRecordCash: (contribution: ContributionSummary) => void;
}

export function NextPayment({ contribution, onRecordCash }: NextPaymentProps) {
  const { id: contributionId, committeeId, roundId, memberName, state } = contribution;
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { user } = useSession();
  const navigation = useAppNavigation();
  // An admin holds the money herself, so she has no receipt. That button has a longer label.
  const canRecordCash = contribution.actions.includes('record_cash');
  const isStacked = useIsCompact() || canRecordCash;
  const isOtherSlot = memberName !== user.displayName;
  const action = canRecordCash
    ? {
        label: t('reviews.cash.ownAction'),
        icon: Banknote,
        onPress: () => onRecordCash(contribution),
      }
    : {
        label: t('payments.addProof'),
        icon: Camera,
        onPress: () => navigation.navigate('SubmitProof', { committeeId, roundId, contributionId }),
      };

  return (
    <Column gap="md" style={!isStacked && styles.row}>
      <Column fill={!isStacked}>
        <Text variant="label">
          {t(`home.nextPayment.${state === 'overdue' || state === 'rejected' ? state : 'due'}`)}
        </Text>
        <Amount
          size="huge"
          amountMinor={getBalanceMinor(contribution)}
          currency={contribution.currency}
        />
        <Text variant="caption" color="textMuted">
          {t(isOtherSlot ? 'home.nextPayment.contextWithMember' : 'home.nextPayment.context', {
            committeeName: contribution.committeeName,
            memberName,
            day: formatRelativeDay(contribution.dueDate),
          })}
        </Text>
      </Column>
      <Button {...action} variant="inverse" size="medium" />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
