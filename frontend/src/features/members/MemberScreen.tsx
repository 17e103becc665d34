import type { ScreenProps } from '../../navigation';

export function MemberScreen(_props: ScreenProps<'Member'>) {
  return null;
}
