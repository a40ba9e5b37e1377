import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../test/fakePlatform';
import { server } from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/render';
import { PlaceSheet } from '../PlaceSheet';

const MUNICH = { placeName: 'Munich, Germany', lat: 48.14, lng: 11.58 };

async function renderSheet(platform = createFakePlatform()) {
  const onSelect = jest.fn();
  const sheet = {
    isOpen: true,
    open: jest.fn(),
    close: jest.fn(),
    closeThen: jest.fn(),
    handleClosed: jest.fn(),
  };
  await renderWithProviders(<PlaceSheet sheet={sheet} onSelect={onSelect} />, {
    platform,
  });
  await advanceTimers();
  return onSelect;
}

it('selects a suggestion for a typed place', async () => {
  server.onGet('/geocode').reply(200, { items: [MUNICH] });
  const onSelect = await renderSheet();

  await enterText('Town or ZIP code', 'München');
  await advanceTimers();
  await pressControl(MUNICH.placeName);

  expect(onSelect).toHaveBeenCalledWith(MUNICH, 'typed');
});

it('rounds the position before sending it', async () => {
  server.onGet('/geocode/reverse').reply(200, MUNICH);
  const getPosition = () => Promise.resolve({ lat: 48.10499, lng: 11.60501 });
  await renderSheet(createFakePlatform({ location: { getPosition } }));

  await pressControl(/Use my location/);

  expect(server.history.get[0]?.params).toEqual({ lat: 48.1, lng: 11.61 });
});

it('says when no position is available', async () => {
  const getPosition = () => Promise.reject(new Error('timeout'));
  await renderSheet(createFakePlatform({ location: { getPosition } }));

  await pressControl(/Use my location/);

  expect(screen.getByText(/couldn’t find your position/)).toBeOnTheScreen();
});

it('greys out the position and links to Settings when denied', async () => {
  const platform = createFakePlatform();
  jest.mocked(platform.permissions.getStatus).mockResolvedValue('denied');
  await renderSheet(platform);

  await pressControl('Settings');

  expect(
    screen.getByRole('button', { name: /Use my location/ }),
  ).toBeDisabled();
  expect(platform.permissions.openSettings).toHaveBeenCalled();
});

it('ignores a position that arrives after the sheet has closed', async () => {
  server.onGet('/geocode/reverse').reply(200, MUNICH);
  const getPosition = () =>
    new Promise<typeof MUNICH>(resolve =>
      setTimeout(() => resolve(MUNICH), 10_000),
    );
  const onSelect = await renderSheet(
    createFakePlatform({ location: { getPosition } }),
  );
  await pressControl(/Use my location/);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onSelect).not.toHaveBeenCalled();
});
