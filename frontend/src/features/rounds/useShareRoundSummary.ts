import { useShareText } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { getBalanceMinor } from '../payments/balance';
import { joinParagraphs } from '../payments/sharing/joinParagraphs';
import type { RoundWithCommittee } from './queries';
import { getNextRound, getOwedContributions, getRoundStatus } from './selectors';

/** Returns a function that shares a round's payout, or else who has and has not paid. */
export function useShareRoundSummary() {
  const { t } = useTranslation();
  const { formatDate, formatList, formatMoney } = useFormatters();
  const shareText = useShareText();

  return (data: RoundWithCommittee): Promise<void> => {
    const { round, committee } = data;
    const name = round.recipientName;
    const pot = formatMoney(committee.potMinor, committee.currency);
    const isCancelled = committee.status === 'cancelled';

    function describePayout() {
      const nextRound = getNextRound(data);
      return [
        round.paidOutAt && !round.onboarded
          ? t('rounds.summary.paidOutOn', { name, pot, date: formatDate(round.paidOutAt, 'long') })
          : t('rounds.summary.paidOut', { name, pot }),
        nextRound &&
          nextRound.payoutStatus !== 'paid' &&
          !isCancelled &&
          t('rounds.summary.next', {
            name: nextRound.recipientName,
            date: formatDate(nextRound.dueDate, 'long'),
          }),
      ];
    }

    function describeCollection() {
      return [
        t('rounds.turnAndDueDate', { name, date: formatDate(round.dueDate, 'long') }),
        t('rounds.collected', {
          pot,
          collected: formatMoney(round.collectedMinor, committee.currency),
        }),
      ];
    }

    function listMembers(state: 'confirmed' | 'submitted') {
      const names = round.contributions
        .filter((item) => item.state === state)
        .map((item) => item.memberName);
      return names.length > 0
        ? [t(`rounds.section.${state}`, { rowCount: names.length }), formatList(names)]
        : [];
    }

    function listBalances() {
      const lines = getOwedContributions(round).map((item) =>
        t('rounds.balanceLine', {
          name: item.memberName,
          amount: formatMoney(getBalanceMinor(item), committee.currency),
        }),
      );
      return lines.length > 0
        ? [t('rounds.section.unpaid', { rowCount: lines.length }), ...lines]
        : [];
    }

    return shareText(
      joinParagraphs(
        [
          t('rounds.summary.title', {
            committeeName: committee.name,
            number: round.number,
            total: committee.slotCount,
          }),
        ],
        ...(getRoundStatus(data) === 'paid'
          ? [describePayout()]
          : [describeCollection(), listMembers('confirmed'), listMembers('submitted')]),
        isCancelled ? [t('rounds.summary.cancelled')] : listBalances(),
      ),
    );
  };
}
