import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { getTotals, type LedgerView } from './ledgerView';

export function LedgerTotals({ ledger }: { ledger: LedgerView }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Row wrap align="stretch">
      {getTotals(ledger).map(({ key, amountMinor }) => (
        <Card key={key} accessible testID={`total-${key}`} style={styles.tile}>
          <Text variant="small" color="textMuted">
            {t(`ledger.totals.${key}`)}
          </Text>
          <Text variant="captionStrong" weight="bold">
            {formatMoney(amountMinor, ledger.committee.currency)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xxs, padding: 10 },
});
