import type { AccountScope } from '@/data/account/accountScope';
import { loadAppRuntime } from '@/data/runtime/appRuntime';
import type { Session } from '@/data/session/session';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { createFakeServices, type FakeServices } from '../fakes/services';
import type { FaultProxy } from './faultProxy';

interface AppProcess {
  session?: Session;
  /** The process dies instead of making the storage change after this many more. */
  changesUntilCrash: number;
}

/** The app's real data layer on a device whose process can die between any two storage changes. */
export class SimulatedDevice {
  private readonly services: FakeServices;
  private process: AppProcess = { changesUntilCrash: -1 };

  constructor(
    readonly proxy: FaultProxy,
    private readonly email: string,
  ) {
    this.services = createFakeServices(proxy.url);
  }

  /** Restarts a crashed app and signs in again as needed. Leaves the device unable to sync. */
  async openApp(): Promise<AccountScope> {
    this.proxy.setFaults([], 'lostRequest');

    if (this.process.changesUntilCrash < 0) {
      this.process = { changesUntilCrash: Infinity };

      const storage = createCrashingStorage(this.services.storage, this.process);

      this.process.session = (await loadAppRuntime({ ...this.services, storage })).session;
    }

    const session = this.process.session!;

    this.process.changesUntilCrash = Infinity;

    if (!session.store.getState().scope) {
      await session.verifyCode(this.email, '000000', 'en');
    }

    const scope = session.store.getState().scope!;

    await scope.syncScheduler.requestSync();

    return scope;
  }

  scheduleCrash(changeCount: number): void {
    this.process.changesUntilCrash = changeCount;
  }

  close(): void {
    this.process.session?.close();
    this.proxy.close();
  }
}

function createCrashingStorage(storage: KeyValueStorage, process: AppProcess): KeyValueStorage {
  async function applyChange(change: () => Promise<void>): Promise<void> {
    process.changesUntilCrash -= 1;

    if (process.changesUntilCrash < 0) {
      process.session?.close();
      throw new Error('the process has crashed');
    }

    await change();
  }

  return {
    getItem: (key) => storage.getItem(key),
    listKeys: () => storage.listKeys(),
    setItem: (key, value) => applyChange(() => storage.setItem(key, value)),
    removeItems: (keys) => applyChange(() => storage.removeItems(keys)),
  };
}
