import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isolateLTR } from './bidi';
import { isRTLLocale, type Locale } from './locale';
import { normalizeDigits } from './parsers';

const DEFAULT_REGION = 'PK';

/** Returns the E.164 form of any common notation, or undefined if `text` is no phone number. */
export function parsePhone(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text), DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** Formats a Pakistani number nationally (`0300 1234567`) and any other internationally. */
export function formatPhone(phone: string, locale: Locale): string {
  const phoneNumber = parsePhoneNumberFromString(phone, {
    defaultCountry: DEFAULT_REGION,
    extract: false,
  });
  const text =
    phoneNumber?.format(phoneNumber.country === DEFAULT_REGION ? 'NATIONAL' : 'INTERNATIONAL') ??
    phone;
  return isRTLLocale(locale) ? isolateLTR(text) : text;
}
