import { refreshToken } from '@/api/auth';
import type { HttpClient } from '@/api/httpClient';
import type { SecureStorage } from '@/platform/keyValueStorage';

const CREDENTIALS_KEY = 'credentials';
const TOKEN_REFRESH_AGE_MS = 24 * 60 * 60 * 1000;

export interface Credentials {
  userId: string;
  token: string;
  /** When the device received `token`, in epoch milliseconds. */
  receivedAt: number;
}

export async function readCredentials(storage: SecureStorage): Promise<Credentials | undefined> {
  const json = await storage.getItem(CREDENTIALS_KEY);

  return json === null ? undefined : (JSON.parse(json) as Credentials);
}

export async function saveCredentials(
  storage: SecureStorage,
  userId: string,
  token: string,
): Promise<Credentials> {
  const credentials: Credentials = { userId, token, receivedAt: Date.now() };

  await storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  return credentials;
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(CREDENTIALS_KEY);
}

export async function refreshCredentialsIfDue(
  http: HttpClient,
  storage: SecureStorage,
  credentials: Credentials,
): Promise<Credentials> {
  if (Date.now() - credentials.receivedAt < TOKEN_REFRESH_AGE_MS) {
    return credentials;
  }

  return saveCredentials(storage, credentials.userId, await refreshToken(http));
}
