import { hasArabicScript } from '../../components/text/script';
import { isolateLTR, normalizeDigits } from '../../i18n';

const GROUPED_NUMBER = /\+?[A-Za-z]*\d\w*(?:[ -]\w+)+/g;

/** In Urdu text the groups of `0300 1234567` would be laid out as `1234567 0300`. */
export function isolateAccountNumbers(text: string): string {
  return hasArabicScript(text) ? normalizeDigits(text).replace(GROUPED_NUMBER, isolateLTR) : text;
}
