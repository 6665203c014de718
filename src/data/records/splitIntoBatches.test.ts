import { splitIntoBatches } from './splitIntoBatches';

it('puts at most 500 items in a batch', () => {
  const batches = splitIntoBatches(
    Array.from({ length: 1001 }, (_, index) => ({ id: `${index}` })),
  );

  expect(batches.map((batch) => batch.length)).toEqual([500, 500, 1]);
});

it('keeps each batch of three-byte characters under 1 MB', () => {
  const batches = splitIntoBatches(
    Array.from({ length: 500 }, (_, index) => ({ id: `${index}`, title: '№'.repeat(1100) })),
  );

  const byteCounts = batches.map((batch) => Buffer.byteLength(JSON.stringify(batch)));

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('keeps the parts of a split group in one batch', () => {
  const items = Array.from({ length: 540 }, (_, index) => ({
    id: `${index}`,
    splitGroupId: `group-${Math.floor(index / 3)}`,
  }));

  expect(splitIntoBatches(items).map((batch) => batch.length)).toEqual([498, 42]);
});
