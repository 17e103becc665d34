import type { ScreenProps } from '../../navigation';

export function SignInScreen(_props: ScreenProps<'SignIn'>) {
  return null;
}
