import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { serverReachabilityChanged } from '../../../store/connectivitySlice';

const URL = '/me/notification-preferences';
const PREFERENCES = {
  messages: true,
  savedSearches: true,
  priceDrops: true,
  reviews: true,
};

async function renderProfile(platform = createFakePlatform()) {
  server.onGet(URL).reply(200, PREFERENCES);
  const result = await renderScreen('Profile', undefined, {
    user: buildCurrentUser(),
    platform,
  });
  await advanceTimers();
  return result;
}

function getPriceDropSwitch() {
  return screen.getByRole('switch', { name: 'Price drops' });
}

it('changes a switch before the server answers', async () => {
  server.onPatch(URL).reply(() => new Promise(() => undefined));
  await renderProfile();

  await pressControl('Price drops', 'switch');

  expect(getPriceDropSwitch()).not.toBeChecked();
  expect(listRequestBodies('patch', URL)).toEqual([{ priceDrops: false }]);
});

it('reverts a switch that could not be saved, and says so', async () => {
  server.onPatch(URL).reply(500);
  await renderProfile();

  await pressControl('Price drops', 'switch');

  expect(getPriceDropSwitch()).toBeChecked();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

it('disables the switches offline', async () => {
  const { store } = await renderProfile();

  act(() => void store.dispatch(serverReachabilityChanged(false)));

  expect(getPriceDropSwitch()).toBeDisabled();
});

it('loads the preferences again on Retry', async () => {
  server.onGet(URL).replyOnce(500);
  await renderProfile();

  await pressControl('Retry');

  expect(getPriceDropSwitch()).toBeChecked();
});

it('links to Settings when the permission is denied', async () => {
  const platform = createFakePlatform();
  jest.mocked(platform.permissions.getStatus).mockResolvedValue('denied');
  await renderProfile(platform);

  await pressControl('Settings');

  expect(platform.permissions.openSettings).toHaveBeenCalled();
});
