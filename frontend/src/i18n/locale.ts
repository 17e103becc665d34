export const LOCALES = ['en', 'ur'] as const;

export type Locale = (typeof LOCALES)[number];

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value);
}

export function isRTLLocale(locale: Locale): boolean {
  return locale === 'ur';
}
