import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type { InvitePreview, Membership } from '../../../api';
import { Button, EmptyState, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useCommitteesQuery } from '../../committees/queries';
import { useDeleteMembershipMutation } from '../queries';
import { useSuccessFeedback } from '../useSuccessFeedback';
import { InvitePreviewCard } from './InvitePreviewCard';

export interface SentRequest {
  membership: Membership;
  preview: InvitePreview;
}

const APPEARANCE = {
  waiting: { icon: Hourglass, tone: 'brand' },
  approved: { icon: PartyPopper, tone: 'success' },
  declined: { icon: UserRoundX, tone: 'neutral' },
} as const;

function useRequestOutcome({ id, committeeId }: Membership): keyof typeof APPEARANCE {
  const { data, isSuccess, isFetchedAfterMount } = useCommitteesQuery();
  // A list that was fetched before the request was sent does not contain it either.
  if (!isSuccess || !isFetchedAfterMount) return 'waiting';
  if (data.items.some((committee) => committee.id === committeeId)) return 'approved';
  return data.pendingRequests.some((request) => request.id === id) ? 'waiting' : 'declined';
}

/** Follows a sent join request until the admin answers it. */
export function RequestStatus({ membership, preview }: SentRequest) {
  const { t } = useTranslation();
  const { popTo, replace } = useAppNavigation();
  const openHome = () => popTo('Tabs', { screen: 'Home' });
  const withdrawal = useDeleteMembershipMutation(undefined, {
    onSuccess: useSuccessFeedback(t('members.join.withdrawn'), openHome),
  });
  const serverOutcome = useRequestOutcome(membership);
  const outcome = withdrawal.isPending ? 'waiting' : serverOutcome;

  return (
    <Screen
      title={t('members.join.title')}
      leading="close"
      footer={
        outcome === 'approved' ? (
          <Button
            label={t('members.join.openCommittee')}
            onPress={() => replace('Committee', { committeeId: membership.committeeId })}
          />
        ) : (
          <Button label={t('common.done')} onPress={openHome} />
        )
      }
    >
      <EmptyState
        {...APPEARANCE[outcome]}
        title={t(`members.join.${outcome}.title`)}
        message={t(`members.join.${outcome}.message`, { adminName: preview.adminName })}
      />
      <InvitePreviewCard preview={preview} />
      {outcome === 'waiting' && (
        <Button
          label={t('members.join.withdraw')}
          variant="ghost"
          size="medium"
          isBusy={withdrawal.isPending}
          onPress={() => withdrawal.mutate(membership.id)}
        />
      )}
    </Screen>
  );
}
