import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline, type CommitteeSummary } from '../../api';
import { Badge, ContributionStateBadge, LinkButton, Row, Text } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { sizes, spacing } from '../../theme';
import type { OwnPaymentStatus } from './homeSummary';
import { useAdminTasks } from './useAdminTasks';

export interface CommitteeCardFooterProps extends OwnPaymentStatus {
  committee: CommitteeSummary;
  /** The server refused a queued proof of this committee. */
  hasRefusedProof: boolean;
}

const STATUS_APPEARANCE = {
  draft: { tone: 'neutral', icon: PencilLine },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
} as const;

/** The user's own payment state and further badges (`children`), then their admin tasks. */
export function CommitteeCardFooter({
  committee,
  state,
  balanceMinor,
  hasRefusedProof,
  children,
}: PropsWithChildren<CommitteeCardFooterProps>) {
  const { status } = committee;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const adminTasks = useAdminTasks(committee);
  const isOnline = useIsOnline();
  const hasAdminTasks = adminTasks.length > 0;
  const isQueued = state === 'queued';
  const isStateShown = status === 'active' || balanceMinor > 0 || isQueued;
  const isAmountShown = !isQueued && (balanceMinor > 0 || !hasAdminTasks);

  return (
    <Row wrap justify="flex-end" style={styles.footer}>
      <Row wrap justify="space-between" style={styles.payment}>
        <Row wrap gap="xs" style={styles.badges}>
          {status !== 'active' && (
            <Badge label={t(`home.card.status.${status}`)} {...STATUS_APPEARANCE[status]} />
          )}
          {state && isStateShown && <ContributionStateBadge state={state} />}
          {hasRefusedProof && (
            <Badge label={t('home.card.proofNotSent')} tone="danger" icon={CircleAlert} />
          )}
          {children}
        </Row>
        {isQueued && (
          <Text variant="caption" color="textMuted">
            {t(isOnline ? 'home.card.sending' : 'home.card.sendsOnReconnect')}
          </Text>
        )}
        {isAmountShown && (
          <Text variant="bodyStrong" color={balanceMinor > 0 ? 'text' : 'textMuted'}>
            {formatMoney(balanceMinor || committee.contributionMinor, committee.currency)}
          </Text>
        )}
      </Row>
      {hasAdminTasks && (
        <Row wrap style={[styles.footer, styles.badges]}>
          {adminTasks.map((task) => (
            <LinkButton key={task.label} {...task} hasChevron />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: spacing.lg, rowGap: 0 },
  payment: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget, paddingVertical: 10 },
  badges: { maxWidth: '100%' },
});
