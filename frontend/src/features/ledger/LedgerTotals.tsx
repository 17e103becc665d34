import { StyleSheet } from 'react-native';

import { Card, Row, Text, useIsCompact } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { getTotals, type LedgerView } from './ledgerView';

/** The digits and separators of three amounts that fit side by side on a regular phone. */
const MAX_ROW_DIGIT_COUNT = 24;
/** A tile is at least as wide as an amount of this length. */
const MIN_TILE_DIGIT_COUNT = 6;

/** Three tiles, or three lines of one card where the amounts are too wide for tiles. */
export function LedgerTotals({ ledger }: { ledger: LedgerView }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const { currency } = ledger.committee;
  const totals = getTotals(ledger);
  const digits = totals
    .map(({ amountMinor }) => formatAmount(amountMinor, currency).padStart(MIN_TILE_DIGIT_COUNT))
    .join('');
  const isStacked = isCompact || digits.length > MAX_ROW_DIGIT_COUNT;
  const [Container, Item] = isStacked ? [Card, Row] : [Row, Card];

  return (
    <Container style={isStacked ? styles.card : styles.tiles}>
      {totals.map(({ key, amountMinor }) => (
        <Item
          key={key}
          accessible
          testID={`total-${key}`}
          style={isStacked ? styles.line : styles.tile}
        >
          <Text variant={isStacked ? 'caption' : 'small'} color="textMuted">
            {t(`ledger.totals.${key}`)}
          </Text>
          <Text variant="captionStrong" weight="bold">
            {formatMoney(amountMinor, currency)}
          </Text>
        </Item>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: 96, gap: spacing.xxs, padding: 10 },
  card: { gap: 6, padding: spacing.md },
  line: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
