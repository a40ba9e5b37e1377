import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Adds the variables of .env to `process.env`. Those already set win. */
export function loadEnvironmentFile(): void {
  const environmentFile = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentFile)) {
    process.loadEnvFile(environmentFile);
  }
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireVirtualEnvironment(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    exitWithError('server/.venv is missing. Run: poetry -C server install');
  }
}
