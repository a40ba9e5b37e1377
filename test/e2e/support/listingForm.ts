import type { Page } from '@playwright/test';

import { openTab, pressButton, waitForSheetToClose } from './controls';
import { type AppOptions, choosePhotos, openApp } from './preview';

export async function openSellForm(page: Page, options: AppOptions) {
  await openApp(page, options);
  await openTab(page, 'Sell');
}

export async function addGalleryPhotos(page: Page, photoPaths: string[]) {
  await pressButton(page, 'Add photos');
  await choosePhotos(
    page,
    () => page.getByRole('button', { name: 'Choose from gallery' }).click(),
    photoPaths,
  );
}

export async function chooseCategory(page: Page, name: string) {
  await page.getByRole('button', { name: /^Category:/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await waitForSheetToClose(page);
}

export async function chooseDeviceLocation(page: Page) {
  await page.getByRole('button', { name: /^Location:/ }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await waitForSheetToClose(page);
}
