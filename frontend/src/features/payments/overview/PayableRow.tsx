import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import type { ContributionSummary } from '../../../api';
import {
  Avatar,
  Button,
  Column,
  ContributionStateBadge,
  Icon,
  ListRow,
  Notice,
  Row,
  Text,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { getBalanceMinor } from '../balance';
import { useRoundLabel } from '../useRoundLabel';

interface PayableRowProps {
  contribution: ContributionSummary;
  onRecordCash: () => void;
}

export function PayableRow({ contribution, onRecordCash }: PayableRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const getRoundLabel = useRoundLabel();
  const { id: contributionId, committeeId, roundId, membershipId } = contribution;
  const rejectReason = contribution.latestPayment?.rejectReason;
  // An admin who holds the money has nobody to send a proof to.
  const action = contribution.actions.includes('record_cash')
    ? { label: t('reviews.cash.ownAction'), icon: Banknote, onPress: onRecordCash }
    : {
        label: t('payments.addProof'),
        icon: Camera,
        onPress: () => navigation.navigate('SubmitProof', { committeeId, roundId, contributionId }),
      };

  return (
    <>
      <ListRow
        leading={!isCompact && <Avatar name={contribution.memberName} />}
        title={formatMoney(getBalanceMinor(contribution), contribution.currency)}
        titleAccessory={<ContributionStateBadge state={contribution.state} />}
        subtitle={getRoundLabel(contribution)}
        onPress={() => navigation.navigate('Contribution', { committeeId, roundId, membershipId })}
      />
      <Column gap="xs" style={styles.details}>
        {rejectReason ? <Notice tone="warning" message={rejectReason} /> : null}
        <Row wrap justify="space-between" gap="xs">
          <Row>
            <Icon icon={Calendar} color="textMuted" size={16} />
            <Text variant="caption" color="textMuted">
              {t('payments.dueOn', { date: formatDate(contribution.dueDate) })}
            </Text>
          </Row>
          {contribution.actions.length > 0 && (
            <Button {...action} variant="secondary" size="small" />
          )}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.sm },
});
