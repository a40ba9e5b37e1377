import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildErrorBody, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

async function signInAsSuspendedUser() {
  server
    .onPost('/auth/sign-in')
    .reply(403, buildErrorBody('account_suspended'));
  await renderScreen('Auth', { initialForm: 'signIn' });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'kai@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a-long-password');
  await pressControl('Sign in');
  await advanceTimers();
}

it('leads a suspended user to the deletion page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await signInAsSuspendedUser();

  await pressControl('Delete your account');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/\/public\/delete-account$/),
  );
});

it('leads a suspended user to the contact address', async () => {
  const contact = { title: 'Contact us', sections: [] };
  server
    .onGet('/legal')
    .reply(200, { contact, contactEmail: 'help@boltyard.example' });
  await signInAsSuspendedUser();

  await pressControl('Contact us');
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Write to us' })).toBeOnTheScreen();
});
