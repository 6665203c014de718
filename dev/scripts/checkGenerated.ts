import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['src/generated/api.ts', 'server/api/api.gen.go'];

const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));

execSync('npm run --silent generate', { stdio: 'inherit' });

const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  throw new Error(`${stalePaths.join(' and ')} did not match openapi.yaml; commit the new version`);
}
