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
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { getBalanceMinor } from '../balance';
import { useRoundLabel } from '../useRoundLabel';

export function PayableRow({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const getRoundLabel = useRoundLabel();
  const { id: contributionId, committeeId, roundId, membershipId } = contribution;
  const rejectReason = contribution.latestPayment?.rejectReason;

  return (
    <>
      <ListRow
        leading={<Avatar name={contribution.memberName} />}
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
              {t('payments.tab.due', { date: formatDate(contribution.dueDate) })}
            </Text>
          </Row>
          {contribution.actions.includes('submit') && (
            <Button
              label={t('payments.addProof')}
              icon={Camera}
              variant="secondary"
              size="small"
              onPress={() =>
                navigation.navigate('SubmitProof', { committeeId, roundId, contributionId })
              }
            />
          )}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.sm },
});
