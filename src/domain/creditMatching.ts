import { convertToDraft, type CreditDraft, MAX_ENTRY_POINTS } from './credits';
import { MAX_LENGTHS } from './fieldLimits';
import { groupBy } from './grouping';
import { buildUpdate, type RecordChangeSet } from './importPlan';
import type { CreditEntry } from './models';
import { groupParts, mergeParts, reuseEntryIds } from './splitGroups';
import { splitSearchWords } from './textSearch';

// Splitting shortens a long title to make room for the part label.
const KEY_TITLE_LENGTH = MAX_LENGTHS.title - 20;

/** One piece of training, stored as one entry or as a split group. */
export interface StoredCredit {
  values: CreditDraft;
  entries: readonly CreditEntry[];
}

/** A credit is identified by its person, date and title. */
export function getCreditKey({ personId, completedOn, title }: CreditDraft): string {
  return [personId, completedOn, ...splitSearchWords(title.slice(0, KEY_TITLE_LENGTH))].join(' ');
}

export function indexCredits(entries: readonly CreditEntry[]): Map<string, StoredCredit[]> {
  const credits = groupParts(entries).map((parts) => ({
    values: convertToDraft(mergeParts(parts)),
    entries: parts,
  }));

  return groupBy(credits, (credit) => getCreditKey(credit.values));
}

/** Returns the changes that give `credit` the values of `next`, splitting it again if needed. */
export function buildCreditChanges(
  { values, entries }: StoredCredit,
  next: CreditDraft,
  buildEntries: (draft: CreditDraft) => CreditEntry[],
): RecordChangeSet<CreditEntry> {
  const { kind, provider, documentNumber } = next;
  const sharedChanges = buildUpdate(values, { kind, provider, documentNumber })?.changes;
  const nextEntries =
    next.points === values.points ? entries : reuseEntryIds(entries, buildEntries(next));
  const keepsGroup = entries.length === 1 && next.points <= MAX_ENTRY_POINTS;

  // Existing entries keep their ids, and with them their certificate and course.
  const updates = entries.flatMap((entry, index) => {
    const nextEntry = nextEntries[index];

    if (!nextEntry) {
      return [];
    }

    const { title, points } = nextEntry;
    const splitGroupId = keepsGroup ? undefined : (nextEntry.splitGroupId ?? null);

    return buildUpdate(entry, { ...sharedChanges, title, points, splitGroupId }) ?? [];
  });

  return {
    updates,
    createdRecords: nextEntries.slice(entries.length),
    deletedIds: entries.slice(nextEntries.length).map(({ id }) => id),
  };
}
