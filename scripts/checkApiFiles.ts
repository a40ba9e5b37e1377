// Fails if openapi.json or the app's API types differ from what `npm run generate:api` writes.

import { execSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PYTHON } from './commands';
import { exitWithError, SERVER_DIRECTORY } from './environment';

const expectedDocument = execSync(`${PYTHON} -m scripts.export_openapi`, {
  cwd: SERVER_DIRECTORY,
  maxBuffer: Infinity,
});
const document = readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'));
if (!document.equals(expectedDocument)) {
  exitWithError('server/openapi.json is stale. Run: npm run generate:api');
}

const typeCheck = spawnSync('npm', ['run', 'generate:types', '--', '--check']);
if (typeCheck.status !== 0) {
  exitWithError(
    'src/services/api/schema.d.ts is stale. Run: npm run generate:api',
  );
}
