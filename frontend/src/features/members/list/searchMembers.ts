import type { Membership } from '../../../api';
import { normalizeDigits } from '../../../i18n';

const MAX_SLOT_NUMBER_LENGTH = 2;

/** Ignores case, vowel marks and the letters that an Arabic keyboard types in place of Urdu ones. */
function normalizeText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\u064B-\u0652\u0670'’]/g, '')
    .replace(/[يى]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/[هة]/g, 'ہ')
    .trim();
}

function matchesNumber({ slotNumber, contactPhone = '' }: Membership, text: string): boolean {
  const digits = text.replace(/[\s()+-]/g, '').replace(/^0+/, '');
  if (!/^\d+$/.test(digits)) return false;
  return digits.length > MAX_SLOT_NUMBER_LENGTH
    ? contactPhone.includes(digits)
    : Number(digits) === slotNumber;
}

/** Matches the words of a name in any order, a slot number or part of a phone number. */
export function searchMembers(memberships: Membership[], searchText: string): Membership[] {
  const text = normalizeText(searchText);
  const words = text.split(/\s+/);
  return memberships.filter((membership) => {
    const name = normalizeText(membership.displayName);
    return words.every((word) => name.includes(word)) || matchesNumber(membership, text);
  });
}
