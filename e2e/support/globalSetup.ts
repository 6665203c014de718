import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { buildDevServer } from '../../dev/scripts/devServerBinary';

/** Builds the server, and exports and serves the preview unless `PREVIEW_URL` names a running one. */
export default async function setUpSuite(): Promise<(() => void) | undefined> {
  buildDevServer('postgres');

  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  execSync('npx expo export --platform web --no-minify', {
    cwd: 'dev/preview',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer(sirv('dev/preview/dist', { single: true }));

  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => void server.close();
}
