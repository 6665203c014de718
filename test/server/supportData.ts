import { randomUUID } from 'node:crypto';

import { fetchMessages } from '@/api/threads';
import type { Article } from '@/domain/models';

import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

export const QUESTION_TEXT = 'Do my points still count?';

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    topic: 'procedure',
    title: 'Filing a portfolio',
    body: 'File about 90 days before the cycle ends.',
    ...overrides,
  };
}

export async function postMessage(author: TestUser, threadId: string, body: string): Promise<void> {
  await author.http.post(`/threads/${threadId}/messages`, {
    id: randomUUID(),
    body,
    topic: 'requirements',
  });
}

/** Returns the id of the new thread. */
export async function createThread(user: TestUser, body = QUESTION_TEXT): Promise<string> {
  const threadId = randomUUID();

  await postMessage(user, threadId, body);

  return threadId;
}

/** Creates a consultant, and a specialist who has asked one question. */
export async function createConversation(server: TestServer) {
  const user = await server.createSpecialist();
  const consultant = await server.createUser('consultant');

  return { server, user, consultant, threadId: await createThread(user) };
}

export async function listMessageBodies(reader: TestUser, threadId: string): Promise<string[]> {
  return (await fetchMessages(reader.http, threadId)).map((message) => message.body);
}
