import History from 'lucide-react-native/icons/history';

import { EmptyState, PagedDayList, QueryView, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import type { CommitteeTabProps } from '../../navigation';
import { ActivityRow } from './activity/ActivityRow';
import { useActivityQuery, useCommitteeQuery } from './queries';

export function ActivityTab({ committeeId }: CommitteeTabProps) {
  const { t } = useTranslation();
  const { data: committee } = useCommitteeQuery(committeeId);
  const query = useActivityQuery(committeeId);

  return (
    <Screen title={committee?.name ?? t('common.tabs.activity')} isScrollable={false}>
      <QueryView query={query} isPadded>
        {() => (
          <PagedDayList
            query={query}
            getTimestamp={(entry) => entry.at}
            renderRow={(entry) => <ActivityRow entry={entry} />}
            emptyState={
              <EmptyState
                icon={History}
                title={t('activity.emptyTitle')}
                message={t('activity.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
