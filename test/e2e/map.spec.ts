import type { Locator, Page } from '@playwright/test';

import {
  createListing,
  createUser,
  expect,
  getButton,
  openApp,
  openTab,
  pressButton,
  test,
} from './support';
import { getCards, submitKeyword } from './support/search';

type Point = { x: number; y: number };

const TOUCH_STEP_COUNT = 12;
const REST_BEFORE_LIFT_SECONDS = 0.2;
const WEST_PIN = { title: 'West turbo', priceCents: 20_000, lng: -118.45 };
const EAST_PIN = { title: 'East turbo', priceCents: 90_000, lng: -118.15 };

async function openMap(page: Page, listings: object[]) {
  const seller = await createUser();
  for (const fields of listings) {
    await createListing(seller, fields);
  }
  await openApp(page);
  await page.getByRole('radio', { name: 'Local' }).click();
  await openTab(page, 'Search');
  await submitKeyword(page, 'turbo');
  await page.getByRole('radio', { name: 'Map' }).click();
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The horizontal distance between the two pins on screen. */
async function measurePinDistance(page: Page) {
  const west = await getCenter(getButton(page, 'Listing, $200'));
  const east = await getCenter(getButton(page, 'Listing, $900'));
  return east.x - west.x;
}

/** Moves each finger horizontally. Playwright's own touchscreen only taps. */
async function moveFingers(page: Page, fingers: (Point & { endX: number })[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ x, y, endX }, id) => ({
        id,
        x: x + ((endX - x) * step) / TOUCH_STEP_COUNT,
        y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    // Lifted in motion, the fingers start a fling, and Chromium drops the tap that stops one.
    timestamp: Date.now() / 1000 + REST_BEFORE_LIFT_SECONDS,
  });
}

test('a price pin leads to its listing', async ({ page }) => {
  await openMap(page, [WEST_PIN, EAST_PIN]);

  await getButton(page, 'Listing, $900').tap();
  await getCards(page, 'East turbo').click();

  await expect(page.getByText('Approximate area')).toBeAttached();
});

test('a selected pin moves clear of its card', async ({ page }) => {
  await openMap(page, [{ ...WEST_PIN, lat: 33.34 }]);
  const pin = getButton(page, 'Listing, $200');

  await pin.tap();

  const cardBox = await getCards(page).boundingBox();
  await expect
    .poll(async () => (await getCenter(pin)).y)
    .toBeLessThan(cardBox!.y);
});

test('a tap on the map closes the card', async ({ page }) => {
  await openMap(page, [WEST_PIN]);
  await getButton(page, 'Listing, $200').tap();
  await expect(getCards(page)).toHaveCount(1);

  await page.touchscreen.tap(200, 260);

  await expect(getCards(page)).toHaveCount(0);
});

test('every listing at one point has a card', async ({ page }) => {
  const titles = ['First turbo', 'Second turbo', 'Third turbo'];
  await openMap(
    page,
    titles.map(title => ({ title })),
  );

  await getButton(page, '3 listings').tap();

  for (const title of titles.reverse()) {
    await getCards(page, title).scrollIntoViewIfNeeded();
    await expect(getCards(page, title)).toBeInViewport();
  }
});

test('a cluster zooms in until its pins separate', async ({ page }) => {
  await openMap(page, [WEST_PIN, { ...EAST_PIN, lng: -118.4 }]);

  await getButton(page, '2 listings').tap();

  await expect(getButton(page, /^Listing, /)).toHaveCount(2);
});

test('the results follow a drag, and the locate button returns', async ({
  page,
}) => {
  await openMap(page, [WEST_PIN]);
  await expect(getButton(page, 'Listing, $200')).toBeVisible();

  await moveFingers(page, [{ x: 370, y: 300, endX: 20 }]);
  await expect(page.getByText('No matches here')).toBeVisible();

  await getButton(page, 'Show my location').tap();
  await expect(getButton(page, 'Listing, $200')).toBeInViewport();
});

test('a double tap doubles the scale', async ({ page }) => {
  await openMap(page, [WEST_PIN, EAST_PIN]);
  const distance = await measurePinDistance(page);

  await page.mouse.dblclick(210, 380);

  await expect
    .poll(() => measurePinDistance(page))
    .toBeCloseTo(2 * distance, 0);
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await openMap(page, [WEST_PIN, EAST_PIN]);
  const distance = await measurePinDistance(page);
  const { x, y } = await getCenter(getButton(page, 'Listing, $200'));

  await moveFingers(page, [
    { x: x - 60, y, endX: x - 130 },
    { x: x + 60, y, endX: x + 130 },
  ]);

  expect(await measurePinDistance(page)).toBeGreaterThan(1.3 * distance);
  const pinCenter = await getCenter(getButton(page, 'Listing, $200'));
  expect(Math.abs(pinCenter.x - x)).toBeLessThan(10);
});

test('Directions hands the rounded coordinates to the maps app', async ({
  page,
}) => {
  await createListing(await createUser(), { lat: 33.83589, lng: -118.34063 });
  await page.context().route(/google\.com/, route => route.fulfill());
  await openApp(page);
  await getCards(page).click();

  const popup = page.context().waitForEvent('page');
  await pressButton(page, 'Directions');

  await expect(await popup).toHaveURL(
    'https://www.google.com/maps/dir/?api=1&destination=33.84%2C-118.34',
  );
});
