import type { RecordIdentity } from '@/api/writes';
import { findCourseEntry } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

import type { WriteFailure } from './queuedWrite';

/**
 * Finds the item for which the server rejected a whole PUT of `items`, if `failure` identifies one.
 * `acceptedEntries` are the entries that count toward totals.
 */
export function findRejectedItem(
  items: readonly RecordIdentity[],
  failure: WriteFailure,
  acceptedEntries: readonly CreditEntry[],
): RecordIdentity | undefined {
  if (failure.code === 'already_recorded') {
    return (items as readonly CreditEntry[]).find(({ id, personId, courseId }) => {
      const entry = courseId ? findCourseEntry(acceptedEntries, personId, courseId) : undefined;

      return entry !== undefined && entry.id !== id;
    });
  }

  const fieldPaths = Object.keys(failure.fields ?? {});

  return items.find((_, index) => fieldPaths.some((path) => path.startsWith(`items.${index}.`)));
}
