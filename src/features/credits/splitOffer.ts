import { MAX_ENTRY_POINTS, splitPoints } from '@/domain/credits';
import { INTEGER_RANGES } from '@/domain/fieldLimits';

const MAX_LISTED_PART_COUNT = 4;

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
    ? parts.join(' + ')
    : `${parts.length - 1} × ${MAX_ENTRY_POINTS} + ${parts.at(-1)}`;
}
