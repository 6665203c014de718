import { randomUUID } from 'node:crypto';

import type { Message, Thread } from '@/domain/models';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    threadId: 'thread',
    authorRole: 'user',
    body: 'Do my points still count?',
    sentAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  const lastMessage = buildMessage();

  return {
    id: 'thread',
    userId: 'user',
    topic: 'requirements',
    status: 'open',
    subject: lastMessage.body,
    lastMessage,
    waitingSince: lastMessage.sentAt,
    updatedAt: lastMessage.sentAt,
    ...overrides,
  };
}
