import { addDays } from '../../frontend/src/i18n/calendarDate';
import { TIME_ZONE } from './environment';

/** Returns the date `dayOffset` days from today in the tests' time zone, as YYYY-MM-DD. */
export function getDate(dayOffset = 0): string {
  return addDays(new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE }), dayOffset);
}

/** Returns the instant of `timeOfDay` (HH:mm) on `date` in the tests' time zone. */
export function getInstant(date: string, timeOfDay: string): Date {
  return new Date(`${date}T${timeOfDay}:00+05:00`);
}
