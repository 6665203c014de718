import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const UNSHIPPED_SOURCE = /^(dev|test|e2e|benchmarks)\/|^src\/.*\.test\.tsx?$/;

/** Lists the modules of a platform's exported bundle, relative to the repository root. */
function listBundleSources(platform: string): string[] {
  const directory = `build/bundles/_expo/static/js/${platform}`;

  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));

  if (!sources.includes('src/AppRoot.tsx')) {
    throw new Error(`the ${platform} source map does not list src/AppRoot.tsx`);
  }
  if (unshippedSources.length > 0) {
    throw new Error(`the ${platform} bundle must not contain: ${unshippedSources.join(', ')}`);
  }

  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
