import { randomUUID } from 'node:crypto';

import { buildPerson, buildSpecialty } from '@test/builders';

import type { PersonImportRow } from './importPlan';
import type { Person } from './models';
import { type PeopleImportContext, planPeopleImport } from './peopleImport';

const NAME = 'Королёва Анна';
const CYCLE_START = '2023-03-15';
const PHARMACY_IDS = ['pharmacy', 'pharmacy-secondary'];

const specialties = [
  buildSpecialty(),
  buildSpecialty({ id: 'pharmacy' }),
  buildSpecialty({
    id: 'pharmacy-secondary',
    educationLevel: 'secondary',
    yearlyTarget: 30,
    cycleTarget: 150,
  }),
];

function buildAnna(overrides: Partial<Person> = {}) {
  return buildPerson({ displayLabel: NAME, cycleStart: CYCLE_START, ...overrides });
}

function planImport(
  cells: Partial<PersonImportRow>[],
  people: Person[] = [],
  answers: Partial<PeopleImportContext> = {},
) {
  const rows = cells.map((overrides, index) => ({
    row: index + 2,
    displayLabel: NAME,
    specialtyIds: ['cardiology'],
    cycleStart: CYCLE_START,
    ...overrides,
  }));

  return planPeopleImport(rows, {
    people,
    specialties,
    today: '2027-01-09',
    createId: randomUUID,
    levelAnswers: {},
    cycleAnswers: {},
    ...answers,
  });
}

function listChanges(plan: ReturnType<typeof planImport>) {
  return plan.updates.map(({ changes }) => changes);
}

