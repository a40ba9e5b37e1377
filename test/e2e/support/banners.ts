import { expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PYTHON } from '../../../scripts/commands';
import { SERVER_DIRECTORY } from '../../../scripts/environment';
import { E2E_DATABASE_URL } from './settings';

/** Runs the operator's `flask banner add` with these options. */
export function addBanner(options: Record<string, string>) {
  const command = '-m flask --app dev.app banner add'.split(' ');
  execFileSync(PYTHON, [...command, ...Object.entries(options).flat()], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: E2E_DATABASE_URL,
      MEDIA_URL: path.join(SERVER_DIRECTORY, 'var', 'e2e', 'media'),
    },
  });
}

export async function scrollToAd(page: Page) {
  await page.getByRole('radio', { name: 'Worldwide' }).click();
  await page.getByRole('link').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(page.getByTestId('ad-card').first()).toBeAttached({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  await page
    .getByTestId('ad-card')
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
