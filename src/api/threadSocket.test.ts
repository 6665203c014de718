import { addCleanup } from '@test/cleanup';
import { startDevServer } from '@test/server/devServerProcess';
import { createConversation, postMessage } from '@test/server/supportData';
import { startTcpProxy } from '@test/server/tcpProxy';
import { connectTestServer } from '@test/server/testServer';

import { createThreadSocket } from './threadSocket';

async function startServer(env: Record<string, string> = {}) {
  const { url, stop } = await startDevServer('fake', ['-sample-data=false'], {
    SOCKET_PING_INTERVAL: '50ms',
    ...env,
  });

  addCleanup(stop);

  return { url, stop, ...(await createConversation(connectTestServer(url))) };
}

async function startProxy(url: string) {
  const proxy = await startTcpProxy(url);

  addCleanup(proxy.close);

  return proxy;
}

function openSocket(url: string, getToken: () => string) {
  const socket = createThreadSocket(url, getToken);

  addCleanup(() => socket.disconnect());

  return socket.connect();
}

async function connectSocket(url: string, getToken: () => string) {
  const socket = openSocket(url, getToken);

  await waitForEvent(socket, 'connect');

  return socket;
}

function waitForEvent(emitter: object, name: string): Promise<unknown> {
  return new Promise((resolve) => (emitter as NodeJS.EventEmitter).once(name, resolve));
}

it('receives the events of a reply', async () => {
  const { url, user, consultant, threadId } = await startServer();
  const socket = await connectSocket(url, () => user.token);
  const events = [waitForEvent(socket, 'message:new'), waitForEvent(socket, 'thread:status')];

  await postMessage(consultant, threadId, 'They do.');

  expect(await Promise.all(events)).toEqual([{ threadId }, { threadId }]);
});

it('keeps one connection across heartbeats', async () => {
  const { url, user } = await startServer();
  const socket = await connectSocket(url, () => user.token);
  const expectedId = socket.id;

  for (let pingCount = 0; pingCount < 5; pingCount += 1) {
    await waitForEvent(socket.io, 'ping');
  }

  expect(socket.id).toBe(expectedId);
});

it('reconnects after the connection is cut', async () => {
  const { url, user } = await startServer();
  const proxy = await startProxy(url);
  const socket = await connectSocket(proxy.url, () => user.token);

  proxy.setConnected(false);
  await waitForEvent(socket, 'disconnect');
  proxy.setConnected(true);
  await waitForEvent(socket, 'connect');

  expect(socket.connected).toBe(true);
});

it('reconnects with the current token after a server restart', async () => {
  let server = await startServer();
  const proxy = await startProxy(server.url);
  const socket = await connectSocket(proxy.url, () => server.user.token);
  const disconnection = waitForEvent(socket, 'disconnect');

  await server.stop();
  expect(await disconnection).toBe('transport close');

  // The in-memory server restarts empty, so the client is held back until it has a user again.
  proxy.setConnected(false);
  server = await startServer({ HTTP_ADDRESS: new URL(server.url).host });
  proxy.setConnected(true);
  await waitForEvent(socket, 'connect');

  expect(socket.connected).toBe(true);
});

it('is refused with a bad token, and does not retry', async () => {
  const { url } = await startServer();
  const socket = openSocket(url, () => 'not-a-token');

  expect(await waitForEvent(socket, 'connect_error')).toMatchObject({ message: 'unauthorized' });
  expect(socket.active).toBe(false);
});

it('is disconnected by sign-out, and does not retry', async () => {
  const { url, user } = await startServer();
  const socket = await connectSocket(url, () => user.token);
  const disconnection = waitForEvent(socket, 'disconnect');

  await user.http.post('/auth/sign-out');

  expect(await disconnection).toBe('io server disconnect');
  expect(socket.active).toBe(false);
});

it('keeps the path of an API address that has one', () => {
  const socket = createThreadSocket('https://example.com/pentad/', () => 'token');

  expect(socket.io.opts.path).toBe('/pentad/socket.io/');
});
