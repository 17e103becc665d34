import { QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { CommitteeTabProps } from '../../navigation';
import { useCommitteeQuery } from '../committees/queries';
import { MemberList } from './list/MemberList';
import { useMemberSearch } from './list/useMemberSearch';

export function MembersTab({ committeeId }: CommitteeTabProps) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(committeeId);
  const { searchText, searchButton, searchField } = useMemberSearch();

  return (
    <Screen
      title={query.data?.name ?? t('common.tabs.members')}
      isScrollable={false}
      trailing={query.data && searchButton}
    >
      {searchField}
      <QueryView query={query} skeleton={<SkeletonList rowCount={6} />} isPadded>
        {(committee) => (
          <MemberList committee={committee} searchText={searchText} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
