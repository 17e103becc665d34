import type { ClaimCode, CommitteeDetail, Membership } from '../../../api';
import { createFormatters, createTranslator, toCalendarDate, type Locale } from '../../../i18n';
import { getInviteLink } from '../inviteCode';

/**
 * Builds the texts for the share sheet. A link stands on a line of its own, outside the translator,
 * because chat apps take an adjacent direction mark for a part of the address.
 */
export function createInviteMessages(committee: CommitteeDetail, apiUrl: string, locale: Locale) {
  const t = createTranslator(locale);
  const { formatDate, formatMoney } = createFormatters(locale);
  const committeeName = committee.name;

  const describeCode = (code: string) =>
    `${t('members.messages.howToJoin', { code })}\n${getInviteLink(apiUrl, code)}`;

  return {
    getInviteMessage(code: string): string {
      const invitation = t('members.messages.invite', {
        committeeName,
        amount: formatMoney(committee.contributionMinor, committee.currency),
        interval: t(`members.interval.${committee.frequency}`),
        pot: formatMoney(committee.potMinor, committee.currency),
        date: formatDate(committee.startDate, 'long'),
      });
      return `${invitation}\n\n${describeCode(code)}`;
    },

    getClaimMessage(name: string, { code, expiresAt }: ClaimCode): string {
      const date = formatDate(toCalendarDate(expiresAt), 'long');
      return `${t('members.messages.claim', { name, committeeName, date })}\n\n${describeCode(code)}`;
    },

    getGroupClaimMessage(slots: Membership[]): string {
      const entries = slots.flatMap(({ displayName: name, payoutRound, claimCode }) => {
        if (!claimCode) return [];
        const { code } = claimCode;
        return `${t('members.messages.claimEntry', { name, payoutRound, code })}\n${getInviteLink(apiUrl, code)}`;
      });
      return [t('members.messages.groupClaim', { committeeName }), ...entries].join('\n\n');
    },
  };
}
