import { act, screen } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildUnverifiedUser,
} from '../../../../test/factories/accounts';
import { server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { selectHasDraft } from '../../../store/draftSlice';
import { prefillDraft } from '../../../store/draftThunks';
import { sessionExpired } from '../../../store/sessionSlice';

async function renderProfile(user = buildCurrentUser()) {
  const result = await renderScreen('Profile', undefined, { user });
  await advanceTimers();
  return result;
}

it('opens the missing step of an unfinished sign-up', async () => {
  await renderProfile(buildUnverifiedUser());

  await pressControl('Finish signing up');

  expect(
    screen.getByRole('heading', { name: 'Check your e-mail' }),
  ).toBeOnTheScreen();
});

it('deletes the token on sign-out when the server is unreachable', async () => {
  server.onPost('/auth/sign-out').networkError();
  const { platform } = await renderProfile();

  await pressControl('Sign out');

  expect(await platform.tokenStorage.loadToken()).toBeNull();
});

it('warns before signing out deletes a draft', async () => {
  const { store } = await renderProfile();
  act(() => store.dispatch(prefillDraft({ title: 'Miata hardtop' })));

  await pressControl('Sign out');

  expect(screen.getByText(/deletes your unfinished listing/)).toBeOnTheScreen();
  expect(selectHasDraft(store.getState())).toBe(true);
});

it('deletes the draft when the sign-out is confirmed', async () => {
  const { store } = await renderProfile();
  act(() => store.dispatch(prefillDraft({ title: 'Miata hardtop' })));
  await pressControl('Sign out');

  await pressControl('Delete and sign out');

  expect(selectHasDraft(store.getState())).toBe(false);
});

it('tells the user that the session expired', async () => {
  const { store } = await renderProfile();

  act(() => void store.dispatch(sessionExpired()));

  expect(await screen.findByText('Your session has ended.')).toBeOnTheScreen();
});

it('loads the terms again on Retry', async () => {
  const terms = {
    title: 'Terms of Use',
    sections: [{ heading: 'Contact', paragraphs: ['Write to us.'] }],
  };
  server.onGet('/legal').replyOnce(500).onGet('/legal').reply(200, { terms });
  await renderProfile();
  await pressControl('Terms of Use');

  await pressControl('Retry');

  expect(screen.getByText('Write to us.')).toBeOnTheScreen();
});
