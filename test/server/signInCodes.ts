import { verifyCode } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';

import type { TestServer } from './testServer';

export async function readLatestCode(server: TestServer, email: string): Promise<string> {
  const code = (await server.listMail(email))[0]?.code;

  if (!code) {
    throw new Error(`no sign-in code was sent to ${email}`);
  }

  return code;
}

export async function createWrongCode(server: TestServer, email: string): Promise<string> {
  return (await readLatestCode(server, email)) === '000000' ? '000001' : '000000';
}

/** Submits a wrong code for `email` through the API, `attemptCount` times. */
export async function submitWrongCodes(
  server: TestServer,
  email: string,
  attemptCount: number,
): Promise<void> {
  const http = createHttpClient(server.url);
  const code = await createWrongCode(server, email);

  await Promise.allSettled(
    Array.from({ length: attemptCount }, () => verifyCode(http, { email, code })),
  );
}
