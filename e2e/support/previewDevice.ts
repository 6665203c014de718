import { expect, type Page } from '@playwright/test';

import type { TcpProxy } from '@test/server/tcpProxy';
import type { TestServer } from '@test/server/testServer';

/** One browser context that runs the preview, with its own storage and connection. */
export interface PreviewDevice {
  page: Page;
  /** Opens `path` with a new auth session of `user`. */
  openAs: (user: { email: string }, path?: string) => Promise<void>;
  /** Switches the network, and tells the app. `page.reload()` restarts the app, also offline. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Cuts or restores the path to the server while the device stays online. */
  setServerReachable: (isReachable: boolean) => void;
  openTab: (name: string) => Promise<void>;
  /** Resolves when the server has acknowledged every queued write. */
  waitUntilSynced: () => Promise<void>;
}

export async function createPreviewDevice(
  page: Page,
  server: TestServer,
  proxy: TcpProxy,
): Promise<PreviewDevice> {
  await page.addInitScript((apiUrl) => {
    window.previewSettings = { apiUrl, showsTools: false };

    // Playwright's own offline mode would also block the app's bundle, which a phone has installed.
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.isOnline !== 'false' });
  }, proxy.url);

  return {
    page,
    setServerReachable: proxy.setConnected,
    openTab: (name) => page.getByRole('tab', { name }).click(),

    openAs: async ({ email }, path = '/') => {
      const { userId, token } = await server.signIn(email);
      const credentials = JSON.stringify({ userId, token, receivedAt: Date.now() });

      await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
        times: 1,
      });
      await page.goto('/blank');
      await page.evaluate((state) => localStorage.setItem('secrets', JSON.stringify({ state })), {
        credentials,
      });
      await page.goto(path);
    },

    setOnline: async (isOnline) => {
      proxy.setConnected(isOnline);
      await page.evaluate((value) => {
        localStorage.setItem('isOnline', String(value));
        window.dispatchEvent(new Event(value ? 'online' : 'offline'));
      }, isOnline);
    },

    waitUntilSynced: async () => {
      await expect
        .poll(async () => (await listStorageKeys(page)).filter((key) => key.includes(':queue:')))
        .toEqual([]);
    },
  };
}

/** Lists the keys of the preview's key-value storage. */
export function listStorageKeys(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('keyval-store');

        opening.onsuccess = () => {
          const request = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();

          request.onsuccess = () => resolve(request.result as string[]);
        };
      }),
  );
}
