import { useState } from 'react';

import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  SectionLabel,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { SettleDebtSheet } from '../../payments/history/SettleDebtSheet';
import type { DebtView } from '../ledgerView';

interface DebtListProps {
  committeeId: string;
  debts: DebtView[];
}

/** The unsettled covers, as a part of a list's header. */
export function DebtList({ committeeId, debts }: DebtListProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompact();
  const [selectedDebt, setSelectedDebt] = useState<DebtView>();

  return (
    <>
      {debts.length > 0 && <SectionLabel title={t('ledger.debts.title')} isInList />}
      <ListGroup>
        {debts.map((debt) => {
          const names = { debtorName: debt.debtorName, creditorName: debt.creditorName };
          return (
            <ListRow
              key={debt.paymentId}
              leading={!isCompact && <Avatar name={debt.debtorName} />}

              title={formatMoney(debt.amountMinor, debt.currency)}
              subtitle={t('ledger.debts.owes', { ...names, roundNumber: debt.roundNumber })}
              action={
                debt.actions.includes('settle') && (
                  <Button
                    label={t('ledger.debts.settle')}
                    accessibilityLabel={t('ledger.debts.settleLabel', names)}
                    variant="secondary"
                    size="small"
                    onPress={() => setSelectedDebt(debt)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <SettleDebtSheet
        committeeId={committeeId}
        debt={selectedDebt}
        onClose={() => setSelectedDebt(undefined)}
      />
    </>
  );
}
