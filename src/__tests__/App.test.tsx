import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildListing } from '../../test/factories/listings';
import { createFakePlatform } from '../../test/fakePlatform';
import { buildPage, server } from '../../test/fakeServer';
import {
  advanceTimers,
  flushRequests,
  pressControl,
} from '../../test/interactions';
import { createTestStore } from '../../test/testStore';
import { App } from '../App';
import { AppProviders } from '../AppProviders';
import { AppNavigation } from '../navigation/AppNavigation';

const MALFORMED_LISTING = buildListing({ title: {} as string });

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

async function renderNavigation() {
  const platform = createFakePlatform();
  const { store } = await createTestStore(platform);
  render(
    <AppProviders platform={platform} store={store}>
      <AppNavigation />
    </AppProviders>,
  );
  await flushRequests();
}

describe('after a screen crashes', () => {
  it('returns to Browse without the response that caused it', async () => {
    server.onGet('/listings').reply(200, buildPage([MALFORMED_LISTING]));
    await renderNavigation();
    server
      .onGet('/listings')
      .reply(200, buildPage([buildListing({ title: 'Hardtop' })]));

    await pressControl('Back to Browse');

    expect(screen.getByText('Hardtop')).toBeVisible();
  });

  it('does not follow the launch link again', async () => {
    const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');
    getInitialUrl.mockResolvedValueOnce('boltyard://listings/abc');
    server.onGet('/listings/abc').reply(200, MALFORMED_LISTING);
    await renderNavigation();
    getInitialUrl.mockResolvedValueOnce('boltyard://listings/abc');

    await pressControl('Back to Browse');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });
});

describe('while loading the stored state', () => {
  async function renderWithStalledStorage() {
    const platform = createFakePlatform();
    // Without a position the app has no feed to request.
    platform.permissions.getStatus = () => new Promise(() => undefined);
    jest
      .spyOn(platform.storage, 'getItem')
      .mockReturnValueOnce(new Promise(() => undefined));
    render(<App platform={platform} />);
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    return platform;
  }

  it('replaces the splash screen when storage does not answer', async () => {
    const platform = await renderWithStalledStorage();

    expect(screen.getByText('Boltyard didn’t start')).toBeVisible();
    expect(platform.hideSplashScreen).toHaveBeenCalled();
  });

  it('loads again on Try again', async () => {
    await renderWithStalledStorage();

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeVisible();
  });

  it('reports a failure without waiting for the timeout', async () => {
    const platform = createFakePlatform();
    platform.network.subscribe = () => {
      throw new Error('The native module is unavailable');
    };

    render(<App platform={platform} />);
    await advanceTimers();

    expect(screen.getByText('Boltyard didn’t start')).toBeVisible();
  });
});
