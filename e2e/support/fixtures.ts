import { expect, type Page, test as baseTest } from '@playwright/test';

import type { Language } from '@/lib/i18n/languages';
import { startDevServer } from '@test/server/devServerProcess';
import { startTcpProxy } from '@test/server/tcpProxy';
import { connectTestServer, type TestServer } from '@test/server/testServer';

import { setTestLanguage } from './appTexts';
import { createPreviewDevice, type PreviewDevice } from './previewDevice';

interface Fixtures {
  /** The app's language, which follows the project's locale. */
  language: Language;
  /** Whether the server starts with the sample catalog, articles and test logins. */
  hasSampleData: boolean;
  /** The real server on a PostgreSQL database that only this test uses. */
  server: TestServer;
  /** The device that shows `page`. */
  device: PreviewDevice;
  secondDevice: PreviewDevice;
}

/** An uncaught error in the page fails the test. */
async function provideDevice(
  page: Page,
  server: TestServer,
  runTest: (device: PreviewDevice) => Promise<void>,
): Promise<void> {
  const proxy = await startTcpProxy(server.url);
  const pageErrors: Error[] = [];

  page.on('pageerror', (error) => pageErrors.push(error));

  await runTest(await createPreviewDevice(page, server, proxy));
  proxy.close();

  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  hasSampleData: [false, { option: true }],

  language: [
    async ({ locale }, provide) => {
      const language = locale === 'ru-RU' ? 'ru' : 'en';

      await setTestLanguage(language);
      await provide(language);
    },
    { auto: true },
  ],

  server: async ({ baseURL, hasSampleData }, provide) => {
    const serverProcess = await startDevServer('postgres', [
      '-temporary',
      `-sample-data=${hasSampleData}`,
      `-preview-origin=${baseURL}`,
    ]);

    await provide(connectTestServer(serverProcess.url));
    await serverProcess.stop();
  },

  device: [({ server, page }, provide) => provideDevice(page, server, provide), { auto: true }],

  secondDevice: async ({ browser, server }, provide) => {
    const context = await browser.newContext();

    await provideDevice(await context.newPage(), server, provide);
    await context.close();
  },
});

export { expect };
