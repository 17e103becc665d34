import type { ScreenProps } from '../../../navigation';

export function ProofViewerScreen(_props: ScreenProps<'ProofViewer'>) {
  return null;
}
