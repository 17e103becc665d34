import type { ScreenProps } from '../../navigation';

export function PayoutOrderScreen(_props: ScreenProps<'PayoutOrder'>) {
  return null;
}
