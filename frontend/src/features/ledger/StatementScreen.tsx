import type { ScreenProps } from '../../navigation';

export function StatementScreen(_props: ScreenProps<'Statement'>) {
  return null;
}
