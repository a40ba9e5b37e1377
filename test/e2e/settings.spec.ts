import {
  choosePhotos,
  createApiClient,
  createUser,
  expect,
  fillField,
  getHeading,
  openApp,
  PASSWORD,
  PHOTO_PATHS,
  pressButton,
  test,
} from './support';
import { enterSentCode } from './support/authForms';
import {
  createNegotiation,
  getComposer,
  getMessageList,
  postMessage,
} from './support/chat';
import { API_URL } from './support/settings';

function signIn(email: string) {
  return createApiClient().POST('/auth/sign-in', {
    body: { email, password: PASSWORD },
  });
}

test('the other party keeps a readable conversation with a deleted user', async ({
  page,
  openSecondApp,
}) => {
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Does it fit a 1994?' });
  await postMessage(seller, conversationId, { text: 'It bolts right in.' });
  await openApp(page, { user: seller });
  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Your password', PASSWORD);

  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(signIn(seller.email)).rejects.toThrow('invalid_credentials');
  const buyerPage = await openSecondApp({ user: buyer, path });
  await expect(getMessageList(buyerPage)).toContainText('It bolts right in.');
  await expect(buyerPage.getByText('Deleted user').first()).toBeVisible();
  await expect(buyerPage.getByText(seller.displayName)).toHaveCount(0);
  await expect(getComposer(buyerPage)).toHaveCount(0);
});

test('the web page deletes an account', async ({ page }) => {
  const user = await createUser();
  await page.goto(`${API_URL}/public/delete-account`);
  await fillField(page, 'E-mail', user.email);
  await fillField(page, 'Password', PASSWORD);

  await pressButton(page, 'Delete my account');

  await expect(getHeading(page, 'Your account is deleted')).toBeVisible();
  await expect(signIn(user.email)).rejects.toThrow('invalid_credentials');
});

test('a changed e-mail address signs in', async ({ page }) => {
  const user = await createUser();
  await openApp(page, { user });
  await pressButton(page, 'Profile');
  await page.getByRole('button', { name: /^E-mail/ }).click();
  await fillField(page, 'New e-mail', 'New@Example.com ');
  await fillField(page, 'Your password', PASSWORD);
  await pressButton(page, 'Send code');

  await enterSentCode(page, 'new@example.com');

  await expect(
    page.getByRole('button', { name: /^E-mail.*new@example.com/ }),
  ).toBeVisible();
  expect((await signIn('new@example.com')).data?.user.id).toBe(user.id);
});

test('an edited profile is saved with its photo', async ({ page }) => {
  const user = await createUser();
  await openApp(page, { user });
  await pressButton(page, 'Profile');
  await pressButton(page, 'Edit');
  await fillField(page, 'Display name', 'Alex R.');
  await pressButton(page, 'Add a photo');
  await choosePhotos(page, () => pressButton(page, 'Choose from gallery'), [
    PHOTO_PATHS[0],
  ]);
  await expect(page.getByText('Photo saved')).toBeVisible();

  await pressButton(page, 'Save');

  await expect(page.getByText('Alex R.')).toBeVisible();
  expect((await user.api.GET('/me')).data).toMatchObject({
    displayName: 'Alex R.',
    avatarUrl: expect.stringContaining('/thumbnail.jpg'),
  });
});
