import {
  buildCreditChanges,
  getCreditKey,
  indexCredits,
  type StoredCredit,
} from './creditMatching';
import { createPersonResolver } from './creditRowMatching';
import { type CreditDraft, MAX_PERSON_ENTRY_COUNT } from './credits';
import { listCycles } from './cycle';
import { type DateString, isDateInRange } from './dates';
import { groupByPerson } from './grouping';
import { createEmptyPlan, type CreditImportRow, type ImportPlan } from './importPlan';
import type { CreditEntry, Person } from './models';

export interface CreditsImportContext {
  people: readonly Person[];
  entries: readonly CreditEntry[];
  today: DateString;
  buildEntries: (draft: CreditDraft) => CreditEntry[];
}

type CreditChanges = ImportPlan<CreditEntry, CreditDraft>;

export interface CreditsImportPlan extends CreditChanges {
  /** The people who would have more than `MAX_PERSON_ENTRY_COUNT` entries. */
  overLimitPeople: Person[];
  /** How many added credits are dated outside every cycle of their person. */
  uncountedCreditCount: number;
}

export function planCreditsImport(
  rows: readonly CreditImportRow[],
  context: CreditsImportContext,
): CreditsImportPlan {
  const plan = createEmptyPlan<CreditEntry, CreditDraft>();
  const resolvePerson = createPersonResolver(rows, context.people);
  const storedCredits = indexCredits(context.entries);
  const firstRowByKey = new Map<string, number>();

  for (const importRow of rows) {
    const { row, displayLabel, employeeNumber, ...cells } = importRow;
    const personOrError = resolvePerson(importRow);

    if ('code' in personOrError) {
      plan.errors.push(personOrError);
      continue;
    }

    const draft = { ...cells, personId: personOrError.id };
    const key = getCreditKey(draft);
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
      addCreditToPlan(plan, row, draft, storedCredits.get(key) ?? [], context);
    }
  }

  return {
    ...plan,
    overLimitPeople: listOverLimitPeople(plan, context),
    uncountedCreditCount: countUncountedCredits(plan, context.people),
  };
}

function addCreditToPlan(
  plan: CreditChanges,
  row: number,
  draft: CreditDraft,
  matches: readonly StoredCredit[],
  { buildEntries }: CreditsImportContext,
): void {
  const credit = matches.find(({ values }) => values.points === draft.points) ?? matches[0];

  if (!credit) {
    plan.createdRecords.push(...buildEntries(draft));
    plan.results.push({ row, outcome: 'added', previous: undefined, next: draft });

    return;
  }

  const next = { ...credit.values, ...draft, title: credit.values.title };
  const { createdRecords, updates, deletedIds } = buildCreditChanges(credit, next, buildEntries);
  const isChanged = createdRecords.length + updates.length + deletedIds.length > 0;

  plan.createdRecords.push(...createdRecords);
  plan.updates.push(...updates);
  plan.deletedIds.push(...deletedIds);
  plan.results.push({
    row,
    outcome: isChanged ? 'changed' : 'unchanged',
    previous: credit.values,
    next,
  });
}

function listOverLimitPeople(
  plan: CreditChanges,
  { people, entries }: CreditsImportContext,
): Person[] {
  const deletedIds = new Set(plan.deletedIds);
  const keptEntries = entries.filter(({ id }) => !deletedIds.has(id));
  const entriesByPerson = groupByPerson([...keptEntries, ...plan.createdRecords]);

  return people.filter(({ id }) => (entriesByPerson.get(id)?.length ?? 0) > MAX_PERSON_ENTRY_COUNT);
}

function countUncountedCredits(plan: CreditChanges, people: readonly Person[]): number {
  const cyclesByPerson = new Map(people.map((person) => [person.id, listCycles(person)]));

  function isCounted({ personId, completedOn }: CreditDraft): boolean {
    return (cyclesByPerson.get(personId) ?? []).some((cycle) => isDateInRange(completedOn, cycle));
  }

  return plan.results.filter(({ outcome, next }) => outcome === 'added' && !isCounted(next)).length;
}
