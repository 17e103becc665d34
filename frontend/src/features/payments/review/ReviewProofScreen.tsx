import type { ScreenProps } from '../../../navigation';

export function ReviewProofScreen(_props: ScreenProps<'ReviewProof'>) {
  return null;
}
