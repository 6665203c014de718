import type { AccountScope } from '@/data/account/accountScope';
import { loadAppRuntime } from '@/data/runtime/appRuntime';
import { saveCredentials } from '@/data/session/credentials';
import type { Session } from '@/data/session/session';

import { addCleanup } from './cleanup';
import { createFakeServices, type FakeServices } from './fakes/services';
import { startTcpProxy } from './server/tcpProxy';
import type { TestServer } from './server/testServer';
import type { TestUser } from './server/testUser';

/** Fake device services with their own connection to a server. They outlive an app restart. */
export interface TestDevice {
  services: FakeServices;
  /** Switches the network, and tells the app. */
  setOnline: (isOnline: boolean) => void;
  /** Cuts or restores the path to the server while the device stays online. */
  setServerReachable: (isReachable: boolean) => void;
}

/** The device is signed in as `user`, if given. */
export async function createTestDevice(server: TestServer, user?: TestUser): Promise<TestDevice> {
  const proxy = await startTcpProxy(server.url);
  const services = createFakeServices(proxy.url);

  addCleanup(proxy.close);

  if (user) {
    const { token } = await server.signIn(user.email);

    await saveCredentials(services.secureStorage, user.userId, token);
  }

  return {
    services,
    setServerReachable: proxy.setConnected,
    setOnline: (isOnline) => {
      proxy.setConnected(isOnline);
      services.connectivity.setState({ isOnline });
    },
  };
}

/** Starts the app's data layer without screens, and waits for its first sync attempt. */
export async function startDataLayer(
  device: TestDevice,
): Promise<AccountScope & { session: Session }> {
  const { session } = await loadAppRuntime(device.services);
  const { scope } = session.store.getState();

  addCleanup(session.close);

  if (!scope) {
    throw new Error('startDataLayer requires a signed-in device');
  }

  await scope.syncScheduler.requestSync();

  return { ...scope, session };
}
