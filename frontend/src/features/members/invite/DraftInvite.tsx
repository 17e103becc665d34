import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { StyleSheet } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  ScreenBody,
  Text,
  useShareText,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { radius, spacing } from '../../../theme';
import { countOpenSlots, getActiveMemberships } from '../../committees/selectors';
import { AddMembersSheet } from './AddMembersSheet';
import { InviteCodePanel } from './InviteCodePanel';
import { SlotSummary } from './SlotSummary';
import { useInviteMessages } from './useInviteMessages';

interface DraftInviteProps {
  committee: CommitteeDetail;
  onRefresh: () => unknown;
}

export function DraftInvite({ committee, onRefresh }: DraftInviteProps) {
  const { t } = useTranslation();
  const { replace } = useAppNavigation();
  const shareText = useShareText();
  const { getInviteMessage } = useInviteMessages(committee);
  const addSheet = useSheet();
  const { inviteCode = '', slotCount } = committee;
  const members = getActiveMemberships(committee);

  return (
    <ScreenBody onRefresh={onRefresh}>
      {countOpenSlots(committee) > 0 ? (
        <>
          <Card style={styles.card}>
            <Text variant="label" align="center">
              {t('members.invite.scanToJoin', { name: committee.name })}
            </Text>
            <InviteCodePanel code={inviteCode} />
            <Button
              label={t('members.invite.share')}
              icon={Share2}
              onPress={() => shareText(getInviteMessage(inviteCode))}
              style={styles.shareButton}
            />
          </Card>
          <ListGroup>
            <ListRow
              leading={<IconTile icon={UserRoundPen} />}
              title={t('members.add.title')}
              subtitle={t('members.add.subtitle')}
              onPress={addSheet.open}
            />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('members.invite.fullTitle', { slotCount })}
          message={t('members.invite.fullMessage')}
          action={{
            label: t('committees.draft.setOrder'),
            onPress: () => replace('PayoutOrder', { committeeId: committee.id }),
          }}
        />
      )}
      <SlotSummary
        committee={committee}
        title={t('committees.hero.slotsFilled', { count: members.length, total: slotCount })}
        members={members}
      />
      <AddMembersSheet {...addSheet.props} committee={committee} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 20, borderRadius: radius.hero },
  shareButton: { marginTop: spacing.sm },
});
