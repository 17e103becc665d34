import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';

import { Badge, DetailRow, ListGroup } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import type { ContributionPayment } from '../types';
import { ContributorRow } from './ContributorRow';

export function PaymentDetails({ contribution, payment }: ContributionPayment) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { currency, paidMinor } = contribution;
  const remainingMinor = getBalanceMinor(contribution) - payment.amountMinor;

  const amountBadge =
    remainingMinor > 0 ? (
      <Badge tone="warning" icon={ChartPie} label={t('reviews.partAmount')} />
    ) : (
      <Badge
        tone="success"
        icon={Check}
        label={t(paidMinor > 0 ? 'reviews.fullBalance' : 'reviews.fullAmount')}
      />
    );

  return (
    <ListGroup>
      <ContributorRow contribution={contribution} />
      <DetailRow
        label={t('reviews.payment.amount')}
        accessory={amountBadge}
        value={formatMoney(payment.amountMinor, currency)}
      />
      {remainingMinor > 0 && (
        <DetailRow
          label={t('reviews.remainingAfter')}
          value={formatMoney(remainingMinor, currency)}
        />
      )}
      <DetailRow
        label={t('reviews.payment.paidOn')}
        value={`${formatDate(payment.paidDate, 'full')} · ${t(`common.method.${payment.method}`)}`}
      />
      {payment.reference ? (
        <DetailRow label={t('reviews.payment.reference')} value={payment.reference} />
      ) : null}
    </ListGroup>
  );
}
