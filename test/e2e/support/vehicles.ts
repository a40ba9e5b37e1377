import type { Page } from '@playwright/test';

import { getButton } from './search';

export async function waitForSheetToClose(page: Page) {
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function openGarage(page: Page) {
  await getButton(page, /^Profile/).click();
  await getButton(page, /^My Garage/).click();
}
