import { buildCreditEntry } from '@test/builders';
import { addFailure, buildDeleteWrite, buildPutWrite } from '@test/writeBuilders';

import { buildCollection } from './applyWrites';

const entry = buildCreditEntry({ points: 12 });

it('counts a pending create', () => {
  expect(buildCollection('credits', [], [buildPutWrite('credits', entry)]).records).toEqual([
    entry,
  ]);
});

it('does not double a pending create that the cache already has', () => {
  expect(buildCollection('credits', [entry], [buildPutWrite('credits', entry)]).records).toEqual([
    entry,
  ]);
});

it('applies only the masked fields of an edit', () => {
  const edit = buildPutWrite('credits', { ...entry, title: 'Edited' }, ['title']);

  const { records } = buildCollection('credits', [{ ...entry, points: 20 }], [edit]);

  expect(records).toMatchObject([{ title: 'Edited', points: 20 }]);
});

it('omits a record whose deletion is pending', () => {
  expect(
    buildCollection('credits', [entry], [buildDeleteWrite('credits', entry.id)]).records,
  ).toEqual([]);
});

it('omits the records of a person whose deletion is pending', () => {
  const otherEntry = buildCreditEntry();
  const writes = [buildDeleteWrite('people', entry.personId)];

  expect(buildCollection('credits', [entry, otherEntry], writes).records).toEqual([otherEntry]);
});

it('lists a Failed create without counting it', () => {
  const collection = buildCollection('credits', [], [addFailure(buildPutWrite('credits', entry))]);

  expect(collection).toMatchObject({ records: [], listedRecords: [entry] });
});

it("counts the server's version of a record whose edit Failed", () => {
  const edit = addFailure(buildPutWrite('credits', { ...entry, points: 30 }, ['points']));

  expect(buildCollection('credits', [entry], [edit])).toMatchObject({
    records: [{ points: 12 }],
    listedRecords: [{ points: 30 }],
  });
});

it('lists a record whose deletion Failed', () => {
  const deletion = addFailure(buildDeleteWrite('credits', entry.id));

  expect(buildCollection('credits', [entry], [deletion]).listedRecords).toEqual([entry]);
});

it('reports Failed for a record that also has a later pending write', () => {
  const writes = [
    addFailure(buildPutWrite('credits', entry)),
    buildPutWrite('credits', entry, ['title']),
  ];

  expect(buildCollection('credits', [], writes).syncStates.get(entry.id)?.status).toBe('failed');
});

it('returns the cached array when no write affects the collection', () => {
  const cachedRecords = [entry];

  expect(buildCollection('credits', cachedRecords, [buildDeleteWrite('plan', 'id')]).records).toBe(
    cachedRecords,
  );
});

it('applies an edit to a record whose create is pending', () => {
  const edit = buildPutWrite('credits', { ...entry, title: 'Stale', points: 30 }, ['points']);

  const { records } = buildCollection('credits', [], [buildPutWrite('credits', entry), edit]);

  expect(records).toEqual([{ ...entry, points: 30 }]);
});

it('omits a record that is created and then deleted', () => {
  const writes = [buildPutWrite('credits', entry), buildDeleteWrite('credits', entry.id)];

  expect(buildCollection('credits', [], writes).records).toEqual([]);
});
