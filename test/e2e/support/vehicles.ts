import type { Page } from '@playwright/test';

import { pressButton } from './controls';

export async function openGarage(page: Page) {
  await pressButton(page, /^Profile/);
  await pressButton(page, /^My Garage/);
}
