import { normalizeDigits } from '../../i18n';

export const CODE_LENGTH = 6;

const SEPARATORS = /[\s\u200B-\u200D\u2010-\u2015\-_.*"'“”‘’`]/g;
const WHOLE_CODE = /^[A-Z0-9]{6}$/;
/** Three characters of the code alphabet, which omits the look-alikes 0, O, 1, I and L. */
const HALF = '[A-HJKMNP-Z2-9]{3}';
const CODE = `(${HALF}[ \\u00A0-]?${HALF})(?![A-Za-z0-9])`;
const LINKED_CODE = /\/join\/([A-Z0-9]{6})(?![A-Z0-9])/gi;
/** Where a longer text holds its code, most reliable first. */
const EMBEDDED_CODES = [
  LINKED_CODE,
  new RegExp(`(?:code|کوڈ)(?: is| ہے| ?:)[\\s:*"“]*${CODE}`, 'gi'),
  new RegExp(`\\b(?!\\d{3}[ -]?\\d{3})${CODE}`, 'g'),
];

/** Returns the distinct codes in a typed code, an invite link or a whole invite message. */
export function findInviteCodes(input: string): string[] {
  const text = normalizeDigits(input);
  const wholeCode = normalizeCode(text);
  if (WHOLE_CODE.test(wholeCode)) return [wholeCode];

  const matches = EMBEDDED_CODES.map((pattern) => matchCodes(text, pattern));
  return matches.find((codes) => codes.length > 0) ?? [];
}

/** Returns the code of an invite link, or undefined for any other text. */
export function findLinkedCode(text: string): string | undefined {
  return matchCodes(text, LINKED_CODE)[0];
}

function matchCodes(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, code = '']) => normalizeCode(code)))];
}

function normalizeCode(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

/** Formats `K7M4QX` as `K7M 4QX`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function getInviteLink(apiUrl: string, code: string): string {
  return `${apiUrl.replace(/\/$/, '')}/join/${code}`;
}
