import type { Contribution, Payment } from '../../api';
import type { Formatters, Translator } from '../../i18n';
import type { ColorName } from '../../theme';
import { getBalanceMinor } from '../payments/balance';
import { getCoverText, getReviewerText } from '../payments/history/paymentText';
import { isUnpaid } from './selectors';

export interface Caption {
  text: string;
  color: ColorName;
}

interface CaptionContext {
  currency: string;
  t: Translator;
  formatters: Formatters;
}

function createCaption(
  text: string | false | undefined,
  color: ColorName = 'textMuted',
): Caption[] {
  return text ? [{ text, color }] : [];
}

/** Returns the lines under a member's name in a round, which every member sees. */
export function getContributionCaptions(
  contribution: Contribution,
  context: CaptionContext,
): Caption[] {
  const { autoConfirmed, latestPayment } = contribution;
  if (autoConfirmed) return createCaption(context.t('rounds.row.ownShare'));
  if (isUnpaid(contribution)) return getUnpaidCaptions(contribution, context);
  if (!latestPayment) return createCaption(context.t('rounds.row.onboarded'));
  return getPaymentCaptions(contribution, latestPayment, context);
}

function getUnpaidCaptions(
  contribution: Contribution,
  { currency, t, formatters }: CaptionContext,
): Caption[] {
  const { paidMinor, latestPayment: payment } = contribution;
  const amount = formatters.formatMoney(getBalanceMinor(contribution), currency);
  const reason = payment?.rejectReason;
  const reasonKey = payment?.status === 'reversed' ? 'reversalReason' : 'reason';
  return [
    ...createCaption(paidMinor > 0 && t('rounds.row.balance', { amount }), 'text'),
    ...createCaption(reason && t(`rounds.row.${reasonKey}`, { reason }), 'danger'),
    ...(payment?.status === 'confirmed' ? getAttributionCaptions(payment, t) : []),
  ];
}

function getPaymentCaptions(
  { state, amountMinor }: Contribution,
  payment: Payment,
  { currency, t, formatters }: CaptionContext,
): Caption[] {
  const amount = formatters.formatMoney(payment.amountMinor, currency);
  const partKey = state === 'confirmed' ? 'lastPart' : 'partPayment';
  return [
    ...createCaption(
      `${t(`common.method.${payment.method}`)} · ${formatters.formatDay(payment.paidDate)}`,
    ),
    ...createCaption(payment.amountMinor < amountMinor && t(`rounds.row.${partKey}`, { amount })),
    ...getAttributionCaptions(payment, t),
  ];
}

/** Names the admin where no other person's proof backs `payment`, and the member who covered it. */
function getAttributionCaptions(payment: Payment, t: Translator): Caption[] {
  return [
    ...createCaption(
      (payment.selfConfirmed || payment.recordedByAdmin) && getReviewerText(payment, t),
    ),
    ...createCaption(getCoverText(payment, t), payment.settledAt ? 'textMuted' : 'warning'),
  ];
}
