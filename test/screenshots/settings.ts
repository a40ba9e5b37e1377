import type { Page } from '@playwright/test';

import {
  captureScreen,
  choosePhotos,
  createUser,
  expect,
  fillField,
  getHeading,
  openApp,
  PASSWORD,
  PHOTO_PATHS,
  pressButton,
  test,
} from '../e2e/support';
import {
  createNegotiation,
  getMessageList,
  postMessage,
} from '../e2e/support/chat';
import { API_URL } from '../e2e/support/settings';

const LONG_PROFILE = {
  displayName: 'Maximiliana Featherstonehaugh-Cholmondeley',
  businessName: 'South Bay Japanese Engine and Transmission Salvage',
  businessType: 'salvage_yard',
} as const;

async function openRow(page: Page, label: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

test('profile and its pages', async ({ page }) => {
  await openApp(page, { user: await createUser({ displayName: 'Kai M.' }) });
  await pressButton(page, 'Profile');
  await page.getByRole('switch', { name: 'Price drops' }).click();
  await captureScreen(page, 'settings-profile');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-profile-end');
  for (const [label, name] of [
    ['Safety tips', 'safety'],
    ['Contact us', 'contact'],
    ['Data credits', 'credits'],
  ] as const) {
    await pressButton(page, label);
    await expect(getHeading(page, label)).toBeVisible();
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
});

test('profile with long names, no permission and no connection', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests(/notification-preferences|socket\.io/);
  await page.route('**/me/notification-preferences', route =>
    route.fulfill({ status: 500 }),
  );
  await openApp(page, {
    user: await createUser(LONG_PROFILE),
    deniedPermissions: ['notifications'],
  });
  await pressButton(page, 'Profile');
  await expect(page.getByText(/Couldn’t load your notif/)).toBeVisible();
  await captureScreen(page, 'settings-profile-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to change settings')).toBeVisible();
  await captureScreen(page, 'settings-profile-offline');
});

test('editing the profile', async ({ page }) => {
  await openApp(page, { user: await createUser() });
  await pressButton(page, 'Profile');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'settings-edit');
  await pressButton(page, 'Add a photo');
  await choosePhotos(page, () => pressButton(page, 'Choose from gallery'), [
    PHOTO_PATHS[0],
  ]);
  await expect(page.getByText('Photo saved')).toBeVisible();
  await page.getByRole('switch', { name: 'I sell as a business' }).click();
  await captureScreen(page, 'settings-edit-photo');
  await pressButton(page, 'Back');
  await getHeading(page, 'Discard your changes?').hover();
  await captureScreen(page, 'settings-edit-discard');
});

test('password, phone, e-mail and deletion', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests(/\/me$/);
  await openApp(page, { user: await createUser() });
  await pressButton(page, 'Profile');
  await openRow(page, 'Password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Back');
  await openRow(page, 'Phone');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'settings-phone-errors');
  await pressButton(page, 'Back');
  await openRow(page, 'E-mail');
  await fillField(page, 'New e-mail', 'alex@example.com');
  await fillField(page, 'Your password', PASSWORD);
  await captureScreen(page, 'settings-email');
  await pressButton(page, 'Send code');
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  await captureScreen(page, 'settings-email-code');
  await pressButton(page, 'Back');
  await openRow(page, 'Delete account');
  await fillField(page, 'Your password', 'wrong password');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-delete');
});

test('blocked users', async ({ page }) => {
  const user = await createUser();
  for (const profile of [{ displayName: 'Dani Rivera' }, LONG_PROFILE]) {
    const { id } = await createUser(profile);
    await user.api.PUT('/me/blocks/{user_id}', {
      params: { path: { user_id: id } },
    });
  }
  await openApp(page, { user });
  await pressButton(page, 'Profile');
  await openRow(page, 'Blocked users');
  const buttons = page.getByRole('button', { name: 'Unblock' });
  await expect(buttons).toHaveCount(2);
  await captureScreen(page, 'settings-blocked');
  await buttons.first().click();
  await expect(buttons).toHaveCount(1);
  await buttons.click();
  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'settings-blocked-empty');
});

test('deletion on the web, and the other party’s view', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests(/delete-account/);
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Does it fit a 1994?' });
  await postMessage(seller, conversationId, { text: 'It bolts right in.' });
  await page.goto(`${API_URL}/public/delete-account`);
  await fillField(page, 'E-mail', seller.email);
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-delete-account');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await expect(getHeading(page, 'Your account is deleted')).toBeVisible();
  await captureScreen(page, 'web-account-deleted');
  await openApp(page, { user: buyer, path });
  await expect(getMessageList(page)).toContainText('It bolts right in.');
  await captureScreen(page, 'settings-deleted-user-chat');
});
