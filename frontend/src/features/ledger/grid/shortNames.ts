const getFirstWord = (name: string) => name.split(/\s+/)[0] ?? name;

/** Shortens each name to its first word, unless another name starts with the same word. */
export function getShortNames(names: string[]): string[] {
  const firstWords = names.map((name) => getFirstWord(name).toLowerCase());
  return names.map((name, index) => {
    const isUnique = firstWords.filter((word) => word === firstWords[index]).length === 1;
    return isUnique ? getFirstWord(name) : name;
  });
}
