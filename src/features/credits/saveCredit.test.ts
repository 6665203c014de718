import fc from 'fast-check';

import type { AccountScope } from '@/data/account/accountScope';
import { convertToDraft, type CreditDraft } from '@/domain/credits';
import { sortEntriesByDate } from '@/domain/entryGroups';
import { mergeSplitGroups } from '@/domain/splitGroups';
import { buildCreditEntry, getDateFromToday } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

import { createCredit, updateCredit } from './saveCredit';

const FUTURE_DATE = getDateFromToday(5);
const PAST_DATE = '2025-04-20';

function getCredit(app: AccountScope) {
  return mergeSplitGroups(app.recordReader.getCollection('credits').listedRecords)[0]!;
}

async function editCredit(app: AccountScope, changes: Partial<CreditDraft>) {
  await updateCredit(app, getCredit(app), changes, buildEnglishEntries);
  await app.syncScheduler.requestSync();
}

/** Saves a credit on `app`. `staleApp` downloads it and goes offline. */
async function startDevices(values: Partial<CreditDraft>) {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const app = await startDataLayer(await createTestDevice(server, user));
  const draft = buildCreditEntry({ personId: user.person.id, title: 'ECG', ...values });

  await createCredit(app, buildEnglishEntries(draft));
  await app.syncScheduler.requestSync();

  const staleDevice = await createTestDevice(server, user);
  const staleApp = await startDataLayer(staleDevice);

  staleDevice.setOnline(false);

  async function listServerEntries() {
    staleDevice.setOnline(true);
    await staleApp.syncScheduler.requestSync();
    staleDevice.setOnline(false);

    return sortEntriesByDate(await user.listRecords('credits'), 'ascending');
  }

  return { app, staleApp, listServerEntries };
}

describe('two devices that edit one credit', () => {
  it.each([
    [72, 144, 80, [50, 30]],
    [72, 36, 80, [50, 30]],
    [144, 72, 150, [50, 50, 50]],
    [36, 72, 40, [40]],
  ])(
    'end with the last total after %i, %i and %i points',
    async (points, first, last, expected) => {
      const { app, staleApp, listServerEntries } = await startDevices({ points });

      await editCredit(app, { points: first });
      await editCredit(staleApp, { points: last });

      expect((await listServerEntries()).map((entry) => entry.points)).toEqual(expected);
    },
  );

  it.each([36, 144])('keep a new total and a new date, starting from %i points', async (points) => {
    const { app, staleApp, listServerEntries } = await startDevices({ points });

    await editCredit(app, { points: 72 });
    await editCredit(staleApp, { completedOn: PAST_DATE });

    expect(await listServerEntries()).toMatchObject([
      { title: 'ECG (1 of 2)', points: 50, completedOn: PAST_DATE },
      { title: 'ECG (2 of 2)', points: 22, completedOn: PAST_DATE },
    ]);
  });

  it('give an earlier edit to the parts of a later split', async () => {
    const { app, staleApp, listServerEntries } = await startDevices({ points: 36 });

    await editCredit(app, { provider: 'Institute' });
    await editCredit(staleApp, { points: 72 });

    expect(await listServerEntries()).toMatchObject([
      { provider: 'Institute' },
      { provider: 'Institute' },
    ]);
  });

  it('delete the parts that the other device added', async () => {
    const { app, staleApp, listServerEntries } = await startDevices({ points: 36 });

    await editCredit(app, { points: 144 });
    await staleApp.recordWriter.deleteRecord('credits', getCredit(staleApp).id);

    expect(await listServerEntries()).toEqual([]);
  });
});

it('shows a pending edit of a split credit as the server will store it', async () => {
  const { staleApp, listServerEntries } = await startDevices({ points: 144 });

  await editCredit(staleApp, { points: 72 });
  await editCredit(staleApp, { provider: 'Institute' });
  const { records } = staleApp.recordReader.getCollection('credits');

  expect(await listServerEntries()).toMatchObject(
    records.map(({ id, title, points, provider }) => ({ id, title, points, provider })),
  );
});

it('keeps every part when the server rejects an edit that removes one', async () => {
  const { app, listServerEntries } = await startDevices({ points: 144 });

  await editCredit(app, { points: 72, completedOn: FUTURE_DATE });

  expect(await listServerEntries()).toMatchObject([{ points: 50 }, { points: 50 }, { points: 44 }]);
});

it('corrects a Failed split credit to fewer parts', async () => {
  const { app, listServerEntries } = await startDevices({ points: 144, completedOn: FUTURE_DATE });

  await editCredit(app, { points: 72, completedOn: PAST_DATE });

  expect(await listServerEntries()).toMatchObject([{ points: 50 }, { points: 22 }]);
});

it('corrects a Failed edit that a pending edit of the title follows', async () => {
  const { staleApp, listServerEntries } = await startDevices({ points: 72 });
  await editCredit(staleApp, { completedOn: FUTURE_DATE });
  await listServerEntries();
  await staleApp.writeQueue.enqueueWrites([
    {
      type: 'put',
      collection: 'credits',
      items: buildEnglishEntries({ ...getCredit(staleApp), title: 'EEG' }, getCredit(staleApp).id),
      updateMask: ['title'],
    },
  ]);

  await editCredit(staleApp, { points: 144, completedOn: PAST_DATE });

  expect(await listServerEntries()).toMatchObject([{ points: 50 }, { points: 50 }, { points: 44 }]);
});

it('keeps one whole split on the server under any edits of two devices', async () => {
  const { app, staleApp, listServerEntries } = await startDevices({ points: 72 });
  const edits = [
    ...[36, 72, 144].map((points) => ({ points })),
    ...[FUTURE_DATE, PAST_DATE, '2025-05-20'].map((completedOn) => ({ completedOn })),
    ...['ECG', 'EEG'].flatMap((text) => [{ title: text }, { provider: text }]),
  ];
  const step = fc.record({ isStale: fc.boolean(), changes: fc.constantFrom(...edits) });

  const property = fc.asyncProperty(fc.array(step, { minLength: 2 }), async (steps) => {
    for (const { isStale, changes } of steps) {
      await editCredit(isStale ? staleApp : app, changes);
    }

    const entries = await listServerEntries();
    const credit = convertToDraft(mergeSplitGroups(entries)[0]!);

    expect([36, 72, 144]).toContain(credit.points);
    expect(entries.map(convertToDraft)).toEqual(buildEnglishEntries(credit).map(convertToDraft));
  });

  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
