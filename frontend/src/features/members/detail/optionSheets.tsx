import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { Avatar, IconTile, OptionSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { getActiveMemberships } from '../../committees/selectors';
import { useUpdateMembershipMutation } from '../queries';
import { TurnSheet } from '../TurnSheet';
import type { MemberSheetProps } from '../types';
import { useSuccessFeedback } from '../useSuccessFeedback';

const AVATAR_SIZE = 36;

export function PayoutRoundSheet({ committee, membership, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { mutate } = useUpdateMembershipMutation(membership, {
    hasInlineError: false,
    onSuccess: useSuccessFeedback(t('members.order.saved')),
  });
  return (
    <TurnSheet
      title={t('members.order.chooseTurn', { name: membership.displayName })}
      message={t('members.actions.set_payout_round.message')}
      committee={committee}
      holders={getActiveMemberships(committee)}
      turnCount={committee.slotCount}
      value={membership.payoutRound}
      onSelect={(payoutRound) => mutate({ payoutRound })}
      onClose={onClose}
    />
  );
}

export function PayerSheet({ committee, membership, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { mutate } = useUpdateMembershipMutation(membership, {
    hasInlineError: false,
    onSuccess: useSuccessFeedback(t('members.actions.set_payer.done')),
  });
  const payerOptions = getActiveMemberships(committee)
    .filter(({ userId }) => userId)
    .map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
    }));
  const noPayerOption = {
    value: null,
    label: t('members.actions.set_payer.nobody'),
    description: t('members.actions.set_payer.nobodyHint'),
    leading: <IconTile icon={UserRoundX} tone="neutral" size={AVATAR_SIZE} isRound />,
  };

  return (
    <OptionSheet<string | null>
      isVisible
      title={t('members.actions.set_payer.title', { name: membership.displayName })}
      message={t('members.actions.set_payer.message')}
      options={[noPayerOption, ...payerOptions]}
      value={membership.payerMembershipId ?? null}
      onSelect={(payerMembershipId) => mutate({ payerMembershipId })}
      onClose={onClose}
    />
  );
}
