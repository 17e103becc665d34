import Download from 'lucide-react-native/icons/download';

import { Button, QueryView, Screen, ScreenBody, SkeletonList, useSheet } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { ExportSheet } from './export/ExportSheet';
import { LedgerContent } from './LedgerContent';
import { NotStarted } from './NotStarted';
import { useLedgerQuery } from './queries';

export function LedgerScreen({ route }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation();
  const query = useLedgerQuery(route.params.committeeId);
  const exportSheet = useSheet();
  const hasRounds = Boolean(query.data?.committee.rounds.length);

  return (
    <Screen
      title={t('ledger.title')}
      isScrollable={false}
      trailing={
        hasRounds && (
          <Button
            label={t('ledger.export.open')}
            icon={Download}
            variant="secondary"
            size="small"
            onPress={exportSheet.open}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList rowCount={6} />} isPadded>
        {(ledger) =>
          hasRounds ? (
            <>
              <LedgerContent ledger={ledger} onRefresh={query.refetch} />
              {exportSheet.props.isVisible && (
                <ExportSheet
                  ledger={ledger}
                  updatedAt={query.dataUpdatedAt}
                  onClose={exportSheet.close}
                />
              )}
            </>
          ) : (
            <ScreenBody>
              <NotStarted />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
