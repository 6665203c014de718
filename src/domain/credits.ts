import type { DateString } from './dates';
import { INTEGER_RANGES, MAX_LENGTHS } from './fieldLimits';
import type { Course, CreditEntry } from './models';
import { collapseWhitespace } from './text';

export const MAX_ENTRY_POINTS = INTEGER_RANGES.creditPoints.maximum;
export const MAX_PERSON_ENTRY_COUNT = 2000;

/** Completed training that is not recorded yet. Its points may exceed `MAX_ENTRY_POINTS`. */
export type CreditDraft = Omit<CreditEntry, 'id' | 'splitGroupId' | 'createdAt' | 'updatedAt'>;

export interface CreditEntryOptions {
  createId: () => string;
  /** Returns the title suffix of a split entry in the user's language, such as "(1 of 3)". */
  formatPartLabel: (partNumber: number, partCount: number) => string;
}

type CreditSummary = Pick<CreditEntry, 'personId' | 'title' | 'completedOn' | 'points'>;

const MAX_LISTED_PART_COUNT = 4;
const PART_LABEL_PATTERN = / \(\d+ \S+ \d+\)$/;

export function buildCourseCredit(
  course: Pick<Course, 'id' | 'title' | 'kind' | 'points' | 'endDate' | 'provider'>,
  personId: string,
  today: DateString,
): CreditDraft {
  return {
    personId,
    courseId: course.id,
    title: course.title,
    kind: course.kind,
    points: course.points,
    completedOn: course.endDate < today ? course.endDate : today,
    provider: course.provider,
  };
}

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

/** Returns one entry, or a split group if the draft has more points than an entry holds. */
export function buildCreditEntries(
  draft: CreditDraft,
  { createId, formatPartLabel }: CreditEntryOptions,
): CreditEntry[] {
  if (draft.points <= MAX_ENTRY_POINTS) {
    return [{ ...draft, id: createId() }];
  }

  const splitGroupId = createId();

  return splitPoints(draft.points).map((points, index, parts) => ({
    ...draft,
    id: createId(),
    splitGroupId,
    points,
    title: appendPartLabel(draft.title, formatPartLabel(index + 1, parts.length)),
    // A person can have only one entry for a course.
    courseId: index === 0 ? draft.courseId : null,
  }));
}

/** Lists the entries that are deleted together with `entry`, itself included. */
export function listSplitGroup(entries: readonly CreditEntry[], entry: CreditEntry): CreditEntry[] {
  return entry.splitGroupId
    ? entries.filter(({ splitGroupId }) => splitGroupId === entry.splitGroupId)
    : [entry];
}

export function getUnsplitTitle(entry: CreditEntry): string {
  return entry.splitGroupId ? entry.title.replace(PART_LABEL_PATTERN, '') : entry.title;
}

export function findCourseEntry(
  entries: readonly CreditEntry[],
  personId: string,
  courseId: string,
): CreditEntry | undefined {
  return entries.find((entry) => entry.personId === personId && entry.courseId === courseId);
}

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

function countParts(points: number): number {
  return Math.ceil(points / MAX_ENTRY_POINTS);
}

function getDuplicateKey({ personId, completedOn, points, title }: CreditSummary): string {
  const normalizedTitle = collapseWhitespace(title).toLowerCase().replaceAll('ё', 'е');

  return `${personId} ${completedOn} ${points} ${normalizedTitle}`;
}

function mergeSplitGroups(entries: readonly CreditEntry[]): Iterable<CreditSummary> {
  const groups = new Map<string, CreditSummary>();

  for (const entry of entries) {
    if (entry.splitGroupId) {
      groups.set(entry.splitGroupId, {
        ...entry,
        title: getUnsplitTitle(entry),
        points: entry.points + (groups.get(entry.splitGroupId)?.points ?? 0),
      });
    }
  }

  return groups.values();
}

// The server counts the title's length in code points.
function appendPartLabel(title: string, partLabel: string): string {
  const codePoints = Array.from(title);
  const maxLength = MAX_LENGTHS.title - partLabel.length - 1;
  const shortenedTitle =
    codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : title;

  return `${shortenedTitle} ${partLabel}`;
}
