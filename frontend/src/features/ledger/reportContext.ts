import { createFormatters, createTranslator, toCalendarDate, type Locale } from '../../i18n';
import type { DebtView, LedgerView } from './ledgerView';

export interface ReportOptions {
  locale: Locale;
  /** When the ledger was fetched, which is earlier than now on a device that is offline. */
  updatedAt: number;
}

/** The ledger with the formatting that the PDF and the shared statement have in common. */
export function createReportContext(ledger: LedgerView, { locale, updatedAt }: ReportOptions) {
  const t = createTranslator(locale);
  const formatters = createFormatters(locale);
  const formatMoney = (amountMinor: number) =>
    formatters.formatMoney(amountMinor, ledger.committee.currency);

  return {
    ledger,
    t,
    formatters,
    formatMoney,
    timestampText: t('ledger.asOf', {
      date: formatters.formatDate(toCalendarDate(updatedAt), 'full'),
      time: formatters.formatTime(updatedAt),
    }),
    describeDebt: ({ debtorName, creditorName, amountMinor, roundNumber }: DebtView) =>
      t('ledger.debts.description', {
        debtorName,
        creditorName,
        roundNumber,
        amount: formatMoney(amountMinor),
      }),
  };
}

export type ReportContext = ReturnType<typeof createReportContext>;
