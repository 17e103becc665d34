export { isolateLTR, isolateText, stripBidiControls } from './bidi';
export {
  addDays,
  addMonths,
  getDaysFromToday,
  getToday,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from './calendarDate';
export { DEFAULT_CURRENCY, getCurrencyExponent } from './currencies';
export { getDeviceLocale, getDeviceTimeZone, loadLocale } from './device';
export { createFieldSchemas, MAX_AMOUNT_MINOR, type FieldSchemas } from './fieldSchemas';
export { createFormatters, type DateStyle, type Formatters } from './formatters';
export { groupByDay, type DaySection } from './groupByDay';
export { isRTLLocale, LOCALES, type Locale } from './locale';
export { LocaleProvider, useFieldSchemas, useFormatters, useTranslation } from './LocaleProvider';
export { formatAmount } from './money';
export { countCharacters, normalizeDigits, parseAmount, parseInteger } from './parsers';
export { parsePhone } from './phone';
export {
  createTranslator,
  type TranslationKey,
  type TranslationValues,
  type Translator,
} from './translator';
