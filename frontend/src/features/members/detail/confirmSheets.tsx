import type { Membership, Role } from '../../../api';
import { ConfirmSheet, ReasonSheet, useSheetRef } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSession } from '../../auth';
import {
  useDeleteMembershipMutation,
  useUnlinkMembershipMutation,
  useUpdateMembershipMutation,
} from '../queries';
import type { MemberSheetProps } from '../types';
import { useSuccessFeedback } from '../useSuccessFeedback';

type ConfirmationKey = 'promote' | 'demote' | 'step_down' | 'unlink' | 'remove';

/** Returns a confirmation sheet's texts and the success handler of its mutation. */
function useConfirmation(key: ConfirmationKey, membership: Membership, onClose: () => void) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const values = { name: membership.displayName, payoutRound: membership.payoutRound };
  return {
    onSuccess: useSuccessFeedback(t(`members.actions.${key}.done`, values), dismissSheet),
    sheetProps: {
      ref: sheetRef,
      isVisible: true,
      onClose,
      title: t(`members.actions.${key}.title`, values),
      message: t(`members.actions.${key}.message`, values),
      confirmLabel: t(`members.actions.${key}.label`),
    },
  };
}

function RoleSheet({
  membership,
  onClose,
  role,
  textKey,
}: MemberSheetProps & { role: Role; textKey: ConfirmationKey }) {
  const { onSuccess, sheetProps } = useConfirmation(textKey, membership, onClose);
  const { mutate, isPending, error } = useUpdateMembershipMutation(membership, { onSuccess });
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive={role === 'member'}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate({ role })}
    />
  );
}

export function PromoteSheet(props: MemberSheetProps) {
  return <RoleSheet {...props} role="admin" textKey="promote" />;
}

export function DemoteSheet(props: MemberSheetProps) {
  const isSelf = useSession().user.id === props.membership.userId;
  return <RoleSheet {...props} role="member" textKey={isSelf ? 'step_down' : 'demote'} />;
}

export function RemoveSheet({ membership, onClose }: MemberSheetProps) {
  const { goBack } = useAppNavigation();
  const { onSuccess, sheetProps } = useConfirmation('remove', membership, onClose);
  const { mutate, isPending, error } = useDeleteMembershipMutation(membership.committeeId, {
    hasInlineError: true,
    onSuccess: () => {
      onSuccess();
      goBack();
    },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(membership.id)}
    />
  );
}

export function UnlinkSheet({ membership, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { onSuccess, sheetProps } = useConfirmation('unlink', membership, onClose);
  const { mutate, isPending, error } = useUnlinkMembershipMutation(membership, { onSuccess });
  return (
    <ReasonSheet
      {...sheetProps}
      suggestions={[
        t('members.actions.unlink.wrongPerson'),
        t('members.actions.unlink.lostNumber'),
      ]}
      isBusy={isPending}
      error={error}
      onConfirm={mutate}
    />
  );
}
