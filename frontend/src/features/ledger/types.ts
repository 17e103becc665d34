import type { ReactElement } from 'react';

import type { LedgerView } from './ledgerView';

export interface LedgerSectionProps {
  ledger: LedgerView;
  /** Scrolls with the section, above it. */
  header: ReactElement;
  onRefresh: () => unknown;
}
