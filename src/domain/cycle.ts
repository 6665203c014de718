import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

import {
  type DateRange,
  type DateString,
  isDateInRange,
  parseDateString,
  toDateString,
} from './dates';
import type { Person } from './models';

export const CYCLE_YEAR_COUNT = 5;

export interface Cycle extends DateRange {
  yearlyTarget: number;
  cycleTarget: number;
}

export interface CycleYear extends DateRange {
  /** From 1 to `CYCLE_YEAR_COUNT`. */
  yearNumber: number;
}

export type CyclePhase = 'notStarted' | 'active' | 'ended';

/** Returns the last day of a full cycle that starts on `cycleStart`. */
export function calculateCycleEnd(cycleStart: DateString): DateString {
  return calculateYearEnd(parseDateString(cycleStart), CYCLE_YEAR_COUNT);
}

export function getCurrentCycle(person: Person): Cycle {
  return {
    startDate: person.cycleStart,
    endDate: calculateCycleEnd(person.cycleStart),
    yearlyTarget: person.yearlyTarget,
    cycleTarget: person.cycleTarget,
  };
}

/** Lists the current cycle, then the previous ones from newest to oldest. */
export function listCycles(person: Person): Cycle[] {
  return [...person.previousCycles, getCurrentCycle(person)].reverse();
}

export function findCycle(person: Person, date: DateString): Cycle | undefined {
  return listCycles(person).find((cycle) => isDateInRange(date, cycle));
}

/** A cycle that ended early has fewer than five years, and its last year may be short. */
export function listCycleYears(cycle: DateRange): CycleYear[] {
  // Each bound is computed from the cycle start, so a 29 February start returns in a leap year.
  const cycleStart = parseDateString(cycle.startDate);

  const years = Array.from({ length: CYCLE_YEAR_COUNT }, (_, index): CycleYear => {
    const yearEnd = calculateYearEnd(cycleStart, index + 1);

    return {
      yearNumber: index + 1,
      startDate: toDateString(addYears(cycleStart, index)),
      endDate: yearEnd < cycle.endDate ? yearEnd : cycle.endDate,
    };
  });

  return years.filter((year) => year.startDate <= cycle.endDate);
}

/** Counts the years of the cycle that starts on `cycleStart` that ended before `today`. */
export function countCompletedYears(cycleStart: DateString, today: DateString): number {
  const yearDifference = parseInt(today, 10) - parseInt(cycleStart, 10);
  const anniversary = toDateString(addYears(parseDateString(cycleStart), yearDifference));
  const yearCount = anniversary <= today ? yearDifference : yearDifference - 1;

  return Math.min(Math.max(yearCount, 0), CYCLE_YEAR_COUNT);
}

export function getCyclePhase(cycle: DateRange, today: DateString): CyclePhase {
  if (today < cycle.startDate) {
    return 'notStarted';
  }

  return today > cycle.endDate ? 'ended' : 'active';
}

function calculateYearEnd(cycleStart: Date, yearNumber: number): DateString {
  return toDateString(subDays(addYears(cycleStart, yearNumber), 1));
}
