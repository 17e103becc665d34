import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';

import type { CommitteeDetail, Membership } from '../../../api';
import { Button, ErrorNotice, useShareText } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useIssueClaimCodeMutation } from '../queries';
import { useInviteMessages } from './useInviteMessages';

interface ShareAllCodesButtonProps {
  committee: CommitteeDetail;
  slots: Membership[];
}

/** Issues the missing claim codes of `slots`, and shares all of them in one message. */
export function ShareAllCodesButton({ committee, slots }: ShareAllCodesButtonProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { getGroupClaimMessage } = useInviteMessages(committee);
  const { mutateAsync: issueCode } = useIssueClaimCodeMutation(committee.id);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const slotsWithCodes = await Promise.all(
        slots.map((slot) => (slot.claimCode ? slot : issueCode(slot))),
      );
      await shareText(getGroupClaimMessage(slotsWithCodes));
    },
  });

  return (
    <>
      <Button
        label={t('members.claim.shareAll')}
        icon={Share2}
        isBusy={isPending}
        onPress={() => mutate()}
      />
      <ErrorNotice error={error} />
    </>
  );
}
