import { countCompletedYears } from './cycle';
import { countDaysBetween, type DateString } from './dates';
import type { Person } from './models';
import type { CycleTotals } from './progress';

/** From the most urgent to the least. */
export const PERSON_STATUSES = [
  'expired',
  'atRisk',
  'behind',
  'noRecords',
  'onTrack',
  'complete',
] as const;

export type PersonStatus = (typeof PERSON_STATUSES)[number];

export const AT_RISK_DAYS_LEFT = 180;

/** Returns the yearly target times the number of cycle years that ended before `today`. */
export function calculateExpectedPoints(progress: CycleTotals, today: DateString): number {
  return progress.yearlyTarget * countCompletedYears(progress.startDate, today);
}

/** `progress` is that of the person's current cycle. The first rule that matches decides. */
export function calculatePersonStatus(
  person: Person,
  progress: CycleTotals,
  today: DateString,
): PersonStatus {
  if (progress.phase === 'ended') {
    return 'expired';
  }
  if (progress.shortfall === 0 && progress.programPoints >= person.programTarget) {
    return 'complete';
  }
  if (countDaysBetween(today, progress.endDate) <= AT_RISK_DAYS_LEFT) {
    return 'atRisk';
  }

  const expectedPoints = calculateExpectedPoints(progress, today);

  if (progress.earnedPoints === 0 && expectedPoints > 0) {
    return 'noRecords';
  }
  if (expectedPoints - progress.earnedPoints >= progress.yearlyTarget) {
    return 'atRisk';
  }

  return progress.earnedPoints < expectedPoints ? 'behind' : 'onTrack';
}
