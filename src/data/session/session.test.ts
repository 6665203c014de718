import { readLatestCode } from '@test/server/signInCodes';
import type { TestServer } from '@test/server/testServer';
import { startSpecialistDevice } from '@test/startSpecialistDevice';
import { startDataLayer } from '@test/testDevice';

import { readCredentials } from './credentials';
import type { Session } from './session';

async function signInWithCode(session: Session, server: TestServer, email: string) {
  await session.requestCode(email, 'en');
  await session.verifyCode(email, await readLatestCode(server, email), 'en');

  const scope = session.store.getState().scope!;
  await scope.syncScheduler.requestSync();

  return scope;
}

async function expireSessionWithQueuedEntry() {
  const context = await startSpecialistDevice();

  await context.app.http.post('/auth/sign-out');
  await context.app.recordWriter.createRecords('credits', [context.entry]);
  await context.app.syncScheduler.requestSync();

  return context;
}

it('ends the session when the server refuses the token', async () => {
  const { app } = await expireSessionWithQueuedEntry();

  expect(app.session.store.getState()).toEqual({ scope: undefined, endReason: 'expired' });
});

it('resumes the queue when the same user signs in after an expired session', async () => {
  const { app, server, user, entry } = await expireSessionWithQueuedEntry();

  await signInWithCode(app.session, server, user.email);

  expect(await user.listRecords('credits')).toMatchObject([entry]);
});

it("shows another user none of an expired session's records or writes", async () => {
  const { app, server } = await expireSessionWithQueuedEntry();

  const scope = await signInWithCode(app.session, server, 'second@example.com');

  expect(scope.writeQueue.listWrites()).toEqual([]);
  expect(scope.recordReader.getCollection('people').records).toEqual([]);
});

it('leaves nothing on the device after sign-out', async () => {
  const { app, device, entry } = await startSpecialistDevice();
  await app.recordWriter.createRecords('credits', [entry]);

  await app.session.signOut();
  await app.syncScheduler.requestSync();

  expect(await device.services.storage.listKeys()).toEqual([]);
  expect(await readCredentials(device.services.secureStorage)).toBeUndefined();
});

it('clears the device when the account was deleted on another one', async () => {
  const { app, user, device } = await startSpecialistDevice();
  const sessionEnd = new Promise((resolve) => app.session.store.subscribe(resolve));
  await user.http.delete('/account');

  await app.syncScheduler.requestSync();
  await sessionEnd;

  expect(await device.services.storage.listKeys()).toEqual([]);
});

it('refreshes a token that is over a day old', async () => {
  const { app, device } = await startSpecialistDevice();
  const { secureStorage } = device.services;
  app.session.close();
  await secureStorage.setItem(
    'credentials',
    JSON.stringify({ ...(await readCredentials(secureStorage)), receivedAt: 0 }),
  );

  await startDataLayer(device);

  expect((await readCredentials(secureStorage))?.receivedAt).toBeGreaterThan(0);
});
