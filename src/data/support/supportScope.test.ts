import { randomUUID } from 'node:crypto';

import type { AccountScope } from '@/data/account/accountScope';
import type { Message } from '@/domain/models';
import {
  createConversation,
  listMessageBodies,
  postMessage,
  QUESTION_TEXT,
} from '@test/server/supportData';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

import { listQueuedMessages, mergeMessages } from './queuedMessages';
import { getCachedThreads, getMessagesQueryKey } from './threadCache';

function listShownBodies({ queryClient, writeQueue }: AccountScope, threadId: string): string[] {
  return mergeMessages(
    queryClient.getQueryData<Message[]>(getMessagesQueryKey(threadId)) ?? [],
    listQueuedMessages(writeQueue.listWrites(), 'user'),
  ).map((message) => message.body);
}

it('shows a message exactly once at every step from queued to stored', async () => {
  const { server, user } = await createConversation(await startFakeServer());
  const scope = await startDataLayer(await createTestDevice(server, user));
  const threadId = randomUUID();
  const snapshots = new Set<string>();

  await scope.recordWriter.sendMessage(threadId, { id: randomUUID(), body: 'Hi', topic: 'other' });
  scope.recordReader.subscribe(() => snapshots.add(listShownBodies(scope, threadId).join()));
  await scope.syncScheduler.requestSync();

  expect(scope.writeQueue.listWrites()).toEqual([]);
  expect([...snapshots]).toEqual(['Hi']);
});

it('stores a message once when its acknowledgement was lost', async () => {
  const { server, user, threadId } = await createConversation(await startFakeServer());
  const scope = await startDataLayer(await createTestDevice(server, user));
  const message = { id: randomUUID(), body: 'Hi' };

  await user.http.post(`/threads/${threadId}/messages`, message);
  await scope.recordWriter.sendMessage(threadId, message);
  await scope.syncScheduler.requestSync();

  expect(await listMessageBodies(user, threadId)).toEqual([QUESTION_TEXT, 'Hi']);
  expect(scope.writeQueue.listWrites()).toEqual([]);
});

it('keeps a thread that was never opened for offline reading', async () => {
  const { server, user, consultant, threadId } = await createConversation(await startFakeServer());
  const device = await createTestDevice(server, user);

  await postMessage(consultant, threadId, 'They do.');
  (await startDataLayer(device)).session.close();
  device.setOnline(false);

  expect(listShownBodies(await startDataLayer(device), threadId)).toEqual([
    QUESTION_TEXT,
    'They do.',
  ]);
});

it("removes a deleted user's messages from a consultant's device", async () => {
  const { server, user, consultant, threadId } = await createConversation(await startFakeServer());
  const scope = await startDataLayer(await createTestDevice(server, consultant));

  await scope.recordWriter.sendMessage(threadId, { id: randomUUID(), body: 'They do.' });
  await scope.syncScheduler.requestSync();
  expect((await scope.cacheStorage.listKeys()).join()).toContain(threadId);

  await user.http.delete('/account');
  await scope.support.refreshThreads();

  expect(getCachedThreads(scope.queryClient)).toEqual([]);
  expect((await scope.cacheStorage.listKeys()).join()).not.toContain(threadId);
});
