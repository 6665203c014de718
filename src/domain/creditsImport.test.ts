import fc from 'fast-check';

import { buildCreditEntry, buildPerson } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';

import { planCreditsImport } from './creditsImport';
import type { CreditImportRow } from './importPlan';
import type { CreditEntry } from './models';
import { sumPoints } from './progress';

const TITLE = 'Неотложная помощь';
const person = buildPerson({
  displayLabel: 'Королёва Анна',
  employeeNumber: '7',
  cycleStart: '2023-03-15',
});

function planImport(
  cells: Partial<CreditImportRow>[],
  entries: CreditEntry[] = [],
  people = [person],
) {
  const rows = cells.map((overrides, index) => ({
    row: index + 2,
    displayLabel: person.displayLabel,
    title: TITLE,
    kind: 'program' as const,
    points: 36,
    completedOn: '2025-04-20',
    ...overrides,
  }));

  return planCreditsImport(rows, {
    people,
    entries,
    today: '2027-01-09',
    buildEntries: buildEnglishEntries,
    defaultKind: 'event',
  });
}

/** Returns the entries after importing one row. `entries` are those of at most one credit. */
function importRow(cells: Partial<CreditImportRow>, entries: CreditEntry[] = []): CreditEntry[] {
  const { createdRecords, updates } = planImport([cells], entries);

  return [...(updates[0]?.items ?? entries), ...createdRecords];
}

