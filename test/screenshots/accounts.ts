import {
  captureScreen,
  expect,
  fillField,
  getHeading,
  openApp,
  openTab,
  pressButton,
  signInDemoUser,
  test,
} from '../e2e/support';
import {
  createUserWithoutPhone,
  enterSentCode,
  submitSignIn,
  submitSignUp,
} from '../e2e/support/authForms';

test('sign-up steps', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/email-verification\/confirm/);
  await openApp(page);
  await openTab(page, 'Sell');
  await captureScreen(page, 'sign-up');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');

  await submitSignUp(page, 'kai@example.com');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'sign-up-email-code');
  await fillField(page, '6-digit code', '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-up-wrong-code');
  await page.getByRole('link', { name: 'Change' }).click();
  await captureScreen(page, 'sign-up-change-email');
  await pressButton(page, 'Back');
  await enterSentCode(page, 'kai@example.com');

  await fillField(page, 'Mobile number', '2135550199');
  await captureScreen(page, 'sign-up-phone');
  await pressButton(page, 'Send code');
  await expect(getHeading(page, 'Check your texts')).toBeVisible();
  await captureScreen(page, 'sign-up-text-code');
  await enterSentCode(page, '+12135550199');

  await fillField(page, 'Display name', 'Kai M.');
  await page.getByRole('switch').click();
  await captureScreen(page, 'sign-up-profile');
});

test('unfinished sign-up', async ({ page }) => {
  await openApp(page, { user: await createUserWithoutPhone() });
  await pressButton(page, 'Profile');
  await expect(page.getByText(/^Verify your phone to/)).toBeVisible();
  await captureScreen(page, 'profile-unfinished');
  await pressButton(page, 'Finish signing up');
  await page.getByRole('button', { name: /^Country:/ }).click();
  await getHeading(page, 'Country').hover();
  await captureScreen(page, 'sign-up-country');
});

test('sign-in and password reset', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(/sign-in/);
  await openApp(page);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, 'seller@example.com', 'wrong-password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send code');
  await expect(getHeading(page, 'Choose a new password')).toBeVisible();
  await captureScreen(page, 'password-reset-code');
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await captureScreen(page, 'password-reset-offline');
});

test('profile and legal', async ({ page }) => {
  await openApp(page, { user: await signInDemoUser('business') });
  await pressButton(page, 'Profile');
  await expect(page.getByText('E-mail and phone verified')).toBeVisible();
  await captureScreen(page, 'profile');
  await pressButton(page, 'Privacy Policy');
  await expect(getHeading(page, 'Privacy Policy')).toBeVisible();
  await captureScreen(page, 'legal');
});
