import ChartPie from 'lucide-react-native/icons/chart-pie';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { StyleSheet } from 'react-native';

import type { ContributionSummary, Payment } from '../../api';
import { Column, Icon, Row, Text, useIsCompact, type IconComponent } from '../../components';
import { useFormatters, useTranslation, type Translator } from '../../i18n';
import { spacing, type ColorName } from '../../theme';
import { getBalanceMinor, isUnpaid } from '../payments/balance';
import { getCoverText, getReviewerText } from '../payments/paymentText';

interface Note {
  icon: IconComponent;
  /** A note without text is left out. */
  text?: string;
  color?: ColorName;
}

function getPaymentNotes(payment: Payment, t: Translator): Note[] {
  const { status, rejectReason: reason, selfConfirmed, recordedByAdmin, settledAt } = payment;
  if (status === 'rejected')
    return [{ icon: MessageSquareText, text: t('rounds.row.reason', { reason }), color: 'danger' }];
  if (status === 'reversed')
    return [{ icon: Undo2, text: t('rounds.row.reversalReason', { reason }), color: 'danger' }];

  const reviewerText = selfConfirmed || recordedByAdmin ? getReviewerText(payment, t) : undefined;
  return [
    { icon: Handshake, text: getCoverText(payment, t), color: settledAt ? undefined : 'warning' },
    { icon: selfConfirmed ? UserRoundCheck : PenLine, text: reviewerText },
  ];
}

/** The balance, reason, cover and attribution under a round's row. Every member sees them. */
export function ContributionNotes({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const { state, amountMinor, paidMinor, currency, latestPayment: payment } = contribution;

  function getPartPaymentText() {
    if (isUnpaid(contribution)) {
      const amount = formatMoney(getBalanceMinor(contribution), currency);
      return paidMinor > 0 ? t('rounds.row.balance', { amount }) : undefined;
    }
    if (!payment || payment.amountMinor === amountMinor) return undefined;
    const amount = formatMoney(payment.amountMinor, currency);
    return t(`rounds.row.${state === 'confirmed' ? 'lastPart' : 'partPayment'}`, { amount });
  }

  const partPaymentNote: Note = { icon: ChartPie, text: getPartPaymentText(), color: 'text' };
  const notes = [partPaymentNote, ...(payment ? getPaymentNotes(payment, t) : [])].filter(
    ({ text }) => text,
  );
  if (notes.length === 0) return null;

  return (
    <Column gap="xs" style={[styles.notes, !isCompact && styles.indent]}>
      {notes.map(({ icon, text, color = 'textMuted' }) => (
        <Row key={text} gap="md">
          <Icon icon={icon} color={color} size={15} />
          <Text variant="caption" fontSize={13} color={color} numberOfLines={3}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: -spacing.xs, paddingBottom: spacing.md },
  // The text starts under the member's name, after the avatar.
  indent: { paddingStart: 25 },
});
