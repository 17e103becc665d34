import { stripBidiControls } from '../../../i18n/bidi';

const DIGITS = '0-9\\u0660-\\u0669\\u06F0-\\u06F9';
const PUNCTUATION = '\\s.,،;؛:۔()/+=#*_`|–—-';

const LINE_BREAK = /[\r\n\u0085\u2028\u2029]+/;
const LIST_SEPARATOR = /[\t,،;؛|]/;
/** A spreadsheet quotes a cell that contains a line break. */
const QUOTED_CELL = /(?:^|[\t,;])"[^"\s](?:[^"]|"")*"(?=[\t,;]|$)/gm;
const CELL_SEPARATORS = ['\t', '|', ';', ','];

/** `1.`, `2)`, `(3)`, `۴۔`, `#5`, `6 -`, `7 ` or a keycap emoji. */
const NUMBERING = new RegExp(
  `^(?:[(#]?[${DIGITS}]{1,2}(?![${DIGITS}])[${PUNCTUATION}]+|(?:\\d\\uFE0F?\\u20E3)+|🔟)\\s*`,
);
const FIRST_NUMBER = new RegExp(`^[(#]?0?[1١۱](?![${DIGITS}])`);
const INLINE_NUMBERING = new RegExp(`\\s(?=[${DIGITS}]{1,2}[.)۔])`);
const BULLET = /^[-–—*•·▪●◦>]+\s*/;
/** A phone number, or an amount after a separator. `Ali 2`, a second slot, does not match. */
const TRAILING_NUMBER = new RegExp(
  `(?:[${PUNCTUATION}]+[${DIGITS}][${DIGITS}\\s()-]{8,}|\\s*[-–—:=,;]\\s*(?:rs\\.?\\s*)?[${DIGITS}][${DIGITS},.]{2,}(?:/-)?)$`,
  'i',
);
const NAME_CHARACTER = new RegExp(`[^${DIGITS}${PUNCTUATION}]`);
const NAME_HEADING =
  /^((full|members?'?s?)[ _]?names?|names?|members?|naam|نام|ممبر|ممبران|ممبر کا نام):?$/i;
const TOTAL_ROW = /^((grand )?total|ٹوٹل|کل رقم|میزان)([\s:,;]|$)/i;

/** Removes CSV quoting and a chat's bold markers, and collapses whitespace. */
function unwrapText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"((?:[^"]|"")*)"$/, (_match, content: string) => content.replace(/""/g, '"'))
    .replace(/^\*+|\*+$/g, '')
    .trim();
}

function splitCells(line: string, separator: string): string[] {
  const outsideQuotes = new RegExp(`[${separator}](?=(?:[^"]*"[^"]*")*[^"]*$)`);
  return line.split(outsideQuotes).map(unwrapText);
}

/** Returns the cells under a heading such as "Name", or undefined if there is no such heading. */
function readNameColumn(lines: string[]): string[] | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    const separator = CELL_SEPARATORS.find((candidate) => line.includes(candidate)) ?? '\t';
    const columnIndex = splitCells(line, separator).findIndex((cell) => NAME_HEADING.test(cell));
    if (columnIndex < 0) continue;
    const cells = lines
      .slice(lineIndex + 1)
      .map((row) => splitCells(row, separator)[columnIndex] ?? '');
    // "Member" in most rows is a role, not a heading.
    const isRoleColumn = cells.filter((cell) => NAME_HEADING.test(cell)).length > cells.length / 2;
    return isRoleColumn ? undefined : cells;
  }
  return undefined;
}

/** Reads one entry a line. Of spreadsheet cells it takes the first that is not a number. */
function readLines(lines: string[]): string[] {
  const entries = lines.map(
    (line) => splitCells(line, '\t|;').find((cell) => NAME_CHARACTER.test(cell)) ?? '',
  );
  // Whatever stands above item 1 of a numbered list is its title.
  const firstItemIndex = entries.findIndex((entry) => NUMBERING.test(entry));
  return FIRST_NUMBER.test(entries[firstItemIndex] ?? '') ? entries.slice(firstItemIndex) : entries;
}

function readSingleLine(line: string): string[] {
  return line.split(LIST_SEPARATOR).flatMap((entry) => entry.split(INLINE_NUMBERING));
}

function cleanName(entry: string): string {
  const name = unwrapText(entry)
    .replace(BULLET, '')
    .replace(NUMBERING, '')
    .replace(/[\s,،;]+$/, '')
    .replace(TRAILING_NUMBER, '');
  return unwrapText(name);
}

/** Extracts member names, in order, from a typed list, a chat message or spreadsheet cells. */
export function parseRoster(text: string): string[] {
  const lines = stripBidiControls(text)
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(QUOTED_CELL, (cell) => cell.split(LINE_BREAK).join(' '))
    .split(LINE_BREAK)
    .filter((line) => NAME_CHARACTER.test(line));
  const entries =
    readNameColumn(lines) ??
    (lines.length === 1 ? lines.flatMap(readSingleLine) : readLines(lines));
  return entries
    .map(cleanName)
    .filter(
      (name) => NAME_CHARACTER.test(name) && !NAME_HEADING.test(name) && !TOTAL_ROW.test(name),
    );
}
