const ARABIC_RANGES = '\\u0600-\\u06FF\\u0750-\\u077F\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
const LATIN_RANGES = 'A-Za-z\\u00C0-\\u024F';

const ARABIC_CHARACTER = new RegExp(`[${ARABIC_RANGES}]`);
const LATIN_LETTER = new RegExp(`[${LATIN_RANGES}]`);
const LETTER = new RegExp(`[${ARABIC_RANGES}${LATIN_RANGES}]`);
const LATIN_RUN = new RegExp(
  `([${LATIN_RANGES}0-9·](?:[^${ARABIC_RANGES}]*[${LATIN_RANGES}0-9·])?)`,
);

const LEFT_TO_RIGHT = { letter: LATIN_LETTER, mark: '\u200E', isolate: '\u2066' };
const RIGHT_TO_LEFT = { letter: ARABIC_CHARACTER, mark: '\u200F', isolate: '\u2067' };
const POP_ISOLATE = '\u2069';

export function hasArabicScript(text: string): boolean {
  return ARABIC_CHARACTER.test(text);
}

/** Splits `text` so that the odd indexes hold its runs of Latin letters and digits. */
export function splitLatinRuns(text: string): string[] {
  return text.split(LATIN_RUN);
}

/**
 * Adds the bidirectional controls that `text` needs in a layout of the given direction. Android
 * derives a paragraph's direction from its first letter, so mixed text that starts in the opposite
 * script gets a mark. Text without the layout's script is isolated unless letters enclose it,
 * which keeps its punctuation and digit groups in order.
 */
export function addDirectionControls(text: string, isRTL: boolean): string {
  const [layout, opposite] = isRTL
    ? [RIGHT_TO_LEFT, LEFT_TO_RIGHT]
    : [LEFT_TO_RIGHT, RIGHT_TO_LEFT];
  const startsInOppositeScript = opposite.letter.test(LETTER.exec(text)?.[0] ?? '');
  if (layout.letter.test(text)) {
    return startsInOppositeScript ? layout.mark + text : text;
  }
  const hasDigitGroups = isRTL && /\d[ -]\d|\+\d/.test(text);
  const isEnclosedByLetters = LETTER.test(text.charAt(0)) && LETTER.test(text.slice(-1));
  return (startsInOppositeScript || hasDigitGroups) && !isEnclosedByLetters
    ? text.replace(/.+/g, (line) => opposite.isolate + line + POP_ISOLATE)
    : text;
}
