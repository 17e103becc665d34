import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';

import type { PendingRequest } from '../../api';
import {
  Badge,
  Card,
  Column,
  ConfirmSheet,
  IconTile,
  LinkButton,
  Row,
  Text,
  useSheet,
} from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useDeleteMembershipMutation } from '../members/queries';

/** The user's own join request, until an admin answers it. */
export function PendingRequestCard({ request }: { request: PendingRequest }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const withdrawRequest = useDeleteMembershipMutation();
  const sheet = useSheet();

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={Hourglass} tone="warning" size={54} isRound />
        <Column fill gap="xxs">
          <Text variant="subheading">{request.name}</Text>
          <Text variant="caption" color="textMuted">
            {t('home.request.terms', {
              amount: formatMoney(request.contributionMinor, request.currency),
              frequency: t(`common.frequency.${request.frequency}`),
              adminName: request.adminName,
            })}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Badge label={t('home.request.waiting')} tone="warning" />
        <LinkButton
          label={t('home.request.withdraw')}
          disabled={withdrawRequest.isPending}
          onPress={sheet.open}
        />
      </Row>
      <ConfirmSheet
        {...sheet.props}
        title={t('home.request.withdrawTitle')}
        message={t('home.request.withdrawMessage', { name: request.name })}
        confirmLabel={t('home.request.withdrawConfirm')}
        isDestructive
        isBusy={withdrawRequest.isPending}
        onConfirm={() => withdrawRequest.mutate(request.id, { onSettled: sheet.close })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 6 },
});
