import {
  type Cycle,
  type CyclePhase,
  type CycleYear,
  getCyclePhase,
  listCycleYears,
} from './cycle';
import { type DateRange, type DateString, isDateInRange } from './dates';
import { listEntriesInRange } from './entryGroups';
import type { CreditEntry } from './models';

export interface PointTotals {
  earnedPoints: number;
  programPoints: number;
  eventPoints: number;
}

export interface YearProgress extends CycleYear, PointTotals {
  shortfall: number;
}

export interface CycleTotals extends Cycle, PointTotals {
  phase: CyclePhase;
  shortfall: number;
}

export interface CycleProgress extends CycleTotals {
  years: YearProgress[];
  /** Undefined unless `phase` is `active`. */
  currentYear: YearProgress | undefined;
}

export function calculateShortfall(target: number, earnedPoints: number): number {
  return Math.max(0, target - earnedPoints);
}

export function sumPointsInRange(entries: readonly CreditEntry[], range: DateRange): PointTotals {
  return sumPoints(listEntriesInRange(entries, range));
}

export function createPointTotals(): PointTotals {
  return { earnedPoints: 0, programPoints: 0, eventPoints: 0 };
}

export function addEntryPoints(totals: PointTotals, { kind, points }: CreditEntry): void {
  totals.earnedPoints += points;

  if (kind === 'program') {
    totals.programPoints += points;
  } else {
    totals.eventPoints += points;
  }
}

export function sumPoints(entries: readonly CreditEntry[]): PointTotals {
  const totals = createPointTotals();

  for (const entry of entries) {
    addEntryPoints(totals, entry);
  }

  return totals;
}

/** `totals` are those of the entries dated within `cycle`. */
export function buildCycleTotals(
  cycle: Cycle,
  totals: PointTotals,
  today: DateString,
): CycleTotals {
  return {
    ...cycle,
    ...totals,
    phase: getCyclePhase(cycle, today),
    shortfall: calculateShortfall(cycle.cycleTarget, totals.earnedPoints),
  };
}

/** `entries` are one person's. A year's surplus counts toward the cycle, not the next year. */
export function calculateCycleProgress(
  cycle: Cycle,
  entries: readonly CreditEntry[],
  today: DateString,
): CycleProgress {
  const years = listCycleYears(cycle).map((year): YearProgress => {
    const yearTotals = sumPointsInRange(entries, year);
    const shortfall = calculateShortfall(cycle.yearlyTarget, yearTotals.earnedPoints);

    return { ...year, ...yearTotals, shortfall };
  });

  return {
    ...buildCycleTotals(cycle, sumPointsInRange(entries, cycle), today),
    years,
    currentYear: years.find((year) => isDateInRange(today, year)),
  };
}
