// Fails when openapi.yaml or the app's generated client differs from what the server's code yields.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment.mjs';

function readGeneratedFiles(): string {
  const clientDirectory = path.join(MOBILE_DIRECTORY, 'src/api');
  const clientPaths = readdirSync(clientDirectory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts'))
    .map(name => path.join(clientDirectory, name));
  return [path.join(SERVER_DIRECTORY, 'openapi.yaml'), ...clientPaths.sort()]
    .map(filePath => `${filePath}\n${readFileSync(filePath, 'utf8')}`)
    .join();
}

const previousContent = readGeneratedFiles();
execSync('npm run --silent generate:api', { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
if (readGeneratedFiles() !== previousContent) {
  console.error('openapi.yaml or src/api was out of date. Both are regenerated now: commit them.');
  process.exit(1);
}