describe('importing again', () => {
  it.each([
    ['one entry', { points: 36 }],
    ['a split group', { points: 144 }],
    ['a split group with a shortened title', { points: 576, title: 'я'.repeat(500) }],
  ])('leaves %s unchanged', (_case, cells) => {
    expect(planImport([cells], importRow(cells)).results).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('ignores letter case and quotes in the title', () => {
    const plan = planImport([{ title: '«НЕОТЛОЖНАЯ ПОМОЩЬ»' }], importRow({}));

    expect(plan.results).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('adds the same title on another date', () => {
    expect(importRow({ completedOn: '2026-04-20' }, importRow({}))).toHaveLength(2);
  });

  it('keeps a kind that the row leaves blank', () => {
    expect(planImport([{ kind: undefined }], importRow({}))).toMatchObject({
      results: [{ outcome: 'unchanged' }],
      defaultKindCount: 0,
    });
  });

  it('keeps a provider that the row leaves blank', () => {
    expect(importRow({ points: 18 }, importRow({ provider: 'РМАНПО' }))).toMatchObject([
      { points: 18, provider: 'РМАНПО' },
    ]);
  });

  it('updates every part of a split group', () => {
    const entries = importRow({ points: 72, documentNumber: '0012' }, importRow({ points: 72 }));

    expect(entries).toMatchObject([{ documentNumber: '0012' }, { documentNumber: '0012' }]);
  });

  it('keeps the course and certificate of an entry that becomes a split group', () => {
    const links = { courseId: 'course', certificateUri: '/files/certificate' };
    const entries = importRow({}).map((entry) => ({ ...entry, ...links }));

    expect(importRow({ points: 72 }, entries)).toMatchObject([
      { ...links, id: entries[0]?.id, points: 50 },
      { ...links, courseId: null, points: 22 },
    ]);
  });

  it('merges a split group that fits one entry', () => {
    expect(importRow({ points: 36 }, importRow({ points: 144 }))).toMatchObject([
      { title: TITLE, points: 36 },
    ]);
  });

  it('holds the last imported points after any sequence of corrections', () => {
    const pointSequences = fc.array(fc.integer({ min: 1, max: 600 }), {
      minLength: 1,
      maxLength: 5,
    });

    const property = fc.property(pointSequences, (sequence) => {
      const entries = sequence.reduce<CreditEntry[]>(
        (stored, points) => importRow({ points }, stored),
        [],
      );

      expect(sumPoints(entries).earnedPoints).toBe(sequence.at(-1));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('finding the person', () => {
  const namesake = buildPerson({ displayLabel: person.displayLabel, employeeNumber: '8' });

  it('tells namesakes apart by number', () => {
    const plan = planImport([{ employeeNumber: '8' }], [], [person, namesake]);

    expect(plan.createdRecords).toMatchObject([{ personId: namesake.id }]);
  });

  it('needs no name beside a number', () => {
    const plan = planImport([{ displayLabel: undefined, employeeNumber: '7' }]);

    expect(plan.createdRecords).toMatchObject([{ personId: person.id }]);
  });

  it('reports namesakes without a number', () => {
    expect(planImport([{}], [], [person, namesake]).errors).toMatchObject([{ code: 'namesakes' }]);
  });

  it('reports two numbers for a profile that has none', () => {
    const plan = planImport(
      [{ employeeNumber: '1' }, { employeeNumber: '2' }],
      [],
      [{ ...person, employeeNumber: '' }],
    );

    expect(plan.errors).toMatchObject([{ code: 'namesakes' }, { code: 'namesakes' }]);
  });

  it('finds a person by surname and initial', () => {
    expect(planImport([{ displayLabel: 'Королёва А.' }]).createdRecords).toMatchObject([
      { personId: person.id },
    ]);
  });

  it('reports an initial that fits two people', () => {
    const people = [person, buildPerson({ displayLabel: 'Королёва Алла' })];

    expect(planImport([{ displayLabel: 'Королёва А.' }], [], people).errors).toMatchObject([
      { code: 'namesakes' },
    ]);
  });

  it('reports an unknown person', () => {
    expect(planImport([{ displayLabel: 'Орлов Павел' }]).errors).toMatchObject([
      { code: 'unknown_person', row: 2, value: 'Орлов Павел' },
    ]);
  });

  it.each(['Королёва Анна', 'Королёва А.'])(
    "reports another person's number beside %s",
    (displayLabel) => {
      const otherPerson = buildPerson({ employeeNumber: '9' });

      const plan = planImport([{ displayLabel, employeeNumber: '9' }], [], [person, otherPerson]);

      expect(plan.errors).toMatchObject([{ code: 'name_mismatch' }]);
    },
  );
});

describe('an employee with two specialties', () => {
  const secondProfile = { ...person, id: 'second', specialtyId: 'pharmacy' };

  it("gets the credit in the profile of the row's specialty", () => {
    const plan = planImport([{ specialtyIds: ['pharmacy'] }], [], [person, secondProfile]);

    expect(plan.createdRecords).toMatchObject([{ personId: 'second' }]);
  });

  it('is reported when the row names no specialty', () => {
    expect(planImport([{}], [], [person, secondProfile]).errors).toMatchObject([
      { code: 'several_specialties' },
    ]);
  });
});

it('splits more than 50 points', () => {
  expect(importRow({ points: 144 }).map(({ points }) => points)).toEqual([50, 50, 44]);
});

it('imports a credit that the file repeats once', () => {
  expect(planImport([{}, {}])).toMatchObject({
    results: [{ row: 2 }],
    errors: [{ code: 'repeated_credit', row: 3, firstRow: 2 }],
  });
});

it("rejects a date after the device's today", () => {
  expect(planImport([{ completedOn: '2027-01-10' }]).errors).toMatchObject([
    { code: 'future_date' },
  ]);
});

it('counts the credits dated outside every cycle', () => {
  expect(planImport([{}, { completedOn: '2023-03-14' }]).uncountedCreditCount).toBe(1);
});

it.each([
  [100, []],
  [101, [person]],
])('applies the entry limit to 1,998 entries and %i new points', (points, expected) => {
  const entries = Array.from({ length: 1998 }, () => buildCreditEntry({ personId: person.id }));

  expect(planImport([{ points }], entries).overLimitPeople).toEqual(expected);
});
