import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { FlatList, StyleSheet } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import {
  Column,
  IconTile,
  ListGroup,
  ListGroupItem,
  ListRow,
  SectionLabel,
  useScrollProps,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { countOpenSlots, getPendingMemberships } from '../../committees/selectors';
import { getPayoutOrder } from '../selectors';
import { MemberRow } from './MemberRow';
import { NoSearchResults } from './NoSearchResults';
import { RequestCard } from './RequestCard';
import { searchMembers } from './searchMembers';

interface MemberListProps {
  committee: CommitteeDetail;
  searchText: string;
  onRefresh: () => unknown;
}

export function MemberList({ committee, searchText, onRefresh }: MemberListProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const requests = searchMembers(getPendingMemberships(committee), searchText);
  const members = searchMembers(getPayoutOrder(committee), searchText);

  return (
    <FlatList
      {...scrollProps}
      data={members}
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={members.length}>
          <MemberRow committee={committee} membership={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <>
          {requests.length > 0 && <SectionLabel title={t('members.requests.title')} isInList />}
          <Column gap="sm">
            {requests.map((request) => (
              <RequestCard key={request.id} committee={committee} request={request} />
            ))}
          </Column>
          {members.length > 0 && (
            <SectionLabel title={t('members.list.count', { count: members.length })} isInList />
          )}
        </>
      }
      ListEmptyComponent={requests.length > 0 ? null : <NoSearchResults />}
      ListFooterComponent={searchText ? null : <OpenSlotsRow committee={committee} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function OpenSlotsRow({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const count = countOpenSlots(committee);
  const canInvite = committee.actions.includes('invite');
  if (committee.status !== 'draft' || count === 0) return null;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={UserRoundPlus} size={40} isRound />}
        title={t('members.list.openSlots', { count })}
        subtitle={t(canInvite ? 'members.list.openSlotsAdminHint' : 'members.list.openSlotsHint')}
        onPress={canInvite ? () => navigate('Invite', { committeeId: committee.id }) : undefined}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
