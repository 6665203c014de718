const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DECOMPOSED_SHORT_I = /и\u0306/g;
const WORD_SEPARATORS = /[\s,;:"«»“”()]+/;

/** Removes the differences that a search ignores: letter case, accents, and ё against е. */
export function normalizeSearchText(text: string): string {
  // й is recomposed before the accents are removed, because й and и are different letters.
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DECOMPOSED_SHORT_I, 'й')
    .replace(COMBINING_ACCENTS, '');
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(WORD_SEPARATORS).filter(Boolean);
}

/** Keeps the items whose text contains every word of `query`, in any order. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitSearchWords(query);

  if (words.length === 0) {
    return [...items];
  }

  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));

    return words.every((word) => text.includes(word));
  });
}
