import { calculateCycleEnd, type Cycle, getCurrentCycle } from './cycle';
import { addDaysToDate, type DateRange, type DateString } from './dates';
import { MAX_ITEM_COUNTS } from './fieldLimits';
import type { Person } from './models';

// A start further ahead than this is a mistyped year.
const MAX_DAYS_AHEAD = 365;

export interface CycleChange {
  /** The current cycle as it is kept in `Person.previousCycles`. */
  closedCycle: Cycle;
  newCycle: Cycle;
  /** The days between the two cycles, if there are any. */
  gap: DateRange | undefined;
  personChanges: Pick<Person, 'cycleStart' | 'previousCycles'>;
}

export function hasReachedCycleLimit(person: Person): boolean {
  return person.previousCycles.length >= MAX_ITEM_COUNTS.previousCycles;
}

/** Returns the dates on which the next cycle of `person` may start. */
export function getNewCycleStartRange(person: Person, today: DateString): DateRange {
  const laterDate = today > person.cycleStart ? today : person.cycleStart;

  return {
    startDate: addDaysToDate(person.cycleStart, 1),
    endDate: addDaysToDate(laterDate, MAX_DAYS_AHEAD),
  };
}

/** `startDate` must be within `getNewCycleStartRange`. */
export function buildCycleChange(person: Person, startDate: DateString): CycleChange {
  const currentCycle = getCurrentCycle(person);
  const dayBeforeStart = addDaysToDate(startDate, -1);
  const hasGap = currentCycle.endDate < dayBeforeStart;
  const closedCycle = hasGap ? currentCycle : { ...currentCycle, endDate: dayBeforeStart };

  return {
    closedCycle,
    newCycle: { ...currentCycle, startDate, endDate: calculateCycleEnd(startDate) },
    gap: hasGap
      ? { startDate: addDaysToDate(closedCycle.endDate, 1), endDate: dayBeforeStart }
      : undefined,
    personChanges: {
      cycleStart: startDate,
      previousCycles: [...person.previousCycles, closedCycle],
    },
  };
}
