import type { ScreenProps } from '../../navigation';

export function PayoutSuccessScreen(_props: ScreenProps<'PayoutSuccess'>) {
  return null;
}
