import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { IconTile, ListGroup, ListRow, QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCommitteeQuery } from '../committees/queries';
import { MemberActions } from './detail/MemberActions';
import { MemberDetails } from './detail/MemberDetails';
import { MemberHero } from './detail/MemberHero';
import { MissingMember } from './MissingMember';
import { findMembership } from './selectors';

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(route.params.committeeId);

  return (
    <Screen title={t('members.detail.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={3} />}>
        {(committee) => {
          const membership = findMembership(committee, route.params.membershipId);
          if (membership?.status !== 'active') return <MissingMember />;
          return (
            <>
              <MemberHero committee={committee} membership={membership} />
              <MemberDetails committee={committee} membership={membership} />
              {committee.rounds.length > 0 && (
                <ListGroup>
                  <ListRow
                    leading={<IconTile icon={ReceiptText} />}
                    title={t('ledger.statement.title')}
                    subtitle={t('members.detail.statementHint')}
                    onPress={() => navigation.navigate('Statement', route.params)}
                  />
                </ListGroup>
              )}
              <MemberActions committee={committee} membership={membership} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
