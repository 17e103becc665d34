import moment from 'moment';

/** `YYYY-MM-DD`. It names a day, not an instant, and is never converted through a time zone. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Reads `date` in UTC mode, where no offset or daylight saving applies. */
export function parseCalendarDate(date: CalendarDate): moment.Moment {
  return moment.utc(date, CALENDAR_DATE_FORMAT, true);
}

/** Returns the device's local date at `instant`, a Date or an RFC 3339 timestamp. */
export function toCalendarDate(instant: Date | string | number): CalendarDate {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of `date`, for a native date picker. */
export function toLocalDate(date: CalendarDate): Date {
  return moment(date, CALENDAR_DATE_FORMAT).hour(12).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseCalendarDate(date).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

/** Negative for a past date. */
export function getDaysFromToday(date: CalendarDate): number {
  return parseCalendarDate(date).diff(parseCalendarDate(getToday()), 'days');
}
