type Line = string | false | undefined;

/** Joins each array of lines into a paragraph, leaving out absent lines and empty paragraphs. */
export function joinParagraphs(...paragraphs: Line[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
