import type { Locale } from './locale';

/** ISO 4217 currencies whose exponent is not 2. `Intl` is not used because it gives PKR 0. */
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '),
  3: 'BHD IQD JOD KWD LYD OMR TND'.split(' '),
  4: 'CLF UYW'.split(' '),
};

const RUPEE_SYMBOLS: Record<Locale, string> = { en: 'Rs', ur: 'روپے' };

export const DEFAULT_CURRENCY = 'PKR';

export function getCurrencyExponent(currency: string): number {
  const entry = Object.entries(CURRENCIES_BY_EXPONENT).find(([, codes]) =>
    codes.includes(currency),
  );
  return entry ? Number(entry[0]) : 2;
}

/** Other currencies keep their code, because `$` and `Rs` each stand for several. */
export function getCurrencySymbol(currency: string, locale: Locale): string {
  return currency === 'PKR' ? RUPEE_SYMBOLS[locale] : currency;
}
