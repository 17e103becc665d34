import Lock from 'lucide-react-native/icons/lock';

import { EmptyState, QueryView, Screen, ScreenBody, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCommitteeQuery } from '../committees/queries';
import { ClaimList } from './invite/ClaimList';
import { DraftInvite } from './invite/DraftInvite';

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(route.params.committeeId);

  return (
    <Screen title={t('members.invite.title')} isScrollable={false}>
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={2} />} isPadded>
        {(committee) => {
          const isOpen = committee.status === 'draft' || committee.status === 'active';
          if (!isOpen || committee.role !== 'admin') {
            return (
              <ScreenBody>
                <EmptyState
                  icon={Lock}
                  tone="neutral"
                  title={t('members.invite.unavailableTitle')}
                  message={t('members.invite.unavailableMessage')}
                />
              </ScreenBody>
            );
          }
          const Content = committee.status === 'draft' ? DraftInvite : ClaimList;
          return <Content committee={committee} onRefresh={query.refetch} />;
        }}
      </QueryView>
    </Screen>
  );
}
