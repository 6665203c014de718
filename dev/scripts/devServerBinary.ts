import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type DevServerKind = 'fake' | 'postgres';

export function getDevServerPath(kind: DevServerKind): string {
  return path.resolve(`build/dev-server/${kind}`);
}

export function buildDevServer(kind: DevServerKind): void {
  execFileSync('go', ['-C', 'dev/server', 'build', '-o', getDevServerPath(kind), `./cmd/${kind}`], {
    stdio: 'inherit',
  });
}
