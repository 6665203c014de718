import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { buildDevServer, getDevServerPath } from './devServerBinary';

const SERVER_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const { values: flags } = parseArgs({
  options: { fake: { type: 'boolean' }, lan: { type: 'boolean' } },
});
const serverKind = flags.fake ? 'fake' : 'postgres';
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${flags.lan ? findLanAddress() : '127.0.0.1'}:${SERVER_PORT}`;
const children: ChildProcess[] = [];

const environment: NodeJS.ProcessEnv = {
  HTTP_ADDRESS: `${flags.lan ? '0.0.0.0' : '127.0.0.1'}:${SERVER_PORT}`,
  // Without these two, Expo contacts its API and downloads DevTools before it starts.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
  EXPO_PUBLIC_API_URL: apiUrl,
};

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);

  if (!lanInterface) {
    throw new Error('--lan requires a network interface with an IPv4 address');
  }

  return lanInterface.address;
}

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** When one child exits, the others stop too. */
function startChild(command: string, args: string[], stdio: StdioOptions, cwd = '.'): ChildProcess {
  const child = spawn(command, args, { cwd, env: environment, stdio });

  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });

  return child;
}

function startExpo(projectDirectory: string, port: number, stdio: StdioOptions): void {
  startChild(process.execPath, [EXPO_CLI_PATH, 'start', `--port=${port}`], stdio, projectDirectory);
}

function startBundlers(): void {
  startExpo('.', METRO_PORT, 'inherit');
  startExpo('dev/preview', PREVIEW_PORT, ['ignore', 'inherit', 'inherit']);

  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for phones  http://${new URL(apiUrl).hostname}:${METRO_PORT}
  Server            ${apiUrl}
`);
}

function startServer(): void {
  console.log('Building the server. The first build takes a minute or two.');
  buildDevServer(serverKind);

  const { stdout } = startChild(
    getDevServerPath(serverKind),
    [],
    ['ignore', 'pipe', 'inherit'],
    'dev/server',
  );

  createInterface({ input: stdout as NodeJS.ReadableStream }).on('line', (line) => {
    console.log(line);

    if (line.startsWith('listening on')) {
      startBundlers();
    }
  });
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
startServer();
