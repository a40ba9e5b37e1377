import { defineConfig } from '@playwright/test';
import path from 'node:path';

import {
  CELERY,
  GUNICORN,
  SINGLE_WORKER_OPTIONS,
  VITE_CONFIG_OPTION,
} from './scripts/commands';
import {
  requireVirtualEnvironment,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './scripts/environment';
import { CHROMIUM_ARGUMENTS, findChromium } from './test/e2e/support/chromium';
import {
  API_URL,
  E2E_API_PORT,
  E2E_DATABASE_URL,
  E2E_PREVIEW_PORT,
  PREVIEW_URL,
} from './test/e2e/support/settings';

requireVirtualEnvironment();

const previewDirectory = path.join(ROOT_DIRECTORY, 'build', 'e2e-preview');
const viteOptions = `${VITE_CONFIG_OPTION} --outDir "${previewDirectory}" --logLevel error`;
// With gunicorn's 2 seconds, a test can send a request on a connection that the server is closing.
const keepAliveOption = '--keep-alive 3600';
const apiCommand = `${GUNICORN} ${keepAliveOption} --bind 127.0.0.1:${E2E_API_PORT} --log-level warning "dev.e2e.app:create_e2e_app()"`;
// The reset route relies on the solo pool, which runs tasks in order.
const workerCommand = `${CELERY} --app dev.e2e.app:celery worker --pool solo --loglevel error ${SINGLE_WORKER_OPTIONS}`;
const previewCommand = `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${E2E_PREVIEW_PORT}`;

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: {
    E2E_DATABASE_URL,
    DATABASE_URL: E2E_DATABASE_URL,
    MEDIA_URL: path.join(SERVER_DIRECTORY, 'var', 'e2e', 'media'),
    PUBLIC_URL: API_URL,
    // Celery otherwise warns at every start under root, as in CI.
    PYTHONWARNINGS: 'ignore:::celery.platforms',
  },
};

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/waitForApi.ts',
  // The tests share one database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  // Playwright starts these in order, and waits only for those with a `url`.
  webServer: [
    { name: 'worker', command: workerCommand, ...serverOptions },
    { name: 'api', command: apiCommand, ...serverOptions },
    {
      name: 'preview',
      command: previewCommand,
      env: { API_PORT: E2E_API_PORT },
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
