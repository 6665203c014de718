import { type CreditDraft, MAX_ENTRY_POINTS, MAX_PERSON_ENTRY_COUNT } from './credits';
import { INTEGER_RANGES, MAX_LENGTHS } from './fieldLimits';
import { groupBy } from './grouping';
import type { CreditEntry } from './models';

const MAX_LISTED_PART_COUNT = 4;
const PART_LABEL_PATTERN = / \((\d+) \S+ \d+\)$/;

export interface CreditEntryOptions {
  createId: () => string;
  /** Returns the title suffix of a split entry in the user's language, such as "(1 of 3)". */
  formatPartLabel: (partNumber: number, partCount: number) => string;
}

/** Without `id`, the entries are a new credit. */
export type CreditEntryBuilder = (draft: CreditDraft, id?: string) => CreditEntry[];

type GroupMember = Pick<CreditEntry, 'id' | 'splitGroupId'>;

/** Splits `points` into amounts that each fit one entry: 144 gives 50, 50 and 44. */
export function splitPoints(points: number): number[] {
  return Array.from({ length: countParts(points) }, (_, index) =>
    Math.min(MAX_ENTRY_POINTS, points - index * MAX_ENTRY_POINTS),
  );
}

export function canSplitPoints(points: number): boolean {
  return (
    Number.isInteger(points) &&
    points > MAX_ENTRY_POINTS &&
    points <= INTEGER_RANGES.coursePoints.maximum
  );
}

/** 144 gives "50 + 50 + 44", and 576 gives "11 × 50 + 26". */
export function formatSplitPoints(points: number): string {
  const parts = splitPoints(points);

  return parts.length <= MAX_LISTED_PART_COUNT
    ? parts.join('\u00a0+\u00a0')
    : `${parts.length - 1} × ${MAX_ENTRY_POINTS} + ${parts.at(-1)}`;
}

/** Tells whether recording `points` would take a person with `entryCount` entries past the limit. */
export function exceedsEntryLimit(entryCount: number, points: number): boolean {
  return entryCount + countParts(points) > MAX_PERSON_ENTRY_COUNT;
}

/**
 * Returns one entry, or a split group if the draft has more points than an entry holds.
 * `id` is the id of the first part and of the group, so it stays the same when a credit is split again.
 */
export function buildCreditEntries(
  draft: CreditDraft,
  { createId, formatPartLabel }: CreditEntryOptions,
  id = createId(),
): CreditEntry[] {
  if (draft.points <= MAX_ENTRY_POINTS) {
    return [{ ...draft, id }];
  }

  return splitPoints(draft.points).map((points, index, parts) => ({
    ...draft,
    id: index === 0 ? id : createId(),
    splitGroupId: id,
    points,
    title: appendPartLabel(draft.title, formatPartLabel(index + 1, parts.length)),
    // A person can have only one entry for a course.
    courseId: index === 0 ? draft.courseId : null,
  }));
}

/** Returns the id of the first part of `record`'s split group. Any other record is its own group. */
export function getGroupId(record: GroupMember): string {
  return record.splitGroupId ?? record.id;
}

export function countGroups(records: readonly GroupMember[]): number {
  return new Set(records.map(getGroupId)).size;
}

export function isLaterPart(record: GroupMember): boolean {
  return getGroupId(record) !== record.id;
}

/** Returns the whole credit of which `entry` is a part, or `entry` if it is not in `entries`. */
export function mergeSplitGroup(entries: readonly CreditEntry[], entry: CreditEntry): CreditEntry {
  const parts = entries.filter((part) => getGroupId(part) === getGroupId(entry));

  return mergeSplitGroups(parts)[0] ?? entry;
}

/** Replaces each split group by one entry as on its certificate, with the id of its first part. */
export function mergeSplitGroups(entries: readonly CreditEntry[]): CreditEntry[] {
  return Array.from(groupBy(entries, getGroupId).values(), (parts) =>
    mergeParts(parts.sort(compareParts)),
  );
}

function mergeParts(parts: readonly [CreditEntry, ...CreditEntry[]]): CreditEntry {
  return {
    ...parts[0],
    title: getUnsplitTitle(parts[0]),
    points: parts.reduce((sum, part) => sum + part.points, 0),
  };
}

export function getUnsplitTitle(entry: Pick<CreditEntry, 'title' | 'splitGroupId'>): string {
  return entry.splitGroupId ? entry.title.replace(PART_LABEL_PATTERN, '') : entry.title;
}

export function compareParts(first: CreditEntry, second: CreditEntry): number {
  return getPartNumber(first) - getPartNumber(second);
}

function getPartNumber({ title }: CreditEntry): number {
  return Number(PART_LABEL_PATTERN.exec(title)?.[1] ?? 1);
}

export function countParts(points: number): number {
  return Math.ceil(points / MAX_ENTRY_POINTS);
}

// The server counts the title's length in code points.
function appendPartLabel(title: string, partLabel: string): string {
  const codePoints = Array.from(title);
  const maxLength = MAX_LENGTHS.title - partLabel.length - 1;
  const shortenedTitle =
    codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : title;

  return `${shortenedTitle} ${partLabel}`;
}
