import fc from 'fast-check';

import { buildCreditEntry } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';

import type { CreditDraft } from './credits';
import { createDuplicateCheck } from './duplicateCredits';
import { sortEntriesByDate } from './entryGroups';
import { mergeSplitGroup, splitPoints } from './splitGroups';

const DRAFT: CreditDraft = {
  personId: 'person',
  courseId: 'course',
  title: 'Cardiology',
  kind: 'program',
  points: 144,
  completedOn: '2027-01-05',
  certificateUri: '/files/file',
};

function buildEntries(overrides: Partial<CreditDraft> = {}) {
  return buildEnglishEntries({ ...DRAFT, ...overrides });
}

describe('splitPoints', () => {
  it('returns valid amounts that add up to the total', () => {
    const property = fc.property(fc.integer({ min: 1, max: 2000 }), (points) => {
      const parts = splitPoints(points);

      expect(parts.reduce((sum, part) => sum + part)).toBe(points);
      expect(parts.every((part) => part >= 1 && part <= 50)).toBe(true);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('buildCreditEntries', () => {
  it('records 50 points as one unchanged entry', () => {
    expect(buildEntries({ points: 50 })).toEqual([
      { ...DRAFT, points: 50, id: expect.any(String) },
    ]);
  });

  it('numbers the parts', () => {
    expect(buildEntries()).toMatchObject([
      { title: 'Cardiology (1 of 3)', points: 50 },
      { title: 'Cardiology (2 of 3)', points: 50 },
      { title: 'Cardiology (3 of 3)', points: 44 },
    ]);
  });

  it('links only the first part to the course', () => {
    expect(buildEntries().map(({ courseId }) => courseId)).toEqual(['course', null, null]);
  });

  it('gives every part the certificate', () => {
    const certificateUris = buildEntries().map((entry) => entry.certificateUri);

    expect(certificateUris).toEqual(['/files/file', '/files/file', '/files/file']);
  });

  it('shortens a title of the maximum length without breaking a surrogate pair', () => {
    const [entry] = buildEntries({ title: '🫀'.repeat(500) });

    expect(entry?.title).toBe(`${'🫀'.repeat(490)}… (1 of 3)`);
  });
});

describe('mergeSplitGroup', () => {
  it('merges the parts of one group only', () => {
    const parts = buildEntries();

    expect(mergeSplitGroup([...buildEntries(), ...parts], parts[1]!)).toMatchObject({
      ...DRAFT,
      id: parts[0]?.id,
    });
  });

  it('does not group entries that were not split', () => {
    const entry = buildCreditEntry({ splitGroupId: null });

    expect(mergeSplitGroup([entry, buildCreditEntry({ splitGroupId: null })], entry)).toEqual(
      entry,
    );
  });
});

it('sorts the tenth part after the ninth', () => {
  const parts = buildEntries({ points: 576 });

  expect(sortEntriesByDate(parts, 'descending')).toEqual(parts);
});

it('recognizes a credit that was recorded in parts as a duplicate', () => {
  expect(createDuplicateCheck(buildEntries())(DRAFT)).toBe(true);
});
