import {
  createUnverifiedUser,
  createUser,
  expect,
  fillField,
  getHeading,
  openApp,
  openTab,
  PASSWORD,
  pressButton,
  test,
} from './support';
import {
  createUserWithoutPhone,
  enterSentCode,
  submitPhone,
  submitSignIn,
  submitSignUp,
} from './support/authForms';

const EMAIL = 'kai@example.com';
const PHONE = '+12135550142';

test(
  'Sell opens the phone step when only the e-mail is verified',
  { tag: '@acceptance-02' },
  async ({ page }) => {
    await openApp(page, { user: await createUserWithoutPhone() });

    await openTab(page, 'Sell');

    await expect(getHeading(page, 'Verify your phone')).toBeVisible();
  },
);

test('a guest signs up from the Sell tab and lands on Sell', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Sell');

  await submitSignUp(page, 'Kai@Example.com ');
  await enterSentCode(page, EMAIL);
  await page.getByLabel('Mobile number').pressSequentially('2135550142');
  await pressButton(page, 'Send code');
  await enterSentCode(page, PHONE);
  await fillField(page, 'Display name', 'Kai');
  await pressButton(page, 'Finish');

  await expect(
    page.getByRole('tab', { name: 'Sell', selected: true }),
  ).toBeVisible();
});

test('a mistyped e-mail address can be corrected', async ({ page }) => {
  await openApp(page, { user: await createUnverifiedUser() });
  await openTab(page, 'Sell');

  await page.getByRole('link', { name: 'Change' }).click();
  await fillField(page, 'E-mail', EMAIL);
  await pressButton(page, 'Send code');
  await enterSentCode(page, EMAIL);

  await expect(getHeading(page, 'Verify your phone')).toBeVisible();
});

test('a mistyped number can be replaced by a pasted international one', async ({
  page,
}) => {
  await openApp(page, { user: await createUserWithoutPhone() });
  await openTab(page, 'Sell');
  await submitPhone(page, PHONE);

  await page.getByRole('link', { name: 'Change' }).click();
  await submitPhone(page, '+49 0151 23456789');
  await enterSentCode(page, '+4915123456789');

  await expect(getHeading(page, 'Set up your profile')).toBeVisible();
});

test('a national number is sent with the chosen country', async ({ page }) => {
  await openApp(page, { user: await createUserWithoutPhone() });
  await openTab(page, 'Sell');

  await page.getByRole('button', { name: /^Country:/ }).click();
  await fillField(page, 'Country or calling code', 'jap');
  await page.getByRole('radio', { name: 'Japan +81' }).click();
  await expect(getHeading(page, 'Country')).toBeHidden();
  await submitPhone(page, '090-1234-5678');

  await expect(page.getByText('+81 90 1234 5678')).toBeVisible();
});

test('an interrupted sign-up resumes at the text code after a restart', async ({
  page,
}) => {
  await openApp(page, { user: await createUserWithoutPhone() });
  await openTab(page, 'Sell');
  await submitPhone(page, PHONE);
  await expect(getHeading(page, 'Check your texts')).toBeVisible();

  await page.reload();
  await openTab(page, 'Sell');
  await enterSentCode(page, PHONE);

  await expect(getHeading(page, 'Set up your profile')).toBeVisible();
});

test('a user signs in and sees their profile', async ({ page }) => {
  const user = await createUser();
  await openApp(page);

  await pressButton(page, 'Sign in');
  await submitSignIn(page, user.email, PASSWORD);
  await pressButton(page, 'Profile');

  await expect(page.getByText('E-mail and phone verified')).toBeVisible();
});

test('signing out ends the session on the phone and on the server', async ({
  page,
}) => {
  const user = await createUser();
  await openApp(page, { user });
  await pressButton(page, 'Profile');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(() =>
    expect(user.api.GET('/me')).rejects.toThrow('401'),
  ).toPass();
});

test('a forgotten password is reset with an e-mailed code', async ({
  page,
}) => {
  const { email } = await createUser();
  await openApp(page);
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await enterSentCode(page, email, 1);
  await fillField(page, 'New password', 'another-long-password');
  await pressButton(page, 'Save password');

  await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
});
