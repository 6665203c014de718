import type { Specialty } from './models';
import { filterByText, splitSearchWords } from './textSearch';

const MIN_STEM_LENGTH = 4;
const MAX_ENDING_LENGTH = 3;

/** Job titles and abbreviations that share no stem with their specialty. "Врач" names none. */
const SYNONYMS = new Map([
  ['врач', ''],
  ['медсестра', 'сестринск'],
  ['медбрат', 'сестринск'],
  ['фельдшер', 'feldsher'],
  ['провизор', 'фармац'],
  ['лаборант', 'лаборатор'],
  ['окулист', 'офтальм'],
  ['лор', 'оторино'],
  ['узи', 'ультразвук'],
  ['узд', 'ультразвук'],
]);

/** Like `filterByText`, and also finds a specialty by its job title: "cardiologist", "терапевт". */
export function filterSpecialties<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitSearchWords(query.replaceAll('-', ' '));
  const stems = words.map((word) => SYNONYMS.get(word) ?? getStem(word)).filter(Boolean);
  const matches = filterByText(items, stems.join(' '), getText);

  function startsWithStems(item: Item): boolean {
    const itemWords = splitSearchWords(getText(item));

    return stems.every((stem) => itemWords.some((word) => word.startsWith(stem)));
  }

  // "Терапия" comes before "Психотерапия".
  return [...matches.filter(startsWithStems), ...matches.filter((item) => !startsWithStems(item))];
}

/** Returns the match with the shortest name: "Кардиология" rather than "Детская кардиология". */
export function findSimilarSpecialty(
  specialties: readonly Specialty[],
  query: string,
): Specialty | undefined {
  const matches = filterSpecialties(specialties, query, ({ name, nameRu }) => `${name} ${nameRu}`);
  const isSpecific = matches.length < specialties.length;

  return isSpecific
    ? matches.sort((first, second) => first.nameRu.length - second.nameRu.length)[0]
    : undefined;
}

function getStem(word: string): string {
  return word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH));
}
