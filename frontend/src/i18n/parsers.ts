import { stripBidiControls } from './bidi';
import { getCurrencyExponent } from './currencies';

export type AmountError =
  'empty' | 'notPositive' | 'notNumeric' | 'misplacedSeparator' | 'tooManyDecimals';

export type AmountResult =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: AmountError };

const RUPEE_LABELS = 'rupees?|rs\\.?|₨|روپے|روپیہ';
const CURRENCY_LABELS: Partial<Record<string, string>> = {
  PKR: RUPEE_LABELS,
  INR: `${RUPEE_LABELS}|₹`,
  GBP: '£',
  EUR: '€',
  USD: '\\$',
  CAD: '\\$',
  AUD: '\\$',
};

/** Ungrouped (150000), in thousands (150,000) or in lakhs (1,50,000). */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Converts Urdu and Arabic digits and number separators to ASCII, and drops direction marks. */
export function normalizeDigits(text: string): string {
  return stripBidiControls(text)
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - 0x0660))
    .replace(/[\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) - 0x06f0))
    .replace(/[\u066B\u06D4]/g, '.')
    .replace(/[\u066C\u060C]/g, ',');
}

/** Returns undefined unless `text` is a non-negative whole number. */
export function parseInteger(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

function stripCurrencyLabel(text: string, currency: string): string {
  const labels = [currency, CURRENCY_LABELS[currency]].filter(Boolean).join('|');
  return text
    .replace(new RegExp(`^(${labels})[.:]?`, 'i'), '')
    .replace(new RegExp(`(/[-=]?)? ?(${labels})? ?(/[-=]?)?$`, 'i'), '')
    .trim();
}

/** Parses an amount as people write it (`1,50,000`, `Rs. 150000/-`) without floating point. */
export function parseAmount(text: string, currency: string): AmountResult {
  const number = stripCurrencyLabel(normalizeDigits(text).replace(/\s+/g, ' ').trim(), currency);
  if (number === '') return { error: 'empty' };
  if (/^[-−–] ?\d/.test(number)) return { error: 'notPositive' };
  if (!/^[\d,. ]+$/.test(number) || !/\d/.test(number)) return { error: 'notNumeric' };

  const [integerPart = '', fractionPart = '', ...extraParts] = number
    .replace(/, | /g, ',')
    .split('.');
  if (extraParts.length > 0 || fractionPart.includes(',') || !INTEGER_PART.test(integerPart)) {
    return { error: 'misplacedSeparator' };
  }

  const exponent = getCurrencyExponent(currency);
  if (fractionPart.length > exponent) return { error: 'tooManyDecimals' };

  const amountMinor = Number(integerPart.replace(/,/g, '') + fractionPart.padEnd(exponent, '0'));
  return amountMinor > 0 ? { amountMinor } : { error: 'notPositive' };
}

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
