import { normalizeDigits } from '../../i18n';

const SLOT_SUFFIX = /[\s(#-]*\d{1,2}\)?$/;

function normalizeName(name: string): string {
  return normalizeDigits(name).replace(SLOT_SUFFIX, '').toLowerCase();
}

/** Ignores case and the number of a further slot: `Sana`, `sana 2` and `Sana (3)` are the same. */
export function isSameName(name: string, otherName: string): boolean {
  return normalizeName(name) === normalizeName(otherName);
}
