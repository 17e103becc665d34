import Share2 from 'lucide-react-native/icons/share-2';

import { Button, QueryView, Screen, SkeletonList, useShareText } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { MissingMember } from '../members/MissingMember';
import { NotStarted } from './NotStarted';
import { useLedgerQuery } from './queries';
import { StatementList } from './statement/StatementList';
import { buildStatementMessage } from './statement/statementMessage';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { t, locale } = useTranslation();
  const shareText = useShareText();
  const query = useLedgerQuery(route.params.committeeId);
  const { data: ledger, dataUpdatedAt: updatedAt } = query;
  const row = ledger?.rows.find(({ membershipId }) => membershipId === route.params.membershipId);

  if (!ledger || !row?.cells.length) {
    return (
      <Screen title={t('ledger.statement.title')}>
        <QueryView query={query} skeleton={<SkeletonList hasHero />}>
          {() => (row ? <NotStarted /> : <MissingMember />)}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('ledger.statement.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('ledger.statement.share')}
          icon={Share2}
          onPress={() => shareText(buildStatementMessage(ledger, row, { locale, updatedAt }))}
        />
      }
    >
      <StatementList ledger={ledger} row={row} onRefresh={query.refetch} />
    </Screen>
  );
}
