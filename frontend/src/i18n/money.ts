import { isolateText } from './bidi';
import { getCurrencyExponent, getCurrencySymbol } from './currencies';
import type { Locale } from './locale';

const NO_BREAK_SPACE = '\u00A0';

/** Formats the number without its currency: `5,000`, `5,000.05`. */
export function formatAmount(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const pointIndex = digits.length - exponent;
  const integerPart = digits.slice(0, pointIndex).replace(/\B(?=(\d{3})+$)/g, ',');
  const fractionPart = digits.slice(pointIndex);
  const sign = amountMinor < 0 ? '-' : '';
  return Number(fractionPart) === 0 ? sign + integerPart : `${sign}${integerPart}.${fractionPart}`;
}

/** Formats `Rs 5,000` or `5,000 روپے`, joined by a no-break space. */
export function formatMoney(amountMinor: number, currency: string, locale: Locale): string {
  const amount = formatAmount(amountMinor, currency);
  const symbol = getCurrencySymbol(currency, locale);
  const isSymbolTrailing = locale === 'ur' && symbol !== currency;
  const parts = isSymbolTrailing ? [amount, symbol] : [symbol, amount];
  return isolateText(parts.join(NO_BREAK_SPACE), locale);
}
