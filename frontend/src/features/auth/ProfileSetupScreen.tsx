import type { ScreenProps } from '../../navigation';

export function ProfileSetupScreen(_props: ScreenProps<'ProfileSetup'>) {
  return null;
}
