import type { ContributionSummary, Payment } from '../../../api';
import { useShareText } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import { getCoverText, getReviewerText } from '../paymentText';
import { joinParagraphs } from './joinParagraphs';

/** Returns a function that shares the receipt of a confirmed `payment`. */
export function useShareReceipt() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const shareText = useShareText();

  return (contribution: ContributionSummary, payment: Payment): Promise<void> => {
    const { committeeName, currency, memberName, roundNumber } = contribution;
    const balanceMinor = getBalanceMinor(contribution);
    return shareText(
      joinParagraphs(
        [t('reviews.receipt.title', { committeeName, number: roundNumber })],
        [
          t('reviews.receipt.payment', {
            name: memberName,
            amount: formatMoney(payment.amountMinor, currency),
            date: formatDate(payment.paidDate, 'full'),
            method: t(`common.method.${payment.method}`),
          }),
          payment.reference && t('reviews.receipt.reference', { reference: payment.reference }),
          getCoverText(payment, t),
          balanceMinor > 0
            ? t('reviews.receipt.balance', { amount: formatMoney(balanceMinor, currency) })
            : t('reviews.receipt.paidInFull'),
        ],
        [getReviewerText(payment, t)],
      ),
    );
  };
}
