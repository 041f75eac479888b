/** Lower-case ASCII words separated by single spaces: "Doña Ana's  D.C." becomes "dona anas dc". */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ]/g, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The words of `text` after `normalizeText`. */
export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Whether each of `queryWords` is the prefix of a word of `normalizedText`, in any order. */
export function hasWordPrefixes(normalizedText: string, queryWords: readonly string[]): boolean {
  const paddedText = ` ${normalizedText}`;
  return queryWords.every((word) => paddedText.includes(` ${word}`));
}

/**
 * Normalizes the text of `items` once and returns a search function. The function lists the items that contain every
 * query word as a word prefix: first those with the words in sequence, otherwise in the order of `items`.
 * A blank query lists all items.
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, text: normalizeText(getText(item)) }));
  return (query) => {
    const queryWords = splitWords(query);
    const phrase = [queryWords.join(' ')];
    const phraseMatches: Item[] = [];
    const wordMatches: Item[] = [];
    for (const { item, text } of entries) {
      if (!hasWordPrefixes(text, queryWords)) continue;
      (hasWordPrefixes(text, phrase) ? phraseMatches : wordMatches).push(item);
    }
    return [...phraseMatches, ...wordMatches];
  };
}
