import type { Page, Route } from '@playwright/test';

import {
  createListing,
  createUser,
  expect,
  openApp,
  openTab,
  test,
} from './support';
import { createNegotiation, getMessageList, postMessage } from './support/chat';
import { API_URL } from './support/settings';

const API_PATTERN = `${API_URL}/**`;
const REQUEST_TIMEOUT_MS = 15_000;

function getBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

/** Restarts the app once `cachedText` is stored, with `handleRequest` in place of the API. */
async function restartWithoutApi(
  page: Page,
  cachedText: string,
  handleRequest = (route: Route): unknown => route.abort(),
) {
  await page.waitForFunction(
    text => localStorage.getItem('persist:apiCache')?.includes(text),
    cachedText,
  );
  await page.goto('about:blank');
  await page.route(API_PATTERN, handleRequest);
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.goto('/');
}

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowFailedRequests());

test(
  'without a network, Browse shows cached listings and Sell cannot post',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const listing = await createListing(await createUser());
    await openApp(page, { user: await createUser() });
    await expect(page.getByText(listing.title)).toBeVisible();

    await page.context().setOffline(true);

    await expect(getBanner(page)).toBeVisible();
    await expect(page.getByText(listing.title)).toBeVisible();
    await openTab(page, 'Sell');
    await expect(
      page.getByRole('button', { name: 'Connect to post' }),
    ).toBeDisabled();
  },
);

test(
  'a cold start with the API unreachable shows the feed and an opened listing',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const listing = await createListing(await createUser());
    const card = page.getByRole('link', { name: listing.title });
    await openApp(page, { user: await createUser() });
    await card.click();

    await restartWithoutApi(page, listing.description);

    await expect(getBanner(page)).toBeVisible();
    await openTab(page, 'Sell');
    await expect(
      page.getByRole('button', { name: 'Connect to post' }),
    ).toBeDisabled();
    await openTab(page, 'Browse');
    await card.click();
    await expect(page.getByText(listing.description)).toBeVisible();
  },
);

test('a cold start with the API unreachable shows the Inbox and an opened conversation', async ({
  page,
}) => {
  const { seller, buyer, conversationId } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Any leaks?' });
  await postMessage(seller, conversationId, { text: 'None at all' });
  const openConversation = async () => {
    await openTab(page, 'Inbox');
    await page.getByRole('link', { name: /None at all/ }).click();
  };
  await openApp(page, { user: buyer });
  await openConversation();

  await restartWithoutApi(page, 'Any leaks?');
  await openConversation();

  await expect(getMessageList(page).getByText('Any leaks?')).toBeVisible();
  await expect(getBanner(page)).toBeVisible();
});

test(
  'a request that times out puts the cached feed under the Offline banner',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const listing = await createListing(await createUser());
    await openApp(page, { user: await createUser() });

    await restartWithoutApi(page, listing.title, () => undefined);

    await expect(page.getByText(listing.title)).toBeVisible();
    await expect(getBanner(page)).toBeHidden();
    await expect(getBanner(page)).toBeVisible({
      timeout: 2 * REQUEST_TIMEOUT_MS,
    });
    await expect(page.getByText(listing.title)).toBeVisible();
  },
);

test('the feed refreshes when the API answers again', async ({ page }) => {
  const seller = await createUser();
  const listing = await createListing(seller);
  await openApp(page, { user: await createUser() });
  await restartWithoutApi(page, listing.title);
  await expect(getBanner(page)).toBeVisible();
  await createListing(seller, { title: 'Miata hardtop' });

  await page.unroute(API_PATTERN);

  await expect(page.getByText('Miata hardtop')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});
