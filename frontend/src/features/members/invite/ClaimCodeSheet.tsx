import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';

import { Button, ErrorNotice, Sheet, Skeleton, Text, useShareText } from '../../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../../i18n';
import { radius } from '../../../theme';
import { useIssueClaimCodeMutation } from '../queries';
import type { MemberSheetProps } from '../types';
import { InviteCodePanel } from './InviteCodePanel';
import { useInviteMessages } from './useInviteMessages';

/** Shows a name-only slot's claim code, and issues one if the slot has none when the sheet opens. */
export function ClaimCodeSheet({ committee, membership, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shareText = useShareText();
  const { getClaimMessage } = useInviteMessages(committee);
  const { mutate: issueCode, isPending, error } = useIssueClaimCodeMutation(committee.id);
  const { claimCode, displayName: name } = membership;
  const [initialMembership] = useState(membership);

  useEffect(() => {
    if (!initialMembership.claimCode) issueCode(initialMembership);
  }, [initialMembership, issueCode]);

  return (
    <Sheet
      isVisible
      title={t('members.claim.title', { name })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {claimCode && (
            <Button
              label={t('members.invite.share')}
              icon={Share2}
              disabled={isPending}
              onPress={() => shareText(getClaimMessage(name, claimCode))}
            />
          )}
          {(claimCode ?? error) && (
            <Button
              label={t(claimCode ? 'members.claim.replace' : 'common.retry')}
              icon={RotateCw}
              variant={claimCode ? 'ghost' : 'primary'}
              size="medium"
              isBusy={isPending}
              onPress={() => issueCode(membership)}
            />
          )}
        </>
      }
    >
      {claimCode && (
        <>
          <InviteCodePanel code={claimCode.code} />
          <Text variant="caption" color="textMuted" align="center">
            {t('members.claim.validity', {
              date: formatDate(toCalendarDate(claimCode.expiresAt), 'long'),
            })}
          </Text>
        </>
      )}
      {!claimCode && !error && <Skeleton height={320} borderRadius={radius.card} />}
    </Sheet>
  );
}
