import type { ScreenProps } from '../../navigation';

export function ImportCommitteeScreen(_props: ScreenProps<'ImportCommittee'>) {
  return null;
}
