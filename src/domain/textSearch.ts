// The breve (U+0306) of й is excluded, because й and и are different letters.
const COMBINING_ACCENTS = /[\u0300-\u0305\u0307-\u036f]/g;

/** Removes the differences that a search ignores: letter case, accents, and ё against е. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every word of `query`, in any order. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitSearchWords(query);

  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));

    return words.every((word) => text.includes(word));
  });
}
