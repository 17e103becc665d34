import moment from 'moment';

import { getToday } from './calendarDate';
import { createFormatters } from './formatters';

const english = createFormatters('en');
const urdu = createFormatters('ur');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 2, 0) }));
afterEach(() => jest.useRealTimers());

test.each([
  [100_000, 'PKR', 'Rs\u00A01,000'],
  [500_005, 'PKR', 'Rs\u00A05,000.05'],
  [5, 'PKR', 'Rs\u00A00.05'],
  [5_000_000_000, 'PKR', 'Rs\u00A050,000,000'],
  [1250, 'KWD', 'KWD\u00A01.250'],
  [1250, 'JPY', 'JPY\u00A01,250'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(english.formatMoney(amountMinor, currency)).toBe(expected);
});

test('puts rupees after Latin digits in Urdu', () => {
  expect(urdu.formatMoney(500_000, 'PKR')).toBe('5,000\u00A0روپے');
});

test.each([
  ['short', '10\u00A0Jan'],
  ['long', '10\u00A0January'],
  ['full', '10\u00A0Jan 2027'],
  ['weekday', 'Sun, 10\u00A0Jan'],
  ['month', 'Jan'],
])('formats a date in the %s style', (style, expected) => {
  expect(english.formatDate('2027-01-10', style)).toBe(expected);
});

test('formats an Urdu date with Latin digits', () => {
  expect(urdu.formatDate('2027-01-10', 'weekday')).toBe('اتوار، 10\u00A0جنوری');
});

test('adds the year to a distant date', () => {
  expect(english.formatDate('2028-03-10')).toBe('10\u00A0Mar 2028');
});

test('takes today from the local calendar', () => {
  expect(getToday()).toBe('2027-03-01');
});

test.each([
  ['2027-02-26', '3 days ago'],
  ['2027-02-28', 'yesterday'],
  ['2027-03-01', 'today'],
  ['2027-03-02', 'tomorrow'],
  ['2027-03-04', 'in 3 days'],
])('describes %s as %s', (date, expected) => {
  expect(english.formatRelativeDay(date)).toBe(expected);
});

test.each([
  ['09:00', '9:00\u00A0am', 'صبح\u00A09:00'],
  ['13:30', '1:30\u00A0pm', 'دوپہر\u00A01:30'],
  ['21:05', '9:05\u00A0pm', 'رات\u00A09:05'],
])('formats the time of day %s', (timeOfDay, expectedEnglish, expectedUrdu) => {
  expect(english.formatTimeOfDay(timeOfDay)).toBe(expectedEnglish);
  expect(urdu.formatTimeOfDay(timeOfDay)).toBe(expectedUrdu);
});

test('keeps a phone number left-to-right in Urdu', () => {
  expect(urdu.formatPhone('+923001234567')).toBe('\u20660300 1234567\u2069');
});

test("leaves moment's global locale in English", () => {
  expect(moment.locale()).toBe('en');
});
