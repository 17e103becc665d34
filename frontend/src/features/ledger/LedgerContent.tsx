import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SegmentedControl } from '../../components';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { BalanceList } from './balances/BalanceList';
import { LedgerGrid } from './grid/LedgerGrid';
import { LedgerTotals } from './LedgerTotals';
import type { LedgerView } from './ledgerView';

type Section = 'payments' | 'balances';

interface LedgerContentProps {
  ledger: LedgerView;
  onRefresh: () => unknown;
}

/** The grid, with a switch to the balances when members owe each other money. */
export function LedgerContent({ ledger, onRefresh }: LedgerContentProps) {
  const { t } = useTranslation();
  const isCancelled = ledger.committee.status === 'cancelled';
  const [section, setSection] = useState<Section>(isCancelled ? 'balances' : 'payments');
  const hasBalances = isCancelled || ledger.debts.length > 0 || section === 'balances';
  const Content = section === 'balances' ? BalanceList : LedgerGrid;

  const header = (
    <Column gap="md" style={styles.header}>
      <LedgerTotals ledger={ledger} />
      {hasBalances && (
        <SegmentedControl<Section>
          label={t('ledger.title')}
          isLabelHidden
          value={section}
          onChange={setSection}
          options={[
            { value: 'payments', label: t('ledger.sections.payments') },
            {
              value: 'balances',
              label: isCancelled
                ? t('ledger.sections.settlement')
                : t('ledger.sections.debts', { count: ledger.debts.length }),
            },
          ]}
        />
      )}
    </Column>
  );

  return <Content ledger={ledger} header={header} onRefresh={onRefresh} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
