import type { ContributionSummary } from '../../../api';
import { useShareText } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import { isolateAccountNumbers } from '../isolateAccountNumbers';
import { joinParagraphs } from './joinParagraphs';

/** Returns a function that shares a reminder for unpaid `contributions` of one committee. */
export function useShareReminder() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const shareText = useShareText();

  return async (contributions: readonly ContributionSummary[]): Promise<void> => {
    if (!contributions[0]) return;
    const { committeeName, currency, paymentInstructions } = contributions[0];
    const dueDatesByRound = new Map(contributions.map((item) => [item.roundNumber, item.dueDate]));
    const roundParagraphs = Array.from(dueDatesByRound, ([number, dueDate]) => [
      t('rounds.reminder.round', { number, date: formatDate(dueDate, 'long') }),
      ...contributions
        .filter((item) => item.roundNumber === number)
        .map((item) =>
          t('rounds.balanceLine', {
            name: item.memberName,
            amount: formatMoney(getBalanceMinor(item), currency),
          }),
        ),
    ]);
    await shareText(
      joinParagraphs([t('rounds.reminder.greeting', { committeeName })], ...roundParagraphs, [
        paymentInstructions &&
          isolateAccountNumbers(t('rounds.reminder.instructions', { paymentInstructions })),
        t('rounds.reminder.closing'),
      ]),
    );
  };
}
