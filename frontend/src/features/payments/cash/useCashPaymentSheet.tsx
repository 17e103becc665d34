import { useState } from 'react';

import type { ContributionSummary } from '../../../api';
import { CashPaymentSheet } from './CashPaymentSheet';

/** Render `cashSheet` outside the contribution's row, which a recorded payment may remove. */
export function useCashPaymentSheet() {
  const [contribution, setContribution] = useState<ContributionSummary>();
  const cashSheet = contribution && (
    <CashPaymentSheet
      key={contribution.id}
      contribution={contribution}
      onClose={() => setContribution(undefined)}
    />
  );
  const openCashSheet: (contribution: ContributionSummary) => void = setContribution;
  return { cashSheet, openCashSheet };
}
