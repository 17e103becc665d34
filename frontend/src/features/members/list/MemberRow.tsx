import { memo } from 'react';

import { Avatar, ListRow, Text, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { MemberStatusBadge } from '../MemberStatusBadge';
import { findMembership, getMemberStatuses } from '../selectors';
import type { MemberProps } from '../types';
import { useMemberLabel } from '../useMemberLabel';

export const MemberRow = memo(function MemberRow({ committee, membership }: MemberProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isCompact = useIsCompact();
  const label = useMemberLabel(membership);
  const { slotNumber, payoutRound, paidCount, overdueCount } = membership;
  const [status] = getMemberStatuses(committee, membership);
  const payer = findMembership(committee, membership.payerMembershipId);
  const badge = <MemberStatusBadge status={status} />;

  return (
    <ListRow
      leading={<Avatar name={membership.displayName} />}
      title={label}
      titleAccessory={!isCompact && badge}
      hasChevron={false}
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {t('members.list.position', { slotNumber, payoutRound })}
            {committee.rounds.length > 0 && (
              <Text>
                {` · ${t('members.list.paid', { count: paidCount })} · `}
                <Text
                  color={overdueCount > 0 ? 'danger' : undefined}
                  weight={overdueCount > 0 ? 'semibold' : undefined}
                >
                  {t('members.list.overdue', { count: overdueCount })}
                </Text>
              </Text>
            )}
          </Text>
          {payer && (
            <Text variant="caption" color="brand">
              {t('members.list.paidBy', { name: payer.displayName })}
            </Text>
          )}
          {isCompact && badge}
        </>
      }
      onPress={() => navigate('Member', { committeeId: committee.id, membershipId: membership.id })}
    />
  );
});
