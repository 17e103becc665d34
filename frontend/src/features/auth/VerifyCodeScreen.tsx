import type { ScreenProps } from '../../navigation';

export function VerifyCodeScreen(_props: ScreenProps<'VerifyCode'>) {
  return null;
}
