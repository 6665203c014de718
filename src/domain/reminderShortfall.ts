import { getCurrentCycle } from './cycle';
import { addDaysToDate, type DateRange, type DateString } from './dates';
import type { CreditEntry, Person } from './models';
import { AT_RISK_DAYS_LEFT, calculatePersonStatus } from './personStatus';
import { calculateCycleProgress } from './progress';

/** What a `points` notification states. At least one of the two figures is above zero. */
export interface StatedShortfall {
  yearPoints: number;
  yearEnd: DateString;
  /** Zero unless the person is Behind or At risk. */
  cyclePoints: number;
  cycleEnd: DateString;
}

export interface ShortfallRange extends DateRange {
  shortfall: StatedShortfall;
}

/**
 * Splits the current cycle into the date ranges in which the shortfall stays the same, given
 * `entries`. Days without a shortfall are in no range.
 */
export function listShortfallRanges(
  person: Person,
  entries: readonly CreditEntry[],
): ShortfallRange[] {
  const progress = calculateCycleProgress(getCurrentCycle(person), entries, person.cycleStart);

  // Without new entries, the status changes only when a year starts and on this date.
  const atRiskDate = addDaysToDate(progress.endDate, -AT_RISK_DAYS_LEFT);

  const ranges = progress.years.flatMap((year) =>
    splitRange(year, atRiskDate).map((range): ShortfallRange => {
      const status = calculatePersonStatus(person, progress, range.startDate);

      return {
        ...range,
        shortfall: {
          yearPoints: year.shortfall,
          yearEnd: year.endDate,
          cyclePoints: status === 'behind' || status === 'atRisk' ? progress.shortfall : 0,
          cycleEnd: progress.endDate,
        },
      };
    }),
  );

  return ranges.filter(({ shortfall }) => shortfall.yearPoints > 0 || shortfall.cyclePoints > 0);
}

function splitRange({ startDate, endDate }: DateRange, splitDate: DateString): DateRange[] {
  if (splitDate <= startDate || splitDate > endDate) {
    return [{ startDate, endDate }];
  }

  return [
    { startDate, endDate: addDaysToDate(splitDate, -1) },
    { startDate: splitDate, endDate },
  ];
}
