import { getCurrentCycle } from './cycle';
import { type DateString, isDateInRange } from './dates';
import type { CreditEntry, Person } from './models';
import { calculatePersonStatus, PERSON_STATUSES, type PersonStatus } from './personStatus';
import {
  addEntryPoints,
  buildCycleTotals,
  calculateShortfall,
  createPointTotals,
  type CycleTotals,
} from './progress';
import { compareCodeUnits } from './text';

export interface StaffMember {
  person: Person;
  status: PersonStatus;
  /** Of the current cycle. */
  totals: CycleTotals;
  programShortfall: number;
}

export type StatusCounts = Record<PersonStatus, number>;

/** Orders by status, then by the nearest cycle end, then by the largest shortfall. */
export function listStaffByUrgency(
  people: readonly Person[],
  entries: readonly CreditEntry[],
  today: DateString,
): StaffMember[] {
  const accumulators = new Map(
    people.map((person) => [
      person.id,
      { person, cycle: getCurrentCycle(person), points: createPointTotals() },
    ]),
  );

  // One pass is faster than grouping the entries by person and summing each group.
  for (const entry of entries) {
    const accumulator = accumulators.get(entry.personId);

    if (accumulator && isDateInRange(entry.completedOn, accumulator.cycle)) {
      addEntryPoints(accumulator.points, entry);
    }
  }

  return Array.from(accumulators.values())
    .map(({ person, cycle, points }) =>
      buildStaffMember(person, buildCycleTotals(cycle, points, today), today),
    )
    .sort(compareUrgency);
}

export function countByStatus(staff: readonly StaffMember[]): StatusCounts {
  const counts = { expired: 0, atRisk: 0, behind: 0, noRecords: 0, onTrack: 0, complete: 0 };

  for (const { status } of staff) {
    counts[status] += 1;
  }

  return counts;
}

function buildStaffMember(person: Person, totals: CycleTotals, today: DateString): StaffMember {
  return {
    person,
    totals,
    status: calculatePersonStatus(person, totals, today),
    programShortfall: calculateShortfall(person.programTarget, totals.programPoints),
  };
}

function compareUrgency(first: StaffMember, second: StaffMember): number {
  return (
    PERSON_STATUSES.indexOf(first.status) - PERSON_STATUSES.indexOf(second.status) ||
    compareCodeUnits(first.totals.endDate, second.totals.endDate) ||
    second.totals.shortfall - first.totals.shortfall ||
    compareCodeUnits(first.person.displayLabel, second.person.displayLabel)
  );
}
