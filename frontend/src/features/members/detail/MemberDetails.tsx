import { DetailRow, ListGroup } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { MemberStatusBadge } from '../MemberStatusBadge';
import { findMembership, getMemberStatuses } from '../selectors';
import type { MemberProps } from '../types';

export function MemberDetails({ committee, membership }: MemberProps) {
  const { t } = useTranslation();
  const { formatList, formatPhone } = useFormatters();
  const { slotNumber, paidCount, overdueCount, contactPhone } = membership;
  const hasRounds = committee.rounds.length > 0;
  const payer = findMembership(committee, membership.payerMembershipId);
  const payeeNames = committee.memberships
    .filter(({ payerMembershipId }) => payerMembershipId === membership.id)
    .map(({ displayName }) => displayName);

  return (
    <ListGroup>
      <DetailRow
        label={t('members.detail.status')}
        accessory={getMemberStatuses(committee, membership).map((status) => (
          <MemberStatusBadge key={status} status={status} />
        ))}
      />
      <DetailRow label={t('members.detail.slot')} value={String(slotNumber)} />
      {hasRounds && (
        <DetailRow
          label={t('members.detail.paid')}
          value={t('members.detail.paidOf', { paidCount, total: committee.slotCount })}
        />
      )}
      {hasRounds && (
        <DetailRow
          label={t('components.state.overdue')}
          value={String(overdueCount)}
          valueColor={overdueCount > 0 ? 'danger' : undefined}
        />
      )}
      {contactPhone ? (
        <DetailRow label={t('members.detail.phone')} value={formatPhone(contactPhone)} />
      ) : null}
      {payer && <DetailRow label={t('members.detail.payer')} value={payer.displayName} />}
      {payeeNames.length > 0 && (
        <DetailRow label={t('members.detail.paysFor')} value={formatList(payeeNames)} />
      )}
    </ListGroup>
  );
}
