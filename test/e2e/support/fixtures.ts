import { test as base, expect, type Page } from '@playwright/test';

import { ConsoleMonitor } from './ConsoleMonitor';
import { applyFontScale } from './fontScale';
import { type AppOptions, openApp } from './preview';
import { API_URL } from './settings';

// The first reset with demo data runs the seed; later ones restore its snapshot.
const RESET_TIMEOUT_MS = 240_000;

export type TestOptions = {
  /** `test.use({ withDemoData: true })` starts from the seed, not from empty. */
  withDemoData: boolean;
  /** The phone's text size setting, where 1 is the default. */
  fontScale: number;
};

type Fixtures = {
  serverState: void;
  consoleMonitor: ConsoleMonitor;
  /** Opens the app on another device, with its own storage and connectivity. */
  openSecondApp: (options?: AppOptions) => Promise<Page>;
};

export const test = base.extend<TestOptions & Fixtures>({
  withDemoData: [false, { option: true }],
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, provide) => {
    await applyFontScale(page, fontScale);
    await provide(page);
  },

  serverState: [
    async ({ withDemoData }, provide) => {
      const response = await fetch(
        `${API_URL}/e2e/reset?withDemoData=${withDemoData}`,
        { method: 'POST' },
      );
      expect(response.status, 'POST /e2e/reset').toBe(204);
      await provide();
    },
    { auto: true, timeout: RESET_TIMEOUT_MS },
  ],

  consoleMonitor: [
    async ({ context }, provide) => {
      const monitor = new ConsoleMonitor();
      monitor.watchContext(context);
      await provide(monitor);
      expect(monitor.errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  openSecondApp: async ({ browser, consoleMonitor }, provide) => {
    const context = await browser.newContext();
    consoleMonitor.watchContext(context);
    await provide(async options => {
      const page = await context.newPage();
      await openApp(page, options);
      return page;
    });
    await context.close();
  },
});
