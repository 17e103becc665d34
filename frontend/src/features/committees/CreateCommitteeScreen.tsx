import type { ScreenProps } from '../../navigation';

export function CreateCommitteeScreen(_props: ScreenProps<'CreateCommittee'>) {
  return null;
}
