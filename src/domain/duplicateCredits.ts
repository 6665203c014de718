import type { CreditEntry } from './models';
import { mergeSplitGroups } from './splitGroups';
import { collapseWhitespace } from './text';

type CreditSummary = Pick<CreditEntry, 'personId' | 'title' | 'completedOn' | 'points'>;

/**
 * Returns a function that tells whether `entries` hold a credit with the same person, title, date
 * and points. A split group also matches the credit from which it was made.
 */
export function createDuplicateCheck(
  entries: readonly CreditEntry[],
): (credit: CreditSummary) => boolean {
  const keys = new Set([...entries, ...mergeSplitGroups(entries)].map(getDuplicateKey));

  return (credit) => keys.has(getDuplicateKey(credit));
}

function getDuplicateKey({ personId, completedOn, points, title }: CreditSummary): string {
  const normalizedTitle = collapseWhitespace(title).toLowerCase().replaceAll('ё', 'е');

  return `${personId} ${completedOn} ${points} ${normalizedTitle}`;
}
