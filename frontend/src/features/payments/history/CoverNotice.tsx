import Handshake from 'lucide-react-native/icons/handshake';

import { Button, Notice, useSheet } from '../../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../../i18n';
import type { ContributionPayment } from '../types';
import { SettleDebtSheet } from './SettleDebtSheet';

/** The debt that a cover created. Renders nothing for another payment. */
export function CoverNotice({ contribution, payment }: ContributionPayment) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const settleSheet = useSheet();
  const { committeeId, currency, memberName: debtorName } = contribution;
  const { id: paymentId, amountMinor, creditorName, settledAt } = payment;
  if (!creditorName) return null;

  const debt = { paymentId, debtorName, creditorName, amountMinor, currency };
  const message = settledAt
    ? t('reviews.settle.settled', { date: formatDate(toCalendarDate(settledAt), 'long') })
    : t('reviews.settle.owes', {
        debtorName,
        creditorName,
        amount: formatMoney(amountMinor, currency),
      });

  return (
    <>
      <Notice
        tone={settledAt ? 'success' : 'warning'}
        icon={Handshake}
        title={t('reviews.payment.coveredBy', { name: creditorName })}
        message={message}
      />
      {payment.actions.includes('settle') && (
        <Button
          label={t('reviews.settle.open')}
          variant="outline"
          size="medium"
          onPress={settleSheet.open}
        />
      )}
      <SettleDebtSheet
        committeeId={committeeId}
        debt={settleSheet.props.isVisible ? debt : undefined}
        onClose={settleSheet.close}
      />
    </>
  );
}
