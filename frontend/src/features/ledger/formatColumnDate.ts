import type { Frequency } from '../../api';
import { toLocalDate, type CalendarDate, type Formatters } from '../../i18n';

/** The shortest date that tells adjacent rounds apart: `Jan`, or `10 Jan` unless monthly. */
export function formatColumnDate(
  dueDate: CalendarDate,
  frequency: Frequency,
  { formatDate }: Formatters,
): string {
  const month = formatDate(dueDate, 'month');
  return frequency === 'monthly' ? month : `${toLocalDate(dueDate).getDate()} ${month}`;
}
