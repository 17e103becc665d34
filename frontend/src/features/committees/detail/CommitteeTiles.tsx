import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Table2 from 'lucide-react-native/icons/table-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import type { CommitteeDetail } from '../../../api';
import { ActionTile, Column, Row, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSession } from '../../auth';

function useTiles({ id: committeeId, status, actions, rounds, memberships }: CommitteeDetail) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { user } = useSession();
  const membership = memberships.find(({ userId }) => userId === user.id);
  const hasRounds = rounds.length > 0;
  const canEdit = actions.includes('edit');

  const tiles = [
    hasRounds && {
      icon: Table2,
      label: t('committees.tiles.ledger'),
      onPress: () => navigate('Ledger', { committeeId }),
    },
    hasRounds &&
      !canEdit &&
      membership && {
        icon: ReceiptText,
        label: t('committees.tiles.statement'),
        onPress: () => navigate('Statement', { committeeId, membershipId: membership.id }),
      },
    actions.includes('invite') && {
      icon: UserRoundPlus,
      label: t('committees.tiles.invite'),
      onPress: () => navigate('Invite', { committeeId }),
    },
    status === 'draft' && {
      icon: ListOrdered,
      label: t('committees.tiles.payoutOrder'),
      onPress: () =>
        actions.includes('reorder')
          ? navigate('PayoutOrder', { committeeId })
          : navigate('Committee', { committeeId, screen: 'Members' }),
    },
    (status === 'draft' || status === 'active') && {
      icon: AlarmClock,
      label: t('committees.tiles.reminders'),
      onPress: () => navigate('Reminders', { committeeId }),
    },
    canEdit && {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigate('EditCommittee', { committeeId }),
    },
  ];
  return tiles.filter((tile) => !!tile);
}

/** Tiles are equally wide, except on a compact screen, where each fits its label. */
export function CommitteeTiles({ committee }: { committee: CommitteeDetail }) {
  const isCompact = useIsCompact();
  const tiles = useTiles(committee);
  if (tiles.length === 0) return null;

  return (
    <Row wrap align="stretch">
      {tiles.map((tile) =>
        isCompact ? (
          <ActionTile key={tile.label} {...tile} />
        ) : (
          <Column key={tile.label} fill>
            <ActionTile {...tile} />
          </Column>
        ),
      )}
    </Row>
  );
}
