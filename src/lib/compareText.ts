// On Hermes, one shared collator is far faster than `localeCompare`.
const collator = new Intl.Collator('ru');

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
