import type { ScreenProps } from '../../navigation';

export function PrivacyScreen(_props: ScreenProps<'Privacy'>) {
  return null;
}
