import { Column, QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { CommitteeTabProps } from '../../navigation';
import { AcknowledgementList } from './detail/AcknowledgementList';
import { CommitteeHero } from './detail/CommitteeHero';
import { CommitteeMenu } from './detail/CommitteeMenu';
import { CommitteeTiles } from './detail/CommitteeTiles';
import { RoundList } from './detail/RoundList';
import { StartButton } from './detail/StartButton';
import { StatusSection } from './detail/StatusSection';
import { useCommitteeQuery } from './queries';

export function RoundsTab({ committeeId }: CommitteeTabProps) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(committeeId);

  return (
    <Screen
      title={query.data?.name ?? t('common.tabs.rounds')}
      trailing={query.data && <CommitteeMenu committee={query.data} />}
      footer={query.data?.actions.includes('start') && <StartButton committee={query.data} />}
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
                <AcknowledgementList committee={committee} />
                <StatusSection committee={committee} />
              </Column>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
