import type { Page } from '@playwright/test';

import { type AppOptions, choosePhotos, openApp } from './preview';

export async function openSellForm(page: Page, options: AppOptions) {
  await openApp(page, options);
  await page.getByRole('tab', { name: 'Sell' }).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function addGalleryPhotos(page: Page, photoPaths: string[]) {
  await page.getByRole('button', { name: 'Add photos', exact: true }).click();
  await choosePhotos(
    page,
    () => page.getByRole('button', { name: 'Choose from gallery' }).click(),
    photoPaths,
  );
}

export async function chooseCategory(page: Page, name: string) {
  await page.getByRole('button', { name: /^Category:/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function chooseDeviceLocation(page: Page) {
  await page.getByRole('button', { name: /^Location:/ }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
