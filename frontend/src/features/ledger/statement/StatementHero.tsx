import {
  Amount,
  Column,
  HeroCard,
  PersonHeading,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getRowTotals, type LedgerView, type RowView } from '../ledgerView';

export function StatementHero({
  committee,
  row,
}: Pick<LedgerView, 'committee'> & { row: RowView }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [paid, ...otherTotals] = getRowTotals(committee, row);
  const progressLabel = t('members.detail.paidOf', {
    paidCount: row.membership.paidCount,
    total: committee.slotCount,
  });

  return (
    <HeroCard>
      <PersonHeading name={row.membership.displayName} label={committee.name} />
      <Column gap="xs" testID="total-paid">
        <Text variant="label">{`${t('ledger.totals.paid')} · ${progressLabel}`}</Text>
        <Amount amountMinor={paid.amountMinor} currency={committee.currency} />
        <ProgressBar
          value={paid.amountMinor}
          total={committee.potMinor}
          accessibilityLabel={progressLabel}
        />
      </Column>
      <Row wrap gap="md" justify="space-between">
        {otherTotals.map(({ key, amountMinor }) => (
          <Column key={key} accessible testID={`total-${key}`}>
            <Text variant="caption" color="textMuted">
              {t(`ledger.totals.${key}`)}
            </Text>
            <Text variant="subheading">{formatMoney(amountMinor, committee.currency)}</Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}
