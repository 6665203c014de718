import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/api/apiError';
import * as authApi from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import { type AccountScope, openAccountScope } from '@/data/account/accountScope';
import { clearStorage } from '@/data/storage/scopedStorage';
import { createUserStorage } from '@/data/storage/userStorage';
import type { Schemas } from '@/domain/models';
import { logError } from '@/lib/logError';
import type { Services } from '@/platform/services';

import { clearDeviceData } from './clearDeviceData';
import {
  type Credentials,
  readCredentials,
  removeCredentials,
  saveCredentials,
} from './credentials';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface SessionState {
  /** Undefined while no user is signed in. */
  scope: AccountScope | undefined;
  /** Why the last session ended, if it ended since the app started. */
  endReason: SessionEndReason | undefined;
}

export interface Session {
  store: StoreApi<SessionState>;
  requestCode: (email: string, language: Schemas['Language']) => Promise<void>;
  verifyCode: (email: string, code: string, language: Schemas['Language']) => Promise<void>;
  /** Discards the user's data on this device, unsent writes included. Works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Stops all background work and leaves the stored data as it is. */
  close: () => void;
}

/** Opens the stored session, if there is one. Needs no network. */
export async function loadSession(services: Services): Promise<Session> {
  const publicHttp = createHttpClient(services.apiUrl);
  const store = createStore<SessionState>(() => ({ scope: undefined, endReason: undefined }));
  let scopeController = new AbortController();

  async function startSession(credentials: Credentials): Promise<void> {
    scopeController.abort();
    scopeController = new AbortController();

    const { signal } = scopeController;
    const scope = await openAccountScope(services, credentials, signal, handleUnauthorized);

    store.setState({ scope, endReason: undefined });
    void scope.syncScheduler.requestSync();
    void scope.catalog.syncScheduler.requestSync();
  }

  // An expired session keeps the queue, which resumes when the same user signs in.
  async function endSession(endReason: SessionEndReason): Promise<void> {
    const { userId } = getScope();

    scopeController.abort();

    try {
      if (endReason !== 'expired') {
        await clearDeviceData(services, userId);
      }
    } finally {
      store.setState({ scope: undefined, endReason });
      await removeCredentials(services.secureStorage);
    }
  }

  function handleUnauthorized(error: ApiError): void {
    endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'expired').catch(logError);
  }

  function getScope(): AccountScope {
    const { scope } = store.getState();

    if (!scope) {
      throw new Error('no user is signed in');
    }

    return scope;
  }

  const storedCredentials = await readCredentials(services.secureStorage);

  if (storedCredentials) {
    await startSession(storedCredentials);
  }

  return {
    store,

    requestCode: (email, language) => authApi.requestCode(publicHttp, { email, language }),

    verifyCode: async (email, code, language) => {
      const { userId, token } = await authApi.verifyCode(publicHttp, { email, code, language });

      // The server may have been restored from a backup, which invalidates the cached cursors.
      await clearStorage(createUserStorage(services.storage, userId).cacheStorage);
      await startSession(await saveCredentials(services.secureStorage, userId, token));
    },

    signOut: () => {
      // Sign-out does not wait for the network. An unrevoked token is deleted here and expires.
      authApi.signOut(publicHttp, getScope().getToken()).catch(logError);

      return endSession('signedOut');
    },

    deleteAccount: async () => {
      await authApi.deleteAccount(getScope().http);
      await endSession('accountDeleted');
    },

    close: () => scopeController.abort(),
  };
}
