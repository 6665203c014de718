import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { NewMessage } from '@/domain/models';
import { buildMessage, buildThread } from '@test/threadBuilders';

import { applyQueuedMessages, listQueuedMessages, mergeMessages } from './queuedMessages';

const FAILURE = { status: 422, code: 'invalid_field', fields: undefined } as const;

function buildWrite(message: Partial<NewMessage>, failure?: QueuedWrite['failure']): QueuedWrite {
  return {
    id: 'write',
    sequence: 1,
    createdAt: '2027-03-02T09:00:00Z',
    operation: {
      type: 'sendMessage',
      threadId: 'thread',
      message: { id: 'queued', body: 'Hello', ...message },
    },
    failure,
  };
}

it('lists a queued question as a pending thread', () => {
  const messages = listQueuedMessages([buildWrite({ topic: 'orders' })], 'user');

  expect(applyQueuedMessages([], messages, 'user')).toMatchObject([
    {
      id: 'thread',
      topic: 'orders',
      subject: 'Hello',
      isLocal: true,
      syncState: { status: 'pending' },
    },
  ]);
});

it('shows a thread as answered while the reply is pending', () => {
  const messages = listQueuedMessages([buildWrite({})], 'consultant');

  expect(applyQueuedMessages([buildThread()], messages, 'consultant')).toMatchObject([
    { status: 'answered' },
  ]);
});

it('keeps a thread open when the reply failed', () => {
  const messages = listQueuedMessages([buildWrite({}, FAILURE)], 'consultant');

  expect(applyQueuedMessages([buildThread()], messages, 'consultant')).toMatchObject([
    { status: 'open', syncState: { status: 'failed' } },
  ]);
});

it('creates no thread for a reply whose thread is gone', () => {
  const messages = listQueuedMessages([buildWrite({})], 'consultant');

  expect(applyQueuedMessages([], messages, 'consultant')).toEqual([]);
});

it('shows a message once while it is both stored and queued', () => {
  const storedMessage = buildMessage({ id: 'queued' });

  expect(mergeMessages([storedMessage], listQueuedMessages([buildWrite({})], 'user'))).toEqual([
    storedMessage,
  ]);
});
