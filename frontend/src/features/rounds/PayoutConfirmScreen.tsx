import type { ScreenProps } from '../../navigation';

export function PayoutConfirmScreen(_props: ScreenProps<'PayoutConfirm'>) {
  return null;
}
