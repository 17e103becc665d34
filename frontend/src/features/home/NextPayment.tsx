import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import type { ContributionSummary } from '../../api';
import { Amount, Button, Column, Text, useIsCompact } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../auth';
import { getBalanceMinor } from '../payments/balance';

export function NextPayment({ contribution }: { contribution: ContributionSummary }) {
  const { id: contributionId, committeeId, roundId, memberName, state } = contribution;
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { user } = useSession();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const isOtherSlot = memberName !== user.displayName;

  return (
    <Column gap="md" style={!isCompact && styles.row}>
      <Column fill={!isCompact}>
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
      <Button
        label={t('home.nextPayment.addProof')}
        icon={Camera}
        variant="inverse"
        size="medium"
        onPress={() => navigation.navigate('SubmitProof', { committeeId, roundId, contributionId })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
