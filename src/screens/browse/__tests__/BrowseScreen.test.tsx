import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildListing } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { buildPage, server } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/render';
import { listingsApi } from '../../../services/api/listingsApi';

const COILOVERS = buildListing({ id: 'coilovers', title: 'Coilovers' });
const HARDTOP = buildListing({ id: 'hardtop', title: 'Hardtop' });

function renderBrowse(platform = createFakePlatform()) {
  return renderScreen('Tabs', { screen: 'Browse' }, { platform });
}

function answerCount(widerArea: { radiusKm: number | null } | null) {
  server.onGet('/search/count').reply(200, { count: 0, widerArea });
}

function getLastFeedParams(): unknown {
  return server.history.get.filter(({ url }) => url === '/listings').at(-1)
    ?.params;
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('the feed', () => {
  it('shows cards while every other request is unanswered', async () => {
    server.onGet('/listings').reply(200, buildPage([COILOVERS]));
    server.onAny().reply(() => new Promise(() => undefined));

    await renderBrowse();

    expect(await screen.findByText('Coilovers')).toBeOnTheScreen();
  });

  it('filters by the selected category', async () => {
    server.onGet('/listings').reply(200, buildPage([COILOVERS]));
    await renderBrowse();

    fireEvent.press(screen.getByRole('radio', { name: 'Wheels' }));

    await waitFor(() =>
      expect(getLastFeedParams()).toMatchObject({ category: 'wheels' }),
    );
  });

  it('loads a failed first page on Retry', async () => {
    server.onGet('/listings').replyOnce(500);
    server.onGet('/listings').reply(200, buildPage([COILOVERS]));
    await renderBrowse();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Coilovers')).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    server.onGet('/listings').replyOnce(200, buildPage([COILOVERS], 'next'));
    server.onGet('/listings').reply(200, buildPage([HARDTOP]));

    await renderBrowse();

    expect(await screen.findByText('Hardtop')).toBeOnTheScreen();
    expect(getLastFeedParams()).toMatchObject({ cursor: 'next' });
  });

  it('keeps its cards when the next page fails, and continues on Retry', async () => {
    server.onGet('/listings').replyOnce(200, buildPage([COILOVERS], 'next'));
    server.onGet('/listings').replyOnce(500);
    server.onGet('/listings').reply(200, buildPage([HARDTOP]));
    await renderBrowse();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Hardtop')).toBeOnTheScreen();
    expect(screen.getByText('Coilovers')).toBeOnTheScreen();
  });

  it('reloads when pulled', async () => {
    server.onGet('/listings').replyOnce(200, buildPage([COILOVERS]));
    server.onGet('/listings').reply(200, buildPage([HARDTOP, COILOVERS]));
    await renderBrowse();
    await screen.findByText('Coilovers');

    pullToRefresh();

    expect(await screen.findByText('Hardtop')).toBeOnTheScreen();
  });

  it('reports a failed refresh and keeps its cards', async () => {
    server.onGet('/listings').replyOnce(200, buildPage([COILOVERS]));
    server.onGet('/listings').reply(500);
    await renderBrowse();
    await screen.findByText('Coilovers');

    pullToRefresh();

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText('Coilovers')).toBeOnTheScreen();
  });

  it('shows a change after a save', async () => {
    const changedListing = { ...COILOVERS, title: 'Rebuilt coilovers' };
    server.onGet('/listings').replyOnce(200, buildPage([COILOVERS]));
    server.onGet('/listings').reply(200, buildPage([changedListing]));
    server.onPatch('/listings/coilovers').reply(200, changedListing);
    const { store } = await renderBrowse();
    await screen.findByText('Coilovers');

    await act(() =>
      store.dispatch(
        listingsApi.endpoints.updateListing.initiate({
          listingId: 'coilovers',
          changes: { title: changedListing.title },
        }),
      ),
    );

    expect(await screen.findByText('Rebuilt coilovers')).toBeOnTheScreen();
  });

  it('shows the stored cards under the banner after an offline restart', async () => {
    server.onGet('/listings').reply(200, buildPage([COILOVERS]));
    const { platform, persistor } = await renderBrowse();
    await screen.findByText('Coilovers');
    await act(() => persistor.flush());
    screen.unmount();
    jest.advanceTimersByTime(60_000);
    server.reset();
    server.onAny().networkError();

    await renderBrowse(platform);

    expect(
      await screen.findByText(/Showing listings from \d/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Coilovers')).toBeOnTheScreen();
  });
});

describe('an empty feed', () => {
  beforeEach(() => void server.onGet('/listings').reply(200, buildPage([])));

  it('opens Sell when no listing exists anywhere', async () => {
    answerCount(null);
    const { navigation } = await renderBrowse();
    await screen.findByText('No listings yet — be the first to sell');

    fireEvent.press(screen.getByRole('button', { name: 'Sell' }));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Sell'),
    );
  });

  it.each([
    ['Widen to 250 km', 250, expect.objectContaining({ radiusKm: 250 })],
    ['Show Worldwide', null, { cursor: null }],
  ])('offers "%s"', async (name, radiusKm, expectedParams) => {
    answerCount({ radiusKm });
    await renderBrowse();

    fireEvent.press(await screen.findByRole('button', { name }));

    await waitFor(() => expect(getLastFeedParams()).toEqual(expectedParams));
  });

  it('offers all categories when the category is empty', async () => {
    answerCount(null);
    await renderBrowse();
    fireEvent.press(screen.getByRole('radio', { name: 'Wheels' }));

    fireEvent.press(
      await screen.findByRole('button', { name: 'Show all categories' }),
    );

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: 'All' })).toBeChecked(),
    );
  });
});
