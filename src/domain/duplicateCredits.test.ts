import { buildCreditEntry } from '@test/builders';

import { createDuplicateCheck } from './duplicateCredits';

describe('createDuplicateCheck', () => {
  const entry = buildCreditEntry({ title: 'Лёгочная гипертензия' });
  const isDuplicate = createDuplicateCheck([entry]);

  it('ignores case, spacing and ё', () => {
    expect(isDuplicate({ ...entry, title: ' легочная  ГИПЕРТЕНЗИЯ ' })).toBe(true);
  });

  it.each([
    { personId: 'other' },
    { title: 'Other' },
    { points: 1 },
    { completedOn: '2020-01-01' },
  ])('accepts a credit that differs in %o', (difference) => {
    expect(isDuplicate({ ...entry, ...difference })).toBe(false);
  });
});
