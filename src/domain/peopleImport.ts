import { type DateString, isDateInRange } from './dates';
import { groupBy } from './grouping';
import {
  buildUpdate,
  createEmptyPlan,
  type ImportError,
  type ImportPlan,
  type PersonImportRow,
} from './importPlan';
import type { EducationLevel, Person, Specialty } from './models';
import { buildCycleChange, getNewCycleStartRange, hasReachedCycleLimit } from './newCycle';
import { getDefaultTargets, PERSON_LIMITS } from './people';
import { buildAmbiguityError } from './personMatching';
import { type MatchedRow, matchPersonRows } from './personRowMatching';

export type CycleAnswer = 'correction' | 'newCycle';

export interface PeopleImportContext {
  people: readonly Person[];
  specialties: readonly Specialty[];
  today: DateString;
  createId: () => string;
  /** By `LevelQuestion.specialtyId`. */
  levelAnswers: Readonly<Record<string, EducationLevel>>;
  /** By person id. */
  cycleAnswers: Readonly<Record<string, CycleAnswer>>;
}

/** A specialty that exists at both levels, for the new people whose rows give no level. */
export interface LevelQuestion {
  specialtyId: string;
  rowCount: number;
}

/** A person whose cycle start the file moves forward. */
export interface CycleQuestion {
  person: Person;
  cycleStart: DateString;
}

/** The plan is provisional until every question has an answer. */
export interface PeopleImportPlan extends ImportPlan<Person> {
  levelQuestions: LevelQuestion[];
  cycleQuestions: CycleQuestion[];
  /** How many people the account would have beyond its limit. */
  excessCount: number;
}

export function planPeopleImport(
  rows: readonly PersonImportRow[],
  context: PeopleImportContext,
): PeopleImportPlan {
  const plan = createEmptyPlan<Person>();
  const matchedRows = matchPersonRows(rows, context.people);

  for (const matchedRow of matchedRows) {
    addRowToPlan(plan, matchedRow, context);
  }

  const identifiedRows = matchedRows.filter(({ ambiguousField }) => !ambiguousField);
  const personCount = context.people.length + plan.createdRecords.length;

  return {
    ...plan,
    levelQuestions: listLevelQuestions(identifiedRows),
    cycleQuestions: identifiedRows.flatMap(({ row: { cycleStart }, person }) =>
      person && cycleStart > person.cycleStart ? [{ person, cycleStart }] : [],
    ),
    excessCount: Math.max(0, personCount - PERSON_LIMITS.hr),
  };
}

function addRowToPlan(
  plan: ImportPlan<Person>,
  { row, person, ambiguousField }: MatchedRow,
  context: PeopleImportContext,
): void {
  const specialty = findSpecialty(row, person, context);
  const error = ambiguousField
    ? buildAmbiguityError(row, ambiguousField)
    : person && findCycleError(row, person, context);

  if (error || !specialty) {
    plan.errors.push(error ?? { code: 'unknown_specialty', row: row.row, field: 'specialtyId' });

    return;
  }

  const { row: rowNumber, specialtyIds, ...cells } = row;
  const values = { ...cells, specialtyId: specialty.id, educationLevel: specialty.educationLevel };

  if (!person) {
    const next = {
      ...getDefaultTargets(specialty),
      ...values,
      id: context.createId(),
      previousCycles: [],
    };

    plan.createdRecords.push(next);
    plan.results.push({ row: rowNumber, outcome: 'added', previous: undefined, next });

    return;
  }

  const update = buildUpdate(person, {
    ...values,
    ...getCycleValues(row, person, context),
    // A matched number can differ only in its form, such as leading zeros that Excel dropped.
    employeeNumber: person.employeeNumber || row.employeeNumber,
  });

  if (update) {
    plan.updates.push(update);
  }

  plan.results.push({
    row: rowNumber,
    outcome: update ? 'changed' : 'unchanged',
    previous: person,
    next: { ...person, ...update?.changes },
  });
}

/** A row without a level keeps an existing person's. */
function findSpecialty(
  row: PersonImportRow,
  person: Person | undefined,
  { specialties, levelAnswers }: PeopleImportContext,
): Specialty | undefined {
  const candidates = specialties.filter(({ id }) => row.specialtyIds.includes(id));
  const level = person?.educationLevel ?? levelAnswers[getFirstSpecialtyId(row)];

  return candidates.find(({ educationLevel }) => educationLevel === level) ?? candidates[0];
}

function listLevelQuestions(matchedRows: readonly MatchedRow[]): LevelQuestion[] {
  const rows = matchedRows.filter(({ row, person }) => !person && row.specialtyIds.length > 1);
  const rowsBySpecialty = groupBy(rows, ({ row }) => getFirstSpecialtyId(row));

  return [...rowsBySpecialty].map(([specialtyId, group]) => ({
    specialtyId,
    rowCount: group.length,
  }));
}

function getFirstSpecialtyId(row: PersonImportRow): string {
  return [...row.specialtyIds].sort()[0] ?? '';
}

function startsNewCycle(
  row: PersonImportRow,
  person: Person,
  context: PeopleImportContext,
): boolean {
  return row.cycleStart > person.cycleStart && context.cycleAnswers[person.id] === 'newCycle';
}

/** True for a file that was written before the person started a new cycle. */
function namesPreviousCycle(row: PersonImportRow, person: Person): boolean {
  return person.previousCycles.some(({ startDate }) => startDate === row.cycleStart);
}

function getCycleValues(
  row: PersonImportRow,
  person: Person,
  context: PeopleImportContext,
): Partial<Person> {
  if (startsNewCycle(row, person, context)) {
    return buildCycleChange(person, row.cycleStart).personChanges;
  }

  return { cycleStart: namesPreviousCycle(row, person) ? person.cycleStart : row.cycleStart };
}

function findCycleError(
  row: PersonImportRow,
  person: Person,
  context: PeopleImportContext,
): ImportError | undefined {
  const location = { row: row.row, field: 'cycleStart' } as const;

  if (startsNewCycle(row, person, context)) {
    const isAllowed =
      !hasReachedCycleLimit(person) &&
      isDateInRange(row.cycleStart, getNewCycleStartRange(person, context.today));

    return isAllowed ? undefined : { ...location, code: 'new_cycle_unavailable' };
  }

  const hasOverlap = person.previousCycles.some(({ endDate }) => row.cycleStart <= endDate);

  return hasOverlap && !namesPreviousCycle(row, person)
    ? { ...location, code: 'cycle_overlap' }
    : undefined;
}
