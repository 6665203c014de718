import { type AttachmentRecord, getAttachedFileUri } from './attachments';
import { type Cycle, type CycleYear, getCurrentCycle, listCycles, listCycleYears } from './cycle';
import type { DateString } from './dates';
import { listEntriesInRange, listUncountedEntries, sortEntriesByDate } from './entryGroups';
import type { CreditEntry, EducationRecord, Person } from './models';
import { type PointTotals, sumPoints } from './progress';
import { mergeSplitGroups } from './splitGroups';
import { compareCodeUnits } from './text';

interface TargetedYear extends CycleYear {
  target: number;
}

export type PortfolioPeriod = { id: string } & (
  | ({ type: 'currentCycle' | 'previousCycle'; target: number } & Cycle)
  | ({ type: 'year' } & TargetedYear)
  | { type: 'all' }
);

export interface PortfolioYear extends TargetedYear, PointTotals {
  entries: CreditEntry[];
}

/** One file, however many records share it. `title` and `date` are those of the first record. */
export interface PortfolioAttachment {
  fileUri: string;
  /** Counts from 1, in the order of the portfolio. */
  fileNumber: number;
  source: 'certificates' | 'education';
  title: string;
  date: DateString;
}

/** Every list is ordered from oldest to newest. A split group is one entry, as on its certificate. */
export interface Portfolio {
  person: Person;
  period: PortfolioPeriod;
  totals: PointTotals;
  years: PortfolioYear[];
  /** Entries outside every cycle. Only the period `all` has them. */
  uncountedEntries: CreditEntry[];
  /** The entries of `years`, then `uncountedEntries`. */
  entries: CreditEntry[];
  education: EducationRecord[];
  attachments: PortfolioAttachment[];
}

/** Lists the current cycle, its started years, the previous cycles, and the period `all`. */
export function listPortfolioPeriods(
  person: Person,
  today: DateString,
): [PortfolioPeriod, ...PortfolioPeriod[]] {
  const currentCycle = getCurrentCycle(person);
  const previousCycles = listCycles(person).slice(1);
  const startedYears = listTargetedYears(currentCycle).filter((year) => year.startDate <= today);

  return [
    buildCyclePeriod('currentCycle', currentCycle),
    ...startedYears
      .reverse()
      .map((year): PortfolioPeriod => ({ ...year, type: 'year', id: `year:${year.startDate}` })),
    ...previousCycles.map((cycle) => buildCyclePeriod('previousCycle', cycle)),
    { type: 'all', id: 'all' },
  ];
}

/** `records` are those of `person`. Education belongs to every period. */
export function buildPortfolio(
  person: Person,
  period: PortfolioPeriod,
  records: { entries: readonly CreditEntry[]; education: readonly EducationRecord[] },
): Portfolio {
  const sortedEntries = sortEntriesByDate(mergeSplitGroups(records.entries), 'ascending');
  const years = listPeriodYears(person, period).map((year): PortfolioYear => {
    const yearEntries = listEntriesInRange(sortedEntries, year);

    return { ...year, ...sumPoints(yearEntries), entries: yearEntries };
  });

  const countedEntries = years.flatMap((year) => year.entries);
  const uncountedEntries = period.type === 'all' ? listUncountedEntries(sortedEntries, person) : [];
  const entries = [...countedEntries, ...uncountedEntries];
  const education = [...records.education].sort((first, second) =>
    compareCodeUnits(first.issuedOn, second.issuedOn),
  );

  return {
    person,
    period,
    totals: sumPoints(countedEntries),
    years,
    uncountedEntries,
    entries,
    education,
    attachments: listAttachments([...entries, ...education]),
  };
}

function buildCyclePeriod(type: 'currentCycle' | 'previousCycle', cycle: Cycle): PortfolioPeriod {
  return { ...cycle, type, id: `cycle:${cycle.startDate}`, target: cycle.cycleTarget };
}

function listTargetedYears(cycle: Cycle): TargetedYear[] {
  return listCycleYears(cycle).map((year) => ({ ...year, target: cycle.yearlyTarget }));
}

function listPeriodYears(person: Person, period: PortfolioPeriod): TargetedYear[] {
  switch (period.type) {
    case 'all':
      return listCycles(person).reverse().flatMap(listTargetedYears);
    case 'year':
      return [period];
    default:
      return listTargetedYears(period);
  }
}

function listAttachments(records: AttachmentRecord[]): PortfolioAttachment[] {
  const attachments = new Map<string, PortfolioAttachment>();

  for (const record of records) {
    const fileUri = getAttachedFileUri(record);
    const isEducation = 'issuedOn' in record;

    if (fileUri && !attachments.has(fileUri)) {
      attachments.set(fileUri, {
        fileUri,
        fileNumber: attachments.size + 1,
        source: isEducation ? 'education' : 'certificates',
        title: record.title,
        date: isEducation ? record.issuedOn : record.completedOn,
      });
    }
  }

  return [...attachments.values()];
}
