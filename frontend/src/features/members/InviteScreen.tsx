import type { ScreenProps } from '../../navigation';

export function InviteScreen(_props: ScreenProps<'Invite'>) {
  return null;
}
