import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '../../../../test/factories/listings';
import { createFakePlatform, TORRANCE } from '../../../../test/fakePlatform';
import { buildPage, server } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/render';
import type {
  PermissionStatus,
  PlatformServices,
} from '../../../platform/types';

const SAN_DIEGO = { placeName: 'San Diego, CA', lat: 32.72, lng: -117.16 };

function createPlatform(status: PermissionStatus, answer = status) {
  const platform = createFakePlatform();
  jest.mocked(platform.permissions.getStatus).mockResolvedValue(status);
  jest.mocked(platform.permissions.request).mockResolvedValue(answer);
  return platform;
}

async function renderBrowse(platform: PlatformServices) {
  const result = await renderScreen('Tabs', { screen: 'Browse' }, { platform });
  await screen.findByRole('link');
  return result;
}

async function closeApp({
  persistor,
}: Awaited<ReturnType<typeof renderBrowse>>) {
  await act(() => persistor.flush());
  screen.unmount();
}

function findAreaChip(name: string) {
  return screen.findByRole('button', { name });
}

beforeEach(() => {
  server.onGet('/listings').reply(200, buildPage([buildListing()]));
  server
    .onGet('/geocode/reverse', { params: TORRANCE })
    .reply(200, { placeName: 'Torrance, CA' });
  server.onGet('/geocode/reverse').reply(200, SAN_DIEGO);
});

it('starts Worldwide without a prompt when the permission is undetermined', async () => {
  const { platform } = await renderBrowse(createPlatform('undetermined'));

  expect(screen.getByRole('radio', { name: 'Worldwide' })).toBeChecked();
  expect(platform.permissions.request).not.toHaveBeenCalled();
});

it('starts Local when the permission is already granted', async () => {
  await renderBrowse(createPlatform('granted'));

  expect(await findAreaChip('Torrance · 50 km')).toBeOnTheScreen();
});

it('asks for the permission at the first use of Local', async () => {
  await renderBrowse(createPlatform('undetermined', 'granted'));

  fireEvent.press(screen.getByRole('radio', { name: 'Local' }));

  expect(await findAreaChip('Torrance · 50 km')).toBeOnTheScreen();
});

it('stays Worldwide with a banner when the user denies the permission', async () => {
  await renderBrowse(createPlatform('undetermined', 'denied'));

  fireEvent.press(screen.getByRole('radio', { name: 'Local' }));

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Worldwide' })).toBeChecked();
});

it('falls back to Worldwide when the device has no position', async () => {
  const platform = createPlatform('granted');
  jest
    .mocked(platform.location.getPosition)
    .mockRejectedValue(new Error('timeout'));

  await renderBrowse(platform);

  expect(screen.getByText(/We couldn’t find you/)).toBeOnTheScreen();
});

it('uses a place typed from the banner', async () => {
  server.onGet('/geocode').reply(200, { items: [SAN_DIEGO] });
  await renderBrowse(createPlatform('denied'));

  fireEvent.press(screen.getByRole('button', { name: 'Type a place' }));
  fireEvent.changeText(await screen.findByLabelText('Town or ZIP code'), 'san');
  fireEvent.press(await screen.findByRole('button', { name: /San Diego/ }));

  expect(await findAreaChip('San Diego · 50 km')).toBeOnTheScreen();
  expect(screen.queryByText(/Location is off/)).toBeNull();
});

it('stores only rounded coordinates', async () => {
  const platform = createPlatform('granted');
  jest
    .mocked(platform.location.getPosition)
    .mockResolvedValue({ lat: 33.83612, lng: -118.34071 });

  await closeApp(await renderBrowse(platform));

  expect(await platform.storage.getItem('persist:area')).toMatch(
    /33\.84,.*-118\.34,/,
  );
});

it('remembers the radius after a restart', async () => {
  const app = await renderBrowse(createPlatform('granted'));
  fireEvent.press(await findAreaChip('Torrance · 50 km'));
  fireEvent.press(await screen.findByRole('radio', { name: '25 km' }));
  await closeApp(app);

  await renderBrowse(app.platform);

  expect(await findAreaChip('Torrance · 25 km')).toBeOnTheScreen();
});

it('follows a device that has moved since the last launch', async () => {
  const app = await renderBrowse(createPlatform('granted'));
  await closeApp(app);
  jest.mocked(app.platform.location.getPosition).mockResolvedValue(SAN_DIEGO);

  await renderBrowse(app.platform);

  expect(await findAreaChip('San Diego · 50 km')).toBeOnTheScreen();
});
