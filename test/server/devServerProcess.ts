import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { type DevServerKind, getDevServerPath } from '../../dev/scripts/devServerBinary';

export interface DevServerProcess {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the built dev server on a free port, and resolves once it listens. */
export async function startDevServer(
  kind: DevServerKind,
  flags: string[],
  env: Record<string, string> = {},
): Promise<DevServerProcess> {
  const child = spawn(getDevServerPath(kind), flags, {
    env: { ...process.env, HTTP_ADDRESS: '127.0.0.1:0', ...env },
  });
  const exit = once(child, 'close');

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';

    function readOutput(chunk: Buffer): void {
      output += chunk;

      const address = /listening on (http:\S+)\n/.exec(output)?.[1];

      if (address) {
        child.stdout.off('data', readOutput).resume();
        child.stderr.off('data', readOutput).resume();
        resolve(address);
      }
    }

    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    exit.then(
      () => reject(new Error(`${kind} server exited before listening:\n${output}`)),
      reject,
    );
  });

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
  }

  return { url, stop };
}
