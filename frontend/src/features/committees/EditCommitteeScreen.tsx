import type { ScreenProps } from '../../navigation';

export function EditCommitteeScreen(_props: ScreenProps<'EditCommittee'>) {
  return null;
}
