/** Titles and first words that nobody is called by on their own. */
const NAME_PREFIX =
  /^(m[ou]hamm[ae]d|abdul|ghulam|syeda?|haji|hafiz|mian|malik|chaudhry|sheikh|mrs?|dr|.|.*\.|محمد|عبد|غلام|سید|سیدہ|حاجی|حافظ|میاں|ملک|چوہدری|شیخ|مسز|ڈاکٹر|خالہ|باجی)$/i;

const getFirstWord = (name: string) => name.split(/\s+/)[0] ?? name;

/** Shortens each name to its first word, unless that is a prefix or starts another name too. */
export function getShortNames(names: string[]): string[] {
  const firstWords = names.map((name) => getFirstWord(name).toLowerCase());
  return names.map((name) => {
    const firstWord = getFirstWord(name);
    const isUnique = firstWords.filter((word) => word === firstWord.toLowerCase()).length === 1;
    return isUnique && !NAME_PREFIX.test(firstWord) ? firstWord : name;
  });
}
