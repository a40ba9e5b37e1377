import { existsSync } from 'node:fs';
import path from 'node:path';

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  // No test reaches another host, such as YouTube for a thumbnail.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap(directory => [
        path.join(directory, 'chromium'),
        path.join(directory, 'chromium-browser'),
      ])
      .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Set CHROMIUM_PATH in .env');
  }
  return executablePath;
}
