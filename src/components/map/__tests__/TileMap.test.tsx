import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TORRANCE } from '../../../../test/fakePlatform';
import { renderWithProviders } from '../../../../test/render';
import { AreaCard } from '../AreaCard';
import { getDirectionsUrl } from '../directions';
import { MapControls } from '../MapControls';
import { TileMap, type VisibleArea } from '../TileMap';

function listTiles(zoom: number) {
  return screen.queryAllByTestId(new RegExp(`/tiles/${zoom}/`), {
    includeHiddenElements: true,
  });
}

function emitOnTiles(zoom: number, eventName: 'load' | 'error') {
  listTiles(zoom).forEach(tile => fireEvent(tile, eventName));
}

async function finishCameraAnimation() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function pressZoomIn() {
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  await finishCameraAnimation();
}

/** Opens at zoom 10, and returns the areas that the map reports. */
async function renderMap() {
  const areas: VisibleArea[] = [];
  await renderWithProviders(
    <TileMap
      label="Map"
      initialRegion={{ center: TORRANCE, spanKm: 50 }}
      interaction={{
        onPress: jest.fn(),
        onVisibleAreaChange: area => areas.push(area),
      }}
      overlay={<MapControls />}
      style={null}
    />,
  );
  fireEvent(screen.getByTestId('tile-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return areas;
}

test('the map credits its data', async () => {
  await renderMap();

  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

test('the previous zoom level stays while the next one loads', async () => {
  await renderMap();
  emitOnTiles(10, 'load');

  await pressZoomIn();

  expect(listTiles(11)).not.toHaveLength(0);
  expect(listTiles(10)).not.toHaveLength(0);
});

test('the previous zoom level is removed once the next one has loaded', async () => {
  await renderMap();
  emitOnTiles(10, 'load');
  await pressZoomIn();

  emitOnTiles(11, 'load');

  expect(listTiles(10)).toHaveLength(0);
});

test('a tile that fails to load shows no image', async () => {
  await renderMap();

  emitOnTiles(10, 'error');

  expect(listTiles(10)).toHaveLength(0);
});

test('a screen reader action moves the map north', async () => {
  const areas = await renderMap();

  fireEvent(screen.getByRole('img', { name: 'Map' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'panNorth' },
  });
  await finishCameraAnimation();

  expect(areas.at(-1)?.bounds.south).toBeCloseTo(TORRANCE.lat);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=33.84,-118.34'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=33.84%2C-118.34',
  ],
] as const)('Directions on %s links to %s', (operatingSystem, expectedUrl) => {
  expect(getDirectionsUrl(TORRANCE, operatingSystem)).toBe(expectedUrl);
});

test('Directions says so when no app opens the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app'));
  await renderWithProviders(
    <AreaCard place={{ ...TORRANCE, placeName: 'Torrance, CA' }} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));

  expect(await screen.findByText(/couldn’t open a maps app/)).toBeOnTheScreen();
});
