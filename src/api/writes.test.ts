import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { addCleanup } from '@test/cleanup';

import { createHttpClient, type HttpClient } from './httpClient';
import { sendWrite } from './writes';

async function createClientForListener(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');

  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());

  return createHttpClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

function sendRoleChange(http: HttpClient) {
  return sendWrite(http, { type: 'setRole', role: 'hr' }, 'idempotency-key');
}

it('reports a timeout as a temporary error', async () => {
  const http = await createClientForListener(() => undefined);
  http.defaults.timeout = 10;

  await expect(sendRoleChange(http)).rejects.toMatchObject({ kind: 'network' });
});

it("reports a captive portal's 200 as a temporary error", async () => {
  const http = await createClientForListener((_, response) => response.end('<h1>Wi-Fi</h1>'));

  await expect(sendRoleChange(http)).rejects.toMatchObject({ kind: 'server' });
});
