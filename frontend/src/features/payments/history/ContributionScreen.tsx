import type { ScreenProps } from '../../../navigation';

export function ContributionScreen(_props: ScreenProps<'Contribution'>) {
  return null;
}
