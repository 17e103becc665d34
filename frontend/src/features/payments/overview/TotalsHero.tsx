import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Amount, Badge, Column, HeroCard, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { sumByCurrency } from './aggregates';
import type { Overview } from './useOverview';

export function TotalsHero({ overview: { filter, items } }: { overview: Overview }) {
  const { t } = useTranslation();
  const totals = sumByCurrency(items);
  const overdueCount = items.filter(({ state }) => state === 'overdue').length;

  return (
    <HeroCard testID="payment-totals">
      <Column gap="xxs">
        <Text variant="label">{t(`payments.tab.${filter}.total`)}</Text>
        <Row wrap style={styles.amounts}>
          {totals.map((total) => (
            <Amount key={total.currency} {...total} size={totals.length > 1 ? 'medium' : 'large'} />
          ))}
        </Row>
        <Row wrap justify="space-between">
          <Text variant="caption" color="textMuted">
            {t(`payments.tab.${filter}.count`, { count: items.length })}
          </Text>
          {overdueCount > 0 && (
            <Badge
              label={t('payments.tab.overdueCount', { count: overdueCount })}
              tone="brand"
              icon={TriangleAlert}
            />
          )}
        </Row>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  amounts: { columnGap: spacing.lg, rowGap: 0 },
});
