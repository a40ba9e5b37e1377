import type { Page } from '@playwright/test';

import { waitForCode } from './api';
import { fillField, pressButton } from './controls';
import { createUnverifiedUser, PASSWORD } from './users';

export async function submitSignUp(page: Page, email: string) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
}

export async function submitSignIn(
  page: Page,
  email: string,
  password: string,
) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function submitPhone(page: Page, text: string) {
  await fillField(page, 'Mobile number', text);
  await pressButton(page, 'Send code');
}

export async function enterSentCode(page: Page, recipient: string, index = 0) {
  await fillField(page, '6-digit code', await waitForCode(recipient, index));
}

export async function createUserWithoutPhone() {
  const user = await createUnverifiedUser();
  await user.api.POST('/me/email-verification/confirm', {
    body: { code: await waitForCode(user.email) },
  });
  return user;
}
