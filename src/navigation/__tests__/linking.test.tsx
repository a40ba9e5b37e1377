import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildListing } from '../../../test/factories/listings';
import { createFakePlatform } from '../../../test/fakePlatform';
import { buildPage, server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import { AppProviders } from '../../AppProviders';
import { createLinking } from '../linking';
import { RootNavigator } from '../RootNavigator';

const LISTING_ID = '3f2a6c1e-8b7d-4e5f-9a0b-1c2d3e4f5a6b';
const CONVERSATION_ID = `${LISTING_ID}_7c9e6679-7425-40de-944b-e07fc1f90ae7`;
const APP_LINK = `boltyard://listings/${LISTING_ID}`;
const PUBLIC_LINK = `https://boltyard.example/public/listings/${LISTING_ID}`;

async function launchApp(url: string | null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const platform = createFakePlatform();
  const { store } = await createTestStore(platform);
  const navigation = createNavigationContainerRef();
  render(
    <AppProviders platform={platform} store={store}>
      <NavigationContainer
        ref={navigation}
        linking={createLinking(platform.apiUrl)}
      >
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  await act(() => Promise.resolve());
  return navigation;
}

beforeEach(() => {
  server
    .onGet('/listings')
    .reply(200, buildPage([buildListing({ title: 'Coilovers' })]));
  server
    .onGet(`/listings/${LISTING_ID}`)
    .reply(200, buildListing({ id: LISTING_ID, title: 'Hardtop' }));
});

it.each([APP_LINK, PUBLIC_LINK, `${PUBLIC_LINK}?fbclid=1&card=text#photo`])(
  'opens the listing of %s from a cold start',
  async url => {
    await launchApp(url);

    expect(await screen.findByText('Hardtop')).toBeOnTheScreen();
  },
);

it.each(['boltyard://', 'https://boltyard.example/public/'])(
  'opens a conversation above the tabs from %s',
  async prefix => {
    const navigation = await launchApp(
      `${prefix}conversations/${CONVERSATION_ID}`,
    );

    expect(navigation.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Chat', params: { conversationId: CONVERSATION_ID } },
    ]);
  },
);

it('leads back from a linked listing to Browse', async () => {
  await launchApp(APP_LINK);
  await screen.findByText('Hardtop');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Coilovers')).toBeOnTheScreen();
});

it('opens a link while the app is running', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await launchApp(null);
  await screen.findByText('Coilovers');

  act(() => addListener.mock.lastCall?.[1]({ url: PUBLIC_LINK }));

  expect(await screen.findByText('Hardtop')).toBeOnTheScreen();
});

it.each([
  'boltyard://',
  'boltyard://Profile',
  'boltyard://listings/..%2Fme',
  `https://other.example/public/listings/${LISTING_ID}`,
])('opens Browse for %s', async url => {
  await launchApp(url);

  expect(await screen.findByText('Coilovers')).toBeOnTheScreen();
});
