import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { ContributionSummary } from '../../../api';
import { useSheet } from '../../../components';
import { CashPaymentSheet } from './CashPaymentSheet';
import type { CashPaymentTarget } from './useCashPaymentForm';

/** Render `cashSheet` outside the contribution's row, which a recorded payment may remove. */
export function useCashPaymentSheet() {
  const sheet = useSheet();
  const [target, setTarget] = useState<CashPaymentTarget>();

  return {
    cashSheet: target && <CashPaymentSheet key={target.paymentId} {...sheet.props} {...target} />,
    openCashSheet(contribution: ContributionSummary) {
      setTarget({ contribution, paymentId: createUuid() });
      sheet.open();
    },
  };
}
