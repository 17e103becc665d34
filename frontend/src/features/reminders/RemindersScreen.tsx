import type { ScreenProps } from '../../navigation';

export function RemindersScreen(_props: ScreenProps<'Reminders'>) {
  return null;
}
