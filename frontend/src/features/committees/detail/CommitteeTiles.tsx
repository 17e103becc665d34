import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Table2 from 'lucide-react-native/icons/table-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import type { CommitteeDetail } from '../../../api';
import { ActionTile, Row } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSession } from '../../auth';

export function CommitteeTiles({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { user } = useSession();
  const { id: committeeId, status, actions } = committee;
  const hasRounds = committee.rounds.length > 0;
  const membershipId = committee.memberships.find(({ userId }) => userId === user.id)?.id;

  return (
    <Row wrap align="stretch">
      {hasRounds && (
        <ActionTile
          icon={Table2}
          label={t('committees.tiles.ledger')}
          onPress={() => navigate('Ledger', { committeeId })}
        />
      )}
      {hasRounds && membershipId && !actions.includes('edit') && (
        <ActionTile
          icon={ReceiptText}
          label={t('committees.tiles.statement')}
          onPress={() => navigate('Statement', { committeeId, membershipId })}
        />
      )}
      {actions.includes('invite') && (
        <ActionTile
          icon={UserRoundPlus}
          label={t('committees.tiles.invite')}
          onPress={() => navigate('Invite', { committeeId })}
        />
      )}
      {actions.includes('reorder') && (
        <ActionTile
          icon={ListOrdered}
          label={t('committees.tiles.payoutOrder')}
          onPress={() => navigate('PayoutOrder', { committeeId })}
        />
      )}
      {(status === 'draft' || status === 'active') && (
        <ActionTile
          icon={AlarmClock}
          label={t('committees.tiles.reminders')}
          onPress={() => navigate('Reminders', { committeeId })}
        />
      )}
      {actions.includes('edit') && (
        <ActionTile
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigate('EditCommittee', { committeeId })}
        />
      )}
    </Row>
  );
}
