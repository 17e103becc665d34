import { createFieldSchemas } from './fieldSchemas';
import { parseAmount, parseInteger } from './parsers';
import { parsePhone } from './phone';

describe('parseAmount', () => {
  test.each([
    ['19.15', 1915],
    ['0.5', 50],
    ['1,50,000', 15_000_000],
    ['150,000', 15_000_000],
    ['150 000', 15_000_000],
    ['150\u202F000', 15_000_000],
    ['Rs. 150000/-', 15_000_000],
    ['pkr 5,000.05', 500_005],
    ['۵۰۰۰', 500_000],
    ['٥٠٠٠', 500_000],
    ['۵،۰۰۰ روپے', 500_000],
    ['\u202A5000\u202C ', 500_000],
  ])('reads %j as %i minor units of PKR', (text, amountMinor) => {
    expect(parseAmount(text, 'PKR')).toEqual({ amountMinor });
  });

  test.each([
    ['', 'empty'],
    ['10.000', 'tooManyDecimals'],
    ['12,5', 'misplacedSeparator'],
    ['1.2.3', 'misplacedSeparator'],
    ['1e3', 'notNumeric'],
    ['5k', 'notNumeric'],
    ['$50', 'notNumeric'],
    ['-5', 'notPositive'],
    ['0', 'notPositive'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmount(text, 'PKR')).toEqual({ error });
  });

  test.each([
    ['KWD', '1.250', 1250],
    ['JPY', '1,250', 1250],
  ])('uses the exponent of %s', (currency, text, amountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ amountMinor });
  });
});

test.each([
  [' 12 ', 12],
  ['۵۰۰۰', 5000],
  ['٥٠٠٠', 5000],
  ['1.5', undefined],
  ['', undefined],
])('parseInteger reads %j as %s', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  '0300-1234567',
  '+92 300 1234567',
  '0092 300 1234567',
  '\u202A+92\u00A0300\u00A01234567\u202C',
  '۰۳۰۰۱۲۳۴۵۶۷',
])('parsePhone normalizes %j', (text) => {
  expect(parsePhone(text)).toBe('+923001234567');
});

describe('field schemas', () => {
  const schemas = createFieldSchemas('en');
  const getMessage = (schema, text) => schema.safeParse(text).error.issues[0].message;

  test.each(['ع'.repeat(60), '😀'.repeat(60), "O'Neil"])('keep the name %j as typed', (name) => {
    expect(schemas.displayName().parse(` ${name} `)).toBe(name);
  });

  test('name the maximum length', () => {
    expect(getMessage(schemas.displayName(), 'ع'.repeat(61))).toBe('Use at most 60 characters');
  });

  test('require a reason', () => {
    expect(getMessage(schemas.reason(), '  ')).toBe('Fill this in');
  });

  test('accept the maximum amount', () => {
    expect(schemas.amount('PKR').parse('10,00,000')).toBe(100_000_000);
  });

  test('name the maximum amount', () => {
    expect(getMessage(schemas.amount('PKR'), '1000000.01')).toMatch(/at most Rs\s1,000,000$/);
  });

  test('accept an empty optional phone', () => {
    expect(schemas.optionalPhone().parse(' ')).toBe('');
  });

  test('refuse an incomplete phone number', () => {
    expect(getMessage(schemas.optionalPhone(), '0300 123')).toMatch(/like 0300 1234567$/);
  });
});
