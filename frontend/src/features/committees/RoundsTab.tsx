import { Column, QueryView, Screen, SkeletonList } from '../../components';
import type { CommitteeTabProps } from '../../navigation';
import { CommitteeHero } from './detail/CommitteeHero';
import { CommitteeMenu } from './detail/CommitteeMenu';
import { CommitteeTiles } from './detail/CommitteeTiles';
import { RoundList } from './detail/RoundList';
import { StatusSection } from './detail/StatusSection';
import { useCommitteeQuery } from './queries';

export function RoundsTab({ committeeId }: CommitteeTabProps) {
  const query = useCommitteeQuery(committeeId);

  return (
    <Screen
      title={query.data?.name ?? ''}
      trailing={query.data && <CommitteeMenu committee={query.data} />}
      isScrollable={false}
    >
      <QueryView query={query} skeleton={<SkeletonList hasHero />} isPadded>
        {(committee) => (
          <RoundList
            committee={committee}
            onRefresh={query.refetch}
            header={
              <Column gap="md">
                <CommitteeHero committee={committee} />
                <CommitteeTiles committee={committee} />
                <StatusSection committee={committee} />
              </Column>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
