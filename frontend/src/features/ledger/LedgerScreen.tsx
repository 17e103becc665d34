import type { ScreenProps } from '../../navigation';

export function LedgerScreen(_props: ScreenProps<'Ledger'>) {
  return null;
}
