import type { ScreenProps } from '../../../navigation';

export function CompareProofsScreen(_props: ScreenProps<'CompareProofs'>) {
  return null;
}
