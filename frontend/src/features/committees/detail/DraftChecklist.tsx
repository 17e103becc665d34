import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import type { CommitteeDetail } from '../../../api';
import {
  IconTile,
  ListGroup,
  ListRow,
  playHaptic,
  SectionLabel,
  Text,
  useAnnouncement,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { getActiveMemberships, getPendingMemberships } from '../selectors';
import { StartButton } from './StartButton';

export function DraftChecklist({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const committeeId = committee.id;
  const members = getActiveMemberships(committee);
  const requestCount = getPendingMemberships(committee).length;
  const freeSlotCount = committee.slotCount - members.length;
  const firstRecipient = members.find(({ payoutRound }) => payoutRound === 1);
  const openMembers = () => navigate('Committee', { committeeId, screen: 'Members' });
  const [isStartAttempted, setIsStartAttempted] = useState(false);
  const startError =
    isStartAttempted && freeSlotCount > 0
      ? t('committees.start.slotsUnfilled', { count: committee.slotCount })
      : undefined;
  useAnnouncement(startError);

  function showStartError() {
    playHaptic('error');
    setIsStartAttempted(true);
  }

  return (
    <>
      <SectionLabel title={t('committees.draft.title')} />
      <ListGroup>
        <ListRow
          leading={
            freeSlotCount > 0 ? (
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
              t('committees.draft.freeSlots', { count: freeSlotCount })
            )
          }
          onPress={
            freeSlotCount > 0 && requestCount === 0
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
          leading={
            startError ? <IconTile icon={CircleAlert} tone="danger" /> : <IconTile icon={Lock} />
          }
          title={t('committees.draft.start')}
          subtitle={
            startError ? (
              <Text role="alert" variant="captionStrong" color="danger">
                {startError}
              </Text>
            ) : (
              t('committees.draft.startHint')
            )
          }
        />
      </ListGroup>
      <StartButton
        committee={committee}
        hasFreeSlots={freeSlotCount > 0}
        onBlocked={showStartError}
      />
    </>
  );
}
