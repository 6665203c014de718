import type { CreditDraft } from './credits';
import { MAX_LENGTHS } from './fieldLimits';
import { groupBy } from './grouping';
import type { CreditEntry } from './models';
import { mergeSplitGroups } from './splitGroups';
import { splitSearchWords } from './textSearch';

// Splitting shortens a long title to make room for the part label.
const KEY_TITLE_LENGTH = MAX_LENGTHS.title - 20;

/** A credit is identified by its person, date and title. */
export function getCreditKey({ personId, completedOn, title }: Omit<CreditDraft, 'kind'>): string {
  return [personId, completedOn, ...splitSearchWords(title.slice(0, KEY_TITLE_LENGTH))].join(' ');
}

/** Each split group is merged into one entry. */
export function indexCredits(entries: readonly CreditEntry[]): Map<string, CreditEntry[]> {
  return groupBy(mergeSplitGroups(entries), getCreditKey);
}
