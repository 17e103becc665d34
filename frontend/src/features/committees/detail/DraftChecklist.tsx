import Check from 'lucide-react-native/icons/check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { CommitteeDetail } from '../../../api';
import { IconTile, ListGroup, ListRow, SectionLabel, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { countOpenSlots, getActiveMemberships, getPendingMemberships } from '../selectors';

export function DraftChecklist({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const committeeId = committee.id;
  const members = getActiveMemberships(committee);
  const requestCount = getPendingMemberships(committee).length;
  const openSlotCount = countOpenSlots(committee);
  const firstRecipient = members.find(({ payoutRound }) => payoutRound === 1);
  const openMembers = () => navigate('Committee', { committeeId, screen: 'Members' });

  return (
    <>
      <SectionLabel title={t('committees.draft.title')} />
      <ListGroup>
        <ListRow
          leading={
            openSlotCount > 0 ? (
              <IconTile icon={UsersRound} />
            ) : (
              <IconTile icon={Check} tone="success" />
            )
          }
          title={t('committees.draft.fillSlots')}
          subtitle={
            requestCount > 0 ? (
              <Text variant="captionStrong" color="info">
                {t('committees.draft.requests', { count: requestCount })}
              </Text>
            ) : (
              t('committees.draft.freeSlots', { count: openSlotCount })
            )
          }
          onPress={
            openSlotCount > 0 && requestCount === 0
              ? () => navigate('Invite', { committeeId })
              : openMembers
          }
        />
        <ListRow
          leading={<IconTile icon={ListOrdered} />}
          title={t('committees.draft.setOrder')}
          subtitle={
            firstRecipient
              ? t('committees.draft.firstRecipient', { name: firstRecipient.displayName })
              : t('committees.draft.noFirstRecipient')
          }
          onPress={() => navigate('PayoutOrder', { committeeId })}
        />
        <ListRow
          leading={<IconTile icon={Lock} />}
          title={t('committees.draft.start')}
          subtitle={t('committees.draft.startHint')}
        />
      </ListGroup>
    </>
  );
}
