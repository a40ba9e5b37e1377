import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureSheet,
  createUser,
  getButton,
  getTextbox,
  openApp,
  openTab,
  pressButton,
  signInDemoUser,
  test,
  waitForSheetToClose,
} from '../e2e/support';
import { chooseCategory, openSellForm } from '../e2e/support/listingForm';
import { getCards, submitKeyword } from '../e2e/support/search';
import { openGarage } from '../e2e/support/vehicles';

async function scrollToTop(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('garage', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await openGarage(page);
  await page.getByRole('radio', { checked: true, name: /240SX/ }).waitFor();
  await captureScreen(page, 'garage');
  await pressButton(page, /^Remove 1994/);
  await captureSheet(page, 'garage-remove');
  await pressButton(page, 'Cancel');
  await waitForSheetToClose(page);
  await page.context().setOffline(true);
  await page.getByText('Connect to change your cars').waitFor();
  await captureScreen(page, 'garage-offline');
});

test('adding a car', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/vin-decoding/);
  await openApp(page, { user: await createUser() });
  await openGarage(page);
  await getButton(page, 'Add a car').waitFor();
  await captureScreen(page, 'garage-empty');
  await pressButton(page, 'Add a car');
  await getTextbox(page, 'Make').fill('s14');
  await getButton(page, /240SX · S14/).waitFor();
  await captureSheet(page, 'garage-chassis-code');
  await pressButton(page, /240SX · S14/);
  await pressButton(page, 'Fill in from a VIN');
  await getTextbox(page, 'VIN').fill('S14-012345');
  await pressButton(page, 'Fill in');
  await page.getByText(/A VIN has 17/).waitFor();
  await captureSheet(page, 'garage-vin-error');
});

test('parts that fit', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await page.getByText('Fits your car').first().waitFor();
  await page.getByRole('checkbox', { name: 'Fits my car' }).click();
  await getCards(page, 'clutch kit').waitFor();
  await captureScreen(page, 'fitment-browse');
  await getCards(page, '3-piece mesh').click();
  await page.getByText('Quantity').waitFor();
  await captureScreen(page, 'fitment-detail');
  await scrollToTop(page, 'Build');
  await captureScreen(page, 'fitment-detail-list');
});

test('wheel filters', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('buyer') });
  await openTab(page, 'Search');
  await submitKeyword(page, 'wheels');
  await pressButton(page, /^Filters/);
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: 'Wheels' })
    .click();
  await pressButton(page, /^Bolt pattern:/);
  await page.getByRole('radio', { name: '5×114.3' }).waitFor();
  await captureSheet(page, 'fitment-bolt-pattern');
  await page.getByRole('radio', { name: '5×114.3' }).click();
  await getTextbox(page, 'Min offset').fill('10');
  await getButton(page, /^Show \d/).waitFor();
  await captureSheet(page, 'fitment-filters');
  await pressButton(page, /^Show \d/);
  await waitForSheetToClose(page);
  await captureScreen(page, 'fitment-results');
});

test('part-out', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('luis') });
  await openTab(page, 'Search');
  await submitKeyword(page, 'parting out');
  await getCards(page, 'Parting out').click();
  await getCards(page, 'Axle-back muffler').waitFor();
  await scrollToTop(page, 'Year');
  await captureScreen(page, 'part-out-vehicle');
  await getCards(page, 'Axle-back muffler').click();
  await page.getByText('Comes from').scrollIntoViewIfNeeded();
  await captureScreen(page, 'part-out-part');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a part');
  await getButton(page, 'Unlink').waitFor();
  await captureScreen(page, 'part-out-sell');
  await scrollToTop(page, 'Fits');
  await captureScreen(page, 'sell-part-details');
  await pressButton(page, 'Add a car');
  await getTextbox(page, 'From year').fill('2000');
  await getTextbox(page, 'To year').fill('1996');
  await pressButton(page, 'Add');
  await captureSheet(page, 'sell-fitment-errors');
});

test('wheel and vehicle fields', async ({ page }) => {
  await openSellForm(page, { user: await signInDemoUser('seller') });
  await chooseCategory(page, 'Wheels');
  await pressButton(page, /^Bolt pattern:/);
  await getTextbox(page, 'In millimeters or inches').fill('5x4.5');
  await page
    .getByRole('radio', { name: '5×100' })
    .waitFor({ state: 'detached' });
  await captureSheet(page, 'sell-bolt-pattern');
  await page.getByRole('radio', { name: '5×114.3' }).click();
  await waitForSheetToClose(page);
  await getTextbox(page, 'Offset').fill('350');
  await pressButton(page, 'Publish for free');
  await page.getByText(/Enter -150/).waitFor();
  await scrollToTop(page, 'Category');
  await captureScreen(page, 'sell-wheel-sizes');
  await chooseCategory(page, 'Vehicles');
  await getTextbox(page, 'Make').fill('Nissan');
  await getTextbox(page, 'Model').fill('s');
  await getButton(page, 'Silvia').waitFor();
  await captureScreen(page, 'sell-vehicle-suggestions');
});

test('garage of a guest', async ({ page }) => {
  await openApp(page);
  await page.getByRole('checkbox', { name: 'Fits my car' }).click();
  await getButton(page, 'Sign up').waitFor();
  await captureScreen(page, 'garage-guest');
});
