import type { ContributionSummary, Payment } from '../../../api';
import { ContributionStateBadge, DetailRow, ListGroup } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import { ContributorRow } from '../history/ContributorRow';

interface SubmittedPaymentProps {
  contribution: ContributionSummary;
  payment: Payment;
}

export function SubmittedPayment({ contribution, payment }: SubmittedPaymentProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { currency } = contribution;
  const remainingMinor = getBalanceMinor(contribution) - payment.amountMinor;

  return (
    <ListGroup>
      <ContributorRow contribution={contribution} />
      <DetailRow
        label={t('reviews.payment.amount')}
        value={formatMoney(payment.amountMinor, currency)}
        accessory={<ContributionStateBadge state="submitted" />}
      />
      {remainingMinor > 0 && (
        <DetailRow
          label={t('reviews.remainingAfter')}
          value={formatMoney(remainingMinor, currency)}
        />
      )}
      <DetailRow label={t('reviews.payment.paidOn')} value={formatDate(payment.paidDate, 'full')} />
    </ListGroup>
  );
}
