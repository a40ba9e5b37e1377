import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';
import type { TestOptions } from './test/e2e/support/fixtures';

// A project's name is also its directory under screenshots/.
export default defineConfig<TestOptions>({
  ...e2eConfig,
  testDir: 'test/screenshots',
  testMatch: '*.ts',
  timeout: 180_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2, withDemoData: true },
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 } } },
    { name: '320x568', use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'large-text',
      testMatch: 'mainScreens.ts',
      use: { viewport: { width: 360, height: 740 }, fontScale: 1.3 },
    },
  ],
});
