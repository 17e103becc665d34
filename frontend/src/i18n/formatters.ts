import moment from 'moment';
import 'moment/locale/ur';

import { isolateText } from './bidi';
import { getDaysFromToday, parseCalendarDate, type CalendarDate } from './calendarDate';
import { getCurrencySymbol } from './currencies';
import type { Locale } from './locale';
import { formatAmount, formatMoney } from './money';
import { formatPhone } from './phone';
import { createTranslator } from './translator';

function getUrduDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'رات';
  if (hour < 12) return 'صبح';
  return hour < 16 ? 'دوپہر' : 'شام';
}

moment.updateLocale('ur', { meridiem: getUrduDayPeriod });
// Loading or updating a locale also makes it moment's global locale.
moment.locale('en');

/** A no-break space keeps the day and its month on one line. */
const DATE_PATTERNS = {
  short: 'D\u00A0MMM',
  long: 'D\u00A0MMMM',
  full: 'D\u00A0MMM YYYY',
  weekday: 'ddd, D\u00A0MMM',
  month: 'MMM',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Beyond this distance from today, a day and month without a year are ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 300;

const DAY_NAMES_BY_OFFSET: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createFormatters(locale: Locale) {
  const t = createTranslator(locale);
  const timePattern = locale === 'ur' ? 'a\u00A0h:mm' : 'h:mm\u00A0a';

  /** `10 Jan` (short), `10 January` (long), `10 Jan 2027` (full), `Sun, 10 Jan`, `Jan`. */
  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const isDistant = Math.abs(getDaysFromToday(date)) > MAX_DAYS_WITHOUT_YEAR;
    const yearSuffix = isDistant && style !== 'full' && style !== 'month' ? ' YYYY' : '';
    return parseCalendarDate(date)
      .locale(locale)
      .format(DATE_PATTERNS[style] + yearSuffix);
  }

  /** For a heading or a field: `Today`, `Yesterday`, `Tomorrow`, otherwise the date. */
  function formatDay(date: CalendarDate, style: DateStyle = 'short'): string {
    const dayName = DAY_NAMES_BY_OFFSET[getDaysFromToday(date)];
    return dayName ? t(`common.day.${dayName}`) : formatDate(date, style);
  }

  /** For use inside a sentence: `today`, `tomorrow`, `in 3 days`, `2 days ago`. */
  function formatRelativeDay(date: CalendarDate): string {
    const offset = getDaysFromToday(date);
    if (DAY_NAMES_BY_OFFSET[offset]) return formatDay(date).toLowerCase();
    return t(`common.relativeDay.${offset > 0 ? 'future' : 'past'}`, { count: Math.abs(offset) });
  }

  return {
    formatAmount,
    formatDate,
    formatDay,
    formatRelativeDay,
    formatMoney: (amountMinor: number, currency: string) =>
      formatMoney(amountMinor, currency, locale),
    getCurrencySymbol: (currency: string) => getCurrencySymbol(currency, locale),
    /** Formats the device's local time at `instant`: `9:12 am`. */
    formatTime: (instant: Date | string | number) =>
      moment(instant).locale(locale).format(timePattern),
    /** Formats `HH:mm` as `9:00 am`. */
    formatTimeOfDay: (timeOfDay: string) =>
      moment.utc(timeOfDay, 'HH:mm').locale(locale).format(timePattern),
    formatPhone: (phone: string) => formatPhone(phone, locale),
    formatList: (items: readonly string[]) =>
      items.map((item) => isolateText(item, locale)).join(t('common.listSeparator')),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
