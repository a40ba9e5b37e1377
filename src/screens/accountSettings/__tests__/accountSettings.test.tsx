import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { selectHasDraft } from '../../../store/draftSlice';
import { prefillDraft } from '../../../store/draftThunks';
import { sessionExpired } from '../../../store/sessionSlice';

const PASSWORD = 'current password';
const NEW_EMAIL = 'new@example.com';
const WRONG_PASSWORD_BODY = buildErrorBody('validation_failed', {
  password: 'Wrong password',
});

async function openSetting(rowName: string | RegExp) {
  const result = await renderScreen('Profile', undefined, {
    user: buildCurrentUser(),
  });
  await advanceTimers();
  await pressControl(rowName);
  return result;
}

async function requestEmailCode() {
  server
    .onPost('/me/email-change')
    .reply(200, { destination: NEW_EMAIL, resendAfterSeconds: 0 });
  await openSetting(/^E-mail/);
  await enterText('New e-mail', NEW_EMAIL);
  await enterText('Your password', PASSWORD);
  await pressControl('Send code');
}

async function submitDeletion() {
  await enterText('Your password', PASSWORD);
  await pressControl('Delete my account');
}

it('shows the new address on Profile after the code', async () => {
  server
    .onPost('/me/email-verification/confirm')
    .reply(200, buildCurrentUser({ email: NEW_EMAIL }));
  await requestEmailCode();

  await enterText('6-digit code', '123456');

  expect(screen.getByRole('button', { name: NEW_EMAIL })).toBeOnTheScreen();
});

it('resends the code without asking for the password again', async () => {
  await requestEmailCode();

  await pressControl('Send a new code');

  const expectedBody = { email: NEW_EMAIL, password: PASSWORD };
  expect(listRequestBodies('post', '/me/email-change')).toEqual([
    expectedBody,
    expectedBody,
  ]);
});

it('keeps the typed address for a correction', async () => {
  await requestEmailCode();

  await pressControl('Change', 'link');

  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(NEW_EMAIL);
});

it('requests a code for the new number in E.164 form', async () => {
  const phone = '+12135550188';
  server
    .onPost('/me/phone-change', { phone, password: PASSWORD })
    .reply(200, { destination: phone, resendAfterSeconds: 0 });
  await openSetting(/^Phone/);
  await enterText('Mobile number', '(213) 555-0188');
  await enterText('Your password', PASSWORD);

  await pressControl('Send code');

  expect(
    screen.getByRole('heading', { name: 'Check your texts' }),
  ).toBeOnTheScreen();
});

it('confirms a changed password', async () => {
  server
    .onPut('/me/password', { password: PASSWORD, newPassword: 'new password' })
    .reply(204, '');
  await openSetting('Password');
  await enterText('Current password', PASSWORD);
  await enterText('New password', 'new password');

  await pressControl('Save password');

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('offers to sign in when the session ends on a settings screen', async () => {
  const { store } = await openSetting('Password');

  act(() => void store.dispatch(sessionExpired()));

  expect(
    await screen.findByText('Sign in to manage your account.'),
  ).toBeOnTheScreen();
});

it('clears the token and the draft when the account is deleted', async () => {
  server.onDelete('/me').reply(204, '');
  const { store, platform } = await openSetting('Delete account');
  act(() => store.dispatch(prefillDraft({ title: 'Miata hardtop' })));

  await submitDeletion();

  expect(await platform.tokenStorage.loadToken()).toBeNull();
  expect(selectHasDraft(store.getState())).toBe(false);
});

it('keeps the session when the password for the deletion is wrong', async () => {
  server.onDelete('/me').reply(422, WRONG_PASSWORD_BODY);
  const { platform } = await openSetting('Delete account');

  await submitDeletion();

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  expect(await platform.tokenStorage.loadToken()).not.toBeNull();
});
