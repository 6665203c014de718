import { getCurrentCycle } from './cycle';
import { addDaysToDate, countDaysBetween, type DateString } from './dates';
import { listEntriesInRange, listEntriesWithoutCertificate } from './entryGroups';
import type { CreditEntry, Person } from './models';
import { calculateExpectedPoints, calculatePersonStatus, type PersonStatus } from './personStatus';
import { calculateCycleProgress, calculateShortfall, type CycleProgress } from './progress';

// The review of a portfolio takes up to 35 working days.
export const FILING_LEAD_DAYS = 90;

const DAYS_PER_MONTH = 365.25 / 12;

export interface Pace {
  /** The filing date, or the cycle's last day once the filing date has passed. */
  deadline: DateString;
  /** Undefined when less than a month is left. */
  pointsPerMonth: number | undefined;
}

export interface Readiness {
  progress: CycleProgress;
  status: PersonStatus;
  expectedPoints: number;
  programTarget: number;
  programShortfall: number;
  /** The fewest points that meet both targets: program points count toward each. */
  missingPoints: number;
  filingDate: DateString;
  /** Negative after the filing date. */
  daysUntilFiling: number;
  daysUntilEnd: number;
  /** Undefined when both targets are met or the cycle has ended. */
  pace: Pace | undefined;
  entriesWithoutCertificate: CreditEntry[];
}

/** `entries` are those of `person`. */
export function calculateReadiness(
  person: Person,
  entries: readonly CreditEntry[],
  today: DateString,
): Readiness {
  const progress = calculateCycleProgress(getCurrentCycle(person), entries, today);
  const programShortfall = calculateShortfall(person.programTarget, progress.programPoints);
  const missingPoints = Math.max(progress.shortfall, programShortfall);
  const filingDate = addDaysToDate(progress.endDate, -FILING_LEAD_DAYS);

  const firstStudyDate = progress.phase === 'notStarted' ? progress.startDate : today;
  const deadline = today <= filingDate ? filingDate : progress.endDate;
  const needsPace = missingPoints > 0 && progress.phase !== 'ended';

  return {
    progress,
    status: calculatePersonStatus(person, progress, today),
    expectedPoints: calculateExpectedPoints(progress, today),
    programTarget: person.programTarget,
    programShortfall,
    missingPoints,
    filingDate,
    daysUntilFiling: countDaysBetween(today, filingDate),
    daysUntilEnd: countDaysBetween(today, progress.endDate),
    pace: needsPace ? calculatePace(missingPoints, firstStudyDate, deadline) : undefined,
    entriesWithoutCertificate: listEntriesWithoutCertificate(listEntriesInRange(entries, progress)),
  };
}

function calculatePace(missingPoints: number, startDate: DateString, deadline: DateString): Pace {
  const monthCount = countDaysBetween(startDate, deadline) / DAYS_PER_MONTH;

  return {
    deadline,
    pointsPerMonth: monthCount >= 1 ? Math.ceil(missingPoints / monthCount) : undefined,
  };
}
