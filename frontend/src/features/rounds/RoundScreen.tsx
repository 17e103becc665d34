import type { ScreenProps } from '../../navigation';

export function RoundScreen(_props: ScreenProps<'Round'>) {
  return null;
}
