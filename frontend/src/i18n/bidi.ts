import { isRTLLocale, type Locale } from './locale';

const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const RTL_CHARACTER = /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LTR_CHARACTER = /[A-Za-z\u00C0-\u058F\u0900-\u1FFF\u200E\u202A\u202D\u3040-\uD7AF]/;

/** Keeps a phone number or a code left-to-right inside right-to-left text. */
export function isolateLTR(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates `text` if it runs against `locale`, so that it cannot reorder the enclosing sentence. */
export function isolateText(text: string, locale: Locale): string {
  const oppositeCharacter = isRTLLocale(locale) ? LTR_CHARACTER : RTL_CHARACTER;
  return oppositeCharacter.test(text) ? `\u2068${text}\u2069` : text;
}

/** Removes the invisible direction marks that chats and contact lists add to copied text. */
export function stripBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}
