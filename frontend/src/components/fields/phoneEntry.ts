import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeDigits } from '../../i18n';

export interface PhoneEntry {
  callingCode: string;
  text: string;
}

const DEFAULT_CALLING_CODE = '92';

function parseEntry({ callingCode, text }: PhoneEntry) {
  const number = normalizeDigits(text).trim().replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(number, { defaultCallingCode: callingCode });
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** Moves the calling code of a complete international number out of `text`. */
export function createPhoneEntry(text: string, callingCode = DEFAULT_CALLING_CODE): PhoneEntry {
  const phoneNumber = parseEntry({ callingCode, text });
  if (!phoneNumber || !/\+|^00/.test(normalizeDigits(text))) return { callingCode, text };
  return {
    callingCode: phoneNumber.countryCallingCode,
    text: phoneNumber.formatInternational().replace(/^\+\d+ /, ''),
  };
}

/** Returns E.164 for a valid number, '' for an empty entry, and otherwise an invalid number. */
export function getPhoneValue(entry: PhoneEntry): string {
  if (entry.text.trim() === '') return '';
  return parseEntry(entry)?.number ?? `+${entry.callingCode} ${entry.text}`;
}
