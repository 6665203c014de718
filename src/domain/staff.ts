import { getCurrentCycle } from './cycle';
import type { DateString } from './dates';
import { compareCodeUnits } from './entryGroups';
import { groupByPerson } from './groupByPerson';
import type { CreditEntry, Person } from './models';
import { calculatePersonStatus, PERSON_STATUSES, type PersonStatus } from './personStatus';
import { calculateCycleTotals, calculateShortfall, type CycleTotals } from './progress';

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
  const entriesByPerson = groupByPerson(entries);

  return people
    .map((person) => buildStaffMember(person, entriesByPerson.get(person.id) ?? [], today))
    .sort(compareUrgency);
}

export function countByStatus(staff: readonly StaffMember[]): StatusCounts {
  const counts = { expired: 0, atRisk: 0, behind: 0, noRecords: 0, onTrack: 0, complete: 0 };

  for (const { status } of staff) {
    counts[status] += 1;
  }

  return counts;
}

function buildStaffMember(
  person: Person,
  entries: readonly CreditEntry[],
  today: DateString,
): StaffMember {
  const totals = calculateCycleTotals(getCurrentCycle(person), entries, today);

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
