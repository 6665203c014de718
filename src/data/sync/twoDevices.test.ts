import fc from 'fast-check';

import type { AccountScope } from '@/data/account/accountScope';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { StorageError } from '@/data/storage/scopedStorage';
import { buildCourse } from '@test/builders';
import type { TestServer } from '@test/server/testServer';
import { startFakeServer } from '@test/startFakeServer';
import { type Fault, FAULTS, startFaultProxy } from '@test/syncSimulation/faultProxy';
import { ServerModel } from '@test/syncSimulation/serverModel';
import { SimulatedDevice } from '@test/syncSimulation/simulatedDevice';
import { USER_ACTIONS } from '@test/syncSimulation/userActions';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MS = 30_000;

const faultArbitrary = fc.oneof<fc.WeightedArbitrary<Fault>[]>(
  { arbitrary: fc.constant('none'), weight: 5 },
  { arbitrary: fc.constantFrom(...FAULTS), weight: 1 },
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  index: fc.nat(10),
  faults: fc.array(faultArbitrary, { maxLength: 8 }),
  laterFault: fc.constantFrom<Fault>('none', 'none', 'lostRequest'),
  changesUntilCrash: fc.oneof(fc.constant(Infinity), fc.nat(6)),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function sortById<Item extends { id: string }>(records: Iterable<Item>): Item[] {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

function describeUnsendableWrites({ writeQueue }: AccountScope): string {
  const sendableWrites = listSendableWrites(writeQueue.listWrites());

  return JSON.stringify(writeQueue.listWrites().filter((write) => !sendableWrites.includes(write)));
}

// A save that a crash interrupted never closed its form, so it promised nothing.
function ignoreStorageError(error: unknown): undefined {
  expect(error).toBeInstanceOf(StorageError);
}

async function simulateSteps(server: TestServer, courseId: string, steps: Step[]) {
  const user = await server.createUser('hr');
  const model = new ServerModel();
  const devices = [
    new SimulatedDevice(await startFaultProxy(server.url, model), user.email),
    new SimulatedDevice(await startFaultProxy(server.url, model), user.email),
  ];
  const savedValues: string[] = [];
  let failedWriteLog = '';

  try {
    for (const { deviceIndex, action, index, faults, laterFault, changesUntilCrash } of steps) {
      const device = devices[deviceIndex]!;
      const scope = await device.openApp();

      failedWriteLog += describeUnsendableWrites(scope);
      device.proxy.setFaults(faults, laterFault);
      device.scheduleCrash(changesUntilCrash);

      const savedValue = await USER_ACTIONS[action]!({ scope, index, courseId }).catch(
        ignoreStorageError,
      );

      savedValues.push(...(savedValue ? [savedValue] : []));
      await scope.syncScheduler.requestSync();
    }

    const scopes: AccountScope[] = [];

    // The second round brings each device the other's last writes.
    for (const device of [...devices, ...devices]) {
      const scope = await device.openApp();

      device.proxy.setFaults([], 'none');
      await scope.syncScheduler.requestSync();
      failedWriteLog += describeUnsendableWrites(scope);
      scopes.push(scope);
    }

    const serverRecords = sortById([
      ...(await user.listRecords('people')),
      ...(await user.listRecords('credits')),
    ]);

    return { model, scopes, serverRecords, savedValues, failedWriteLog };
  } finally {
    devices.forEach((device) => device.close());
  }
}

type Outcome = Awaited<ReturnType<typeof simulateSteps>>;

function expectDevicesToEqualServer({ scopes, serverRecords }: Outcome): void {
  for (const { recordReader, writeQueue } of scopes) {
    const people = recordReader.getCollection('people').records;
    const entries = recordReader.getCollection('credits').records;

    expect(listSendableWrites(writeQueue.listWrites())).toEqual([]);
    expect(sortById([...people, ...entries])).toEqual(serverRecords);
  }
}

function expectEachSaveAppliedOnceOrFailed(outcome: Outcome): void {
  const { model, serverRecords, savedValues, failedWriteLog } = outcome;

  expect(serverRecords).toMatchObject(sortById(model.recordsById.values()));

  for (const value of savedValues) {
    const appliedCount = model.appliedValues.filter(
      (appliedValue) => appliedValue === value,
    ).length;

    if (failedWriteLog.includes(value.replace('deleted ', ''))) {
      expect(appliedCount).toBeLessThanOrEqual(1);
    } else {
      expect(appliedCount).toBe(1);
    }
  }
}

it(
  'loses and doubles no write of two devices under network faults and crashes',
  async () => {
    const server = await startFakeServer();
    const [course] = await server.importCourses([buildCourse()]);

    // Each simulated crash makes background saves log their failure.
    jest.spyOn(console, 'warn').mockImplementation();

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
        const outcome = await simulateSteps(server, course.id, steps);

        expectDevicesToEqualServer(outcome);
        expectEachSaveAppliedOnceOrFailed(outcome);
      }),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
