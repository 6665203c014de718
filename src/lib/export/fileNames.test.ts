import fc from 'fast-check';

import { buildFileName } from './fileNames';

it.each([
  ['Щербакова Юлия', '001_shcherbakova-iuliia.pdf'],
  ['Médecine générale', '001_medecine-generale.pdf'],
  ['../<b>ECG</b>', '001_b-ecg-b.pdf'],
  ['心电图', '001.pdf'],
])('builds from the title %j the name %s', (title, expected) => {
  expect(buildFileName(['001', title], 'pdf')).toBe(expected);
});

it('builds a short ASCII name from any title', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
    (title) => {
      expect(buildFileName(['001', title], 'pdf')).toMatch(/^001(_[a-z0-9-]{1,40})?\.pdf$/);
    },
  );

  fc.assert(property, { seed: 1 });
});