describe('matching', () => {
  it('changes nothing when the same rows are imported again', () => {
    const cells = [
      { employeeNumber: '1' },
      { employeeNumber: '2' },
      { displayLabel: 'Орлов Павел' },
    ];

    const { results } = planImport(cells, planImport(cells).createdRecords);

    expect(results.map(({ outcome }) => outcome)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('renames the person who has the employee number', () => {
    const plan = planImport(
      [{ employeeNumber: '7', displayLabel: 'Орлова Анна' }],
      [buildAnna({ employeeNumber: '7' })],
    );

    expect(listChanges(plan)).toEqual([{ displayLabel: 'Орлова Анна' }]);
  });

  it('keeps the leading zeros of a number that Excel shortened', () => {
    const plan = planImport([{ employeeNumber: '42' }], [buildAnna({ employeeNumber: '0042' })]);

    expect(plan.results).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it.each(['КОРОЛЕВА АННА', 'Анна Королёва'])('matches the name "%s"', (displayLabel) => {
    const person = buildAnna();

    expect(planImport([{ displayLabel }], [person]).results).toMatchObject([{ previous: person }]);
  });

  it('gives a number to a person who had none', () => {
    expect(listChanges(planImport([{ employeeNumber: '7' }], [buildAnna()]))).toEqual([
      { employeeNumber: '7' },
    ]);
  });

  it('adds a namesake who has another number', () => {
    const plan = planImport([{ employeeNumber: '8' }], [buildAnna({ employeeNumber: '7' })]);

    expect(plan.results).toMatchObject([{ outcome: 'added' }]);
  });

  it('erases nothing for blank cells', () => {
    const person = buildAnna({ department: 'Терапия', employeeNumber: '7', yearlyTarget: 40 });

    expect(planImport([{}], [person]).results).toMatchObject([
      { outcome: 'unchanged', next: person },
    ]);
  });

  it('takes zero as a course target', () => {
    expect(listChanges(planImport([{ programTarget: 0 }], [buildAnna()]))).toEqual([
      { programTarget: 0 },
    ]);
  });

  it.each([
    ['two rows share a name', [{}, {}], []],
    ['two people share the name', [{}], [buildAnna(), buildAnna()]],
    [
      'two numbered rows fit one person',
      [{ employeeNumber: '1' }, { employeeNumber: '2' }],
      [buildAnna()],
    ],
  ])('reports namesakes when %s', (_case, cells, people) => {
    expect(planImport(cells, people)).toMatchObject({
      results: [],
      errors: cells.map(() => ({ code: 'namesakes', value: NAME })),
    });
  });

  it('reports each row of a repeated employee number', () => {
    const plan = planImport([
      { employeeNumber: '7' },
      { employeeNumber: '7', displayLabel: 'Орлов Павел' },
    ]);

    expect(plan.errors).toMatchObject([
      { code: 'shared_number', row: 2 },
      { code: 'shared_number', row: 3 },
    ]);
  });
});

describe('short names', () => {
  const FULL_NAME = 'Королёва Анна Сергеевна';

  it('completes the name of a person with the same specialty and cycle start', () => {
    expect(listChanges(planImport([{ displayLabel: FULL_NAME }], [buildAnna()]))).toEqual([
      { displayLabel: FULL_NAME },
    ]);
  });

  it('adds a person whose cycle start differs', () => {
    const plan = planImport([{ displayLabel: FULL_NAME, cycleStart: '2024-01-01' }], [buildAnna()]);

    expect(plan.results).toMatchObject([{ outcome: 'added' }]);
  });

  it('keeps a full name when the file has initials', () => {
    const plan = planImport(
      [{ displayLabel: 'Королёва А.С.' }],
      [buildAnna({ displayLabel: FULL_NAME })],
    );

    expect(plan.results).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('reports an initial that fits two people', () => {
    const people = [buildAnna(), buildAnna({ displayLabel: 'Королёва Алла' })];

    expect(planImport([{ displayLabel: 'Королёва А.' }], people).errors).toMatchObject([
      { code: 'namesakes' },
    ]);
  });

  it('tells apart initials in another order', () => {
    const plan = planImport([
      { displayLabel: 'Королёва А. С.' },
      { displayLabel: 'Королёва С. А.' },
    ]);

    expect(plan.createdRecords).toHaveLength(2);
  });
});

describe('an employee with two specialties', () => {
  const cells = [{ employeeNumber: '7' }, { employeeNumber: '7', specialtyIds: ['pharmacy'] }];

  it('gets a profile for each', () => {
    expect(planImport(cells).createdRecords).toMatchObject([
      { specialtyId: 'cardiology' },
      { specialtyId: 'pharmacy' },
    ]);
  });

  it('is unchanged by a second import', () => {
    expect(planImport(cells, planImport(cells).createdRecords).results).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'unchanged' },
    ]);
  });

  it.each(['7', ''])(
    'keeps the first profile, with number "%s", and gains the second',
    (employeeNumber) => {
      const person = buildAnna({ employeeNumber });

      expect(planImport(cells, [person]).results).toMatchObject([
        { next: { id: person.id, specialtyId: 'cardiology' } },
        { outcome: 'added' },
      ]);
    },
  );

  it('gives the number to a second profile that has none', () => {
    const people = [buildAnna({ employeeNumber: '7' }), buildAnna({ specialtyId: 'pharmacy' })];

    expect(planImport(cells, people).results).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'changed' },
    ]);
  });

  it('leaves a namesake of a third specialty alone', () => {
    const people = [buildAnna({ employeeNumber: '7' }), buildAnna({ specialtyId: 'nursing' })];

    expect(planImport(cells, people).results).toMatchObject([
      { outcome: 'unchanged' },
      { outcome: 'added' },
    ]);
  });

  it.each(['7', ''])(
    'gives the new profile the full name of the first, with number "%s"',
    (employeeNumber) => {
      const displayLabel = 'Королёва Анна Сергеевна';

      const plan = planImport(cells, [buildAnna({ employeeNumber, displayLabel })]);

      expect(plan.createdRecords).toMatchObject([{ displayLabel }]);
    },
  );

  it("is reported when neither row has the profile's specialty", () => {
    const plan = planImport(cells, [buildAnna({ employeeNumber: '7', specialtyId: 'surgery' })]);

    expect(plan.errors).toMatchObject([{ code: 'shared_number' }, { code: 'shared_number' }]);
  });
});

describe('education level', () => {
  const cells = [
    { specialtyIds: PHARMACY_IDS },
    { specialtyIds: PHARMACY_IDS, displayLabel: 'Орлов Павел' },
  ];

  it('asks once for a specialty', () => {
    expect(planImport(cells).levelQuestions).toEqual([{ specialtyId: 'pharmacy', rowCount: 2 }]);
  });

  it("gives every row the answered level and its specialty's targets", () => {
    const expected = {
      specialtyId: 'pharmacy-secondary',
      educationLevel: 'secondary',
      cycleTarget: 150,
    };

    const plan = planImport(cells, [], { levelAnswers: { pharmacy: 'secondary' } });

    expect(plan.createdRecords).toMatchObject([expected, expected]);
  });

  it("keeps an existing person's level without asking", () => {
    const person = buildAnna({ specialtyId: 'pharmacy-secondary', educationLevel: 'secondary' });

    expect(planImport([{ specialtyIds: PHARMACY_IDS }], [person])).toMatchObject({
      levelQuestions: [],
      updates: [],
    });
  });
});

describe('cycle start', () => {
  const person = buildAnna();
  const renewedPerson = buildAnna({
    cycleStart: '2026-09-01',
    previousCycles: [
      { startDate: CYCLE_START, endDate: '2026-08-31', yearlyTarget: 50, cycleTarget: 250 },
    ],
  });

  it('asks when the date moves forward', () => {
    expect(planImport([{ cycleStart: '2026-09-01' }], [person]).cycleQuestions).toEqual([
      { person, cycleStart: '2026-09-01' },
    ]);
  });

  it('takes an earlier date as a correction', () => {
    expect(planImport([{ cycleStart: '2023-01-01' }], [person])).toMatchObject({
      cycleQuestions: [],
      updates: [{ changes: { cycleStart: '2023-01-01' } }],
    });
  });

  it('replaces only the date for a correction', () => {
    const plan = planImport([{ cycleStart: '2026-09-01' }], [person], {
      cycleAnswers: { [person.id]: 'correction' },
    });

    expect(listChanges(plan)).toEqual([{ cycleStart: '2026-09-01' }]);
  });

  it('keeps the old cycle in history for a new cycle', () => {
    const plan = planImport([{ cycleStart: '2026-09-01' }], [person], {
      cycleAnswers: { [person.id]: 'newCycle' },
    });

    expect(listChanges(plan)).toEqual([
      { cycleStart: '2026-09-01', previousCycles: renewedPerson.previousCycles },
    ]);
  });

  it('rejects a new cycle more than a year ahead', () => {
    const plan = planImport([{ cycleStart: '2030-01-01' }], [person], {
      cycleAnswers: { [person.id]: 'newCycle' },
    });

    expect(plan.errors).toMatchObject([{ code: 'new_cycle_unavailable' }]);
  });

  it('does not undo a new cycle when an older file is imported', () => {
    expect(planImport([{}], [renewedPerson]).results).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('rejects a date inside a previous cycle', () => {
    expect(planImport([{ cycleStart: '2025-01-01' }], [renewedPerson]).errors).toMatchObject([
      { code: 'cycle_overlap' },
    ]);
  });
});

it.each([
  [1, 0],
  [3, 2],
])('finds that %i new people beside 199 exceed the limit by %i', (newCount, expected) => {
  const people = Array.from({ length: 199 }, (_, index) =>
    buildAnna({ employeeNumber: `${index}` }),
  );
  const cells = Array.from({ length: 199 + newCount }, (_, index) => ({
    employeeNumber: `${index}`,
  }));

  expect(planImport(cells, people).excessCount).toBe(expected);
});
