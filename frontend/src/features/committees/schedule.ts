import type { Frequency } from '../../api';
import { addDays, addMonths, type CalendarDate } from '../../i18n';

type Schedule = { startDate: CalendarDate; frequency: Frequency };

const INTERVAL_DAYS = { weekly: 7, fortnightly: 14 };

export function addIntervals(
  date: CalendarDate,
  frequency: Frequency,
  intervalCount: number,
): CalendarDate {
  return frequency === 'monthly'
    ? addMonths(date, intervalCount)
    : addDays(date, INTERVAL_DAYS[frequency] * intervalCount);
}

/** Previews a due date before the server has created the rounds. */
export function getDueDate({ startDate, frequency }: Schedule, roundNumber: number): CalendarDate {
  return addIntervals(startDate, frequency, roundNumber - 1);
}

export function getFirstOverdueDate(dueDate: CalendarDate, graceDays: number): CalendarDate {
  return addDays(dueDate, graceDays + 1);
}
