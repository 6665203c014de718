import { splitSearchWords } from './textSearch';

/** "Сидорова А.О." gives "сидорова", "а" and "о". */
export function splitNameWords(name: string): string[] {
  return splitSearchWords(name.replaceAll('.', ' '));
}

export function isInitial(word: string): boolean {
  return word.length === 1;
}

/** "Сидорова А.О." and "Анна Сидорова" are short for "Сидорова Анна Олеговна". One word is not. */
export function isShortNameOf(shortName: string, fullName: string): boolean {
  const shortWords = splitNameWords(shortName);
  const fullWords = splitNameWords(fullName);
  const keptWords = shortWords.filter((word) => !isInitial(word));
  const otherWords = fullWords.filter((word) => !keptWords.includes(word));

  return (
    shortWords.length > 1 &&
    keptWords.length > 0 &&
    keptWords.every((word) => countWord(keptWords, word) <= countWord(fullWords, word)) &&
    shortWords.filter(isInitial).every((initial, index) => otherWords[index]?.startsWith(initial))
  );
}

function countWord(words: readonly string[], word: string): number {
  return words.filter((other) => other === word).length;
}
