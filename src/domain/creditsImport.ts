import { getCreditKey, indexCredits } from './creditMatching';
import { createPersonResolver } from './creditRowMatching';
import { convertToDraft, type CreditDraft, MAX_PERSON_ENTRY_COUNT } from './credits';
import { listCycles } from './cycle';
import { type DateString, isDateInRange } from './dates';
import { groupBy, groupByPerson } from './grouping';
import { buildUpdate, createEmptyPlan, type CreditImportRow, type ImportPlan } from './importPlan';
import type { CourseKind, CreditEntry, Person } from './models';
import { countParts, type CreditEntryBuilder } from './splitGroups';

export interface CreditsImportContext {
  people: readonly Person[];
  entries: readonly CreditEntry[];
  today: DateString;
  buildEntries: CreditEntryBuilder;
  /** The kind of the new credits whose rows give none. */
  defaultKind: CourseKind;
}

type CreditChanges = ImportPlan<CreditEntry, CreditDraft>;

export interface CreditsImportPlan extends CreditChanges {
  /** The people who would have more than `MAX_PERSON_ENTRY_COUNT` entries. */
  overLimitPeople: Person[];
  /** How many added credits are dated outside every cycle of their person. */
  uncountedCreditCount: number;
  /** How many added credits took `defaultKind`. */
  defaultKindCount: number;
}

export function planCreditsImport(
  rows: readonly CreditImportRow[],
  context: CreditsImportContext,
): CreditsImportPlan {
  const plan = createEmptyPlan<CreditEntry, CreditDraft>();
  const resolvePerson = createPersonResolver(rows, context.people);
  const storedCredits = indexCredits(context.entries);
  const firstRowByKey = new Map<string, number>();
  let defaultKindCount = 0;

  for (const importRow of rows) {
    const { row, displayLabel, employeeNumber, specialtyIds, ...cells } = importRow;
    const personOrError = resolvePerson(importRow);

    if ('code' in personOrError) {
      plan.errors.push(personOrError);
      continue;
    }

    const values = { ...cells, personId: personOrError.id };
    const key = getCreditKey(values);
    const matches = storedCredits.get(key) ?? [];
    const credit = matches.find(({ points }) => points === values.points) ?? matches[0];
    const draft = { ...values, kind: values.kind ?? credit?.kind ?? context.defaultKind };
    const firstRow = firstRowByKey.get(key);

    if (draft.completedOn > context.today) {
      plan.errors.push({ code: 'future_date', row, field: 'completedOn' });
    } else if (firstRow !== undefined) {
      plan.errors.push({
        code: 'repeated_credit',
        row,
        field: 'title',
        value: draft.title,
        firstRow,
      });
    } else {
      firstRowByKey.set(key, row);
      defaultKindCount += values.kind || credit ? 0 : 1;
      addCreditToPlan(plan, row, draft, credit, context);
    }
  }

  return {
    ...plan,
    defaultKindCount,
    overLimitPeople: listOverLimitPeople(plan, context),
    uncountedCreditCount: countUncountedCredits(plan, context.people),
  };
}

function addCreditToPlan(
  plan: CreditChanges,
  row: number,
  draft: CreditDraft,
  credit: CreditEntry | undefined,
  { buildEntries }: CreditsImportContext,
): void {
  if (!credit) {
    plan.createdRecords.push(...buildEntries(draft));
    plan.results.push({ row, outcome: 'added', previous: undefined, next: draft });

    return;
  }

  const { kind, points, provider, documentNumber } = draft;
  const update = buildUpdate(credit, { kind, points, provider, documentNumber });
  const previous = convertToDraft(credit);
  const next = { ...previous, ...update?.changes };

  if (update) {
    plan.updates.push({ ...update, items: buildEntries(next, credit.id) });
  }

  plan.results.push({ row, outcome: update ? 'changed' : 'unchanged', previous, next });
}

function listOverLimitPeople(
  plan: CreditChanges,
  { people, entries }: CreditsImportContext,
): Person[] {
  const entriesByPerson = groupByPerson(entries);
  const resultsByPerson = groupBy(plan.results, ({ next }) => next.personId);

  function countEntries(personId: string): number {
    return (resultsByPerson.get(personId) ?? []).reduce(
      (count, { previous, next }) =>
        count + countParts(next.points) - countParts(previous?.points ?? 0),
      entriesByPerson.get(personId)?.length ?? 0,
    );
  }

  return people.filter(({ id }) => countEntries(id) > MAX_PERSON_ENTRY_COUNT);
}

function countUncountedCredits(plan: CreditChanges, people: readonly Person[]): number {
  const cyclesByPerson = new Map(people.map((person) => [person.id, listCycles(person)]));

  function isCounted({ personId, completedOn }: CreditDraft): boolean {
    return (cyclesByPerson.get(personId) ?? []).some((cycle) => isDateInRange(completedOn, cycle));
  }

  return plan.results.filter(({ outcome, next }) => outcome === 'added' && !isCounted(next)).length;
}
