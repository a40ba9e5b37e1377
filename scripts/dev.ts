// Prepares the development database, then runs every development process.

import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  CELERY,
  GUNICORN,
  PYTHON,
  SINGLE_WORKER_OPTIONS,
  VITE_CONFIG_OPTION,
} from './commands';
import {
  loadEnvironmentFile,
  requireVirtualEnvironment,
  SERVER_DIRECTORY,
} from './environment';

const { values: options } = parseArgs({
  options: { 'without-metro': { type: 'boolean' } },
});

loadEnvironmentFile();
const {
  API_HOST = '127.0.0.1',
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;
process.env.PUBLIC_URL ??= `http://localhost:${API_PORT}`;

const serverCommands = [
  {
    name: 'api',
    command: `${GUNICORN} --bind ${API_HOST}:${API_PORT} --reload dev.app:app`,
  },
  {
    name: 'worker',
    command: `${CELERY} --app dev.app:celery worker --pool threads --concurrency 2 ${SINGLE_WORKER_OPTIONS}`,
  },
  {
    name: 'beat',
    command: `${CELERY} --app dev.app:celery beat --schedule var/beat-schedule`,
  },
].map(command => ({ ...command, cwd: SERVER_DIRECTORY }));

const previewCommand = {
  name: 'preview',
  command: `vite ${VITE_CONFIG_OPTION}`,
};

const metroCommand = {
  name: 'metro',
  command: `react-native start --port ${METRO_PORT} --no-interactive`,
};

/** The module prints its own error, so a failure only sets the exit status. */
function runPythonModule(moduleName: string): void {
  const { status } = spawnSync(PYTHON, ['-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

requireVirtualEnvironment();
mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true });
runPythonModule('dev.prepare');
runPythonModule('dev.seed');

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              ${process.env.PUBLIC_URL}
  Demo logins      dev/README.md
`);

const commands = [
  ...serverCommands,
  previewCommand,
  ...(options['without-metro'] ? [] : [metroCommand]),
];
concurrently(commands, {
  killOthersOn: ['success', 'failure'],
  padPrefix: true,
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
