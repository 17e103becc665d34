import type { CommitteeDetail, Membership } from '../../../api';
import { AvatarStack, ListGroup, ListRow, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { getPendingMemberships } from '../../committees/selectors';

interface SlotSummaryProps {
  committee: CommitteeDetail;
  title: string;
  /** The members whose avatars fill the stack. */
  members: Membership[];
}

/** Progress of the invitations. It opens the Members tab, where requests are answered. */
export function SlotSummary({ committee, title, members }: SlotSummaryProps) {
  const { t } = useTranslation();
  const { popTo } = useAppNavigation();
  const isCompact = useIsCompact();
  const count = getPendingMemberships(committee).length;

  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={
          count > 0 ? t('committees.draft.requests', { count }) : t('members.invite.noRequests')
        }
        trailing={
          <AvatarStack
            names={members.map(({ displayName }) => displayName)}
            slotCount={committee.slotCount}
            maxCount={isCompact ? 3 : 5}
          />
        }
        onPress={() => popTo('Committee', { committeeId: committee.id, screen: 'Members' })}
      />
    </ListGroup>
  );
}
