import type { ScreenProps } from '../../navigation';

export function JoinScreen(_props: ScreenProps<'Join'>) {
  return null;
}
