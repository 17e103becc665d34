import type { ScreenProps } from '../../../navigation';

export function SubmitProofScreen(_props: ScreenProps<'SubmitProof'>) {
  return null;
}
