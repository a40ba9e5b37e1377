import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUnverifiedUser } from '../../../../test/factories/accounts';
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
import { networkChanged } from '../../../store/connectivitySlice';

const CONFIRM_URL = '/me/email-verification/confirm';

async function resumeSignUp(user = buildUnverifiedUser()) {
  await renderScreen('Auth', undefined, { user });
  await advanceTimers();
}

async function submitSignIn() {
  await renderScreen('Auth', { initialForm: 'signIn' });
  await enterText('E-mail', 'kai@example.com');
  await enterText('Password', 'wrong-password');
  await pressControl('Sign in');
}

it.each([
  ['Check your e-mail', {}],
  ['Verify your phone', { emailVerified: true }],
  ['Check your texts', { emailVerified: true, phone: '+12135550123' }],
  ['Set up your profile', { emailVerified: true, phoneVerified: true }],
])('resumes at "%s"', async (name, progress) => {
  await renderScreen('Auth', undefined, {
    user: buildUnverifiedUser(progress),
  });

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('requires the terms before it signs up', async () => {
  await renderScreen('Auth', undefined);
  await enterText('E-mail', 'kai@example.com');
  await enterText('Password', 'a-long-password');

  await pressControl('Create account');

  expect(
    screen.getByText('Accept the terms to create your account'),
  ).toBeOnTheScreen();
  expect(listRequestBodies('post', '/auth/sign-up')).toEqual([]);
});

it('reveals the password on request', async () => {
  await renderScreen('Auth', undefined);

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('disables the form offline and says why', async () => {
  const { store } = await renderScreen('Auth', undefined);

  act(() => void store.dispatch(networkChanged(false)));

  expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});

it('explains refused credentials', async () => {
  server
    .onPost('/auth/sign-in')
    .reply(401, buildErrorBody('invalid_credentials'));

  await submitSignIn();

  expect(
    screen.getByText('That e-mail and password don’t match.'),
  ).toBeOnTheScreen();
});

it('says when a rate-limited sign-in can be repeated', async () => {
  const { error } = buildErrorBody('rate_limit_exceeded');
  server
    .onPost('/auth/sign-in')
    .reply(429, { error: { ...error, retryAfterSeconds: 700 } });

  await submitSignIn();

  expect(
    screen.getByText('Too many tries. Try again in 12 minutes.'),
  ).toBeOnTheScreen();
});

it.each(['482913', '482 913', '４８２９１３', 'Valid for 10 minutes: 482913'])(
  'submits the code in "%s" without a tap',
  async text => {
    server
      .onPost(CONFIRM_URL)
      .reply(200, buildUnverifiedUser({ emailVerified: true }));
    await resumeSignUp();

    await enterText('6-digit code', text);

    expect(listRequestBodies('post', CONFIRM_URL)).toEqual([
      { code: '482913' },
    ]);
  },
);

it('clears a refused code and shows the reason', async () => {
  server
    .onPost(CONFIRM_URL)
    .reply(422, buildErrorBody('code_incorrect', { code: 'Wrong code' }));
  await resumeSignUp();

  await enterText('6-digit code', '000000');

  expect(screen.getByText('Wrong code')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a server failure', async () => {
  server.onPost(CONFIRM_URL).reply(500);
  await resumeSignUp();

  await enterText('6-digit code', '482913');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

it('offers another code only after the resend delay', async () => {
  server
    .onPost('/me/email-verification')
    .reply(200, { destination: 'kai@example.com', resendAfterSeconds: 3 });
  await resumeSignUp();
  await pressControl('Send a new code');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(
    screen.getByRole('button', { name: 'Send a new code' }),
  ).toBeOnTheScreen();
});

it('saves the business name and type with the profile', async () => {
  const user = buildUnverifiedUser({
    emailVerified: true,
    phoneVerified: true,
  });
  server.onPatch('/me').reply(200, user);
  await resumeSignUp(user);
  await enterText('Display name', 'Kai');
  fireEvent.press(screen.getByRole('switch'));
  await enterText('Business name', 'Harbor Salvage');
  await pressControl('Business type: Choose');
  fireEvent.press(screen.getByRole('radio', { name: 'Salvage yard' }));

  await pressControl('Finish');

  expect(listRequestBodies('patch', '/me')).toEqual([
    {
      displayName: 'Kai',
      businessName: 'Harbor Salvage',
      businessType: 'salvage_yard',
    },
  ]);
});
