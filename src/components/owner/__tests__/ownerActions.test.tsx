import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildPublicUser,
} from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildMyListing } from '../../../../test/factories/selling';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { renderMyListing } from '../../../../test/renderMyListings';
import { selectDraftValues } from '../../../store/draftSlice';
import { prefillDraft } from '../../../store/draftThunks';

const LISTING_URL = '/listings/listing-1';
const SALE_URL = `${LISTING_URL}/mark-sold`;

beforeEach(() => {
  server.onGet(LISTING_URL).reply(200, buildListing());
  server.onGet(`${LISTING_URL}/buyers`).reply(200, { items: [] });
  server.onPost(SALE_URL).reply(200, buildListing({ status: 'sold' }));
  server.onPost(`${LISTING_URL}/relist`).reply(200, buildListing());
  server.onDelete(LISTING_URL).reply(204, '');
});

describe('Mark Sold', () => {
  it('asks nothing when there is no buyer to name and no featured day to lose', async () => {
    await renderMyListing(buildMyListing());

    await pressControl('Mark Sold');

    expect(listRequestBodies('post', SALE_URL)).toEqual([{ buyerId: null }]);
  });

  it('removes the card before the list has reloaded', async () => {
    const listing = buildMyListing();
    await renderMyListing(listing);
    server.onGet('/me/listings').reply(() => new Promise(() => {}));

    await pressControl('Mark Sold');

    expect(screen.queryByText(listing.title)).toBeNull();
  });

  it('is undone by relisting', async () => {
    await renderMyListing(buildMyListing());
    await pressControl('Mark Sold');

    await pressControl('Undo');

    expect(listRequestBodies('post', `${LISTING_URL}/relist`)).toHaveLength(1);
  });

  it('names the chosen buyer', async () => {
    const buyer = buildPublicUser({ id: 'buyer-1', displayName: 'Tess' });
    server.onGet(`${LISTING_URL}/buyers`).reply(200, { items: [buyer] });
    await renderMyListing(buildMyListing());
    await pressControl('Mark Sold');

    fireEvent.press(screen.getByRole('radio', { name: 'Tess' }));
    await pressControl('Mark as sold');

    expect(listRequestBodies('post', SALE_URL)).toEqual([
      { buyerId: 'buyer-1' },
    ]);
  });

  it('warns first when featured days remain', async () => {
    await renderMyListing(
      buildMyListing({
        isFeatured: true,
        featuredUntil: '2099-01-17T12:00:00Z',
      }),
    );

    await pressControl('Mark Sold');

    expect(screen.getByText(/remaining days aren’t refunded/)).toBeVisible();
    expect(listRequestBodies('post', SALE_URL)).toEqual([]);
  });

  it('reports a failure', async () => {
    server.onPost(SALE_URL).reply(500);
    await renderMyListing(buildMyListing());

    await pressControl('Mark Sold');

    expect(screen.getByText(/Something went wrong/)).toBeVisible();
  });

  it('turns into Relist on Listing Detail', async () => {
    const user = buildCurrentUser({ id: 'seller-1' });
    await renderScreen('ListingDetail', { listingId: 'listing-1' }, { user });
    await flushRequests();

    await pressControl('Mark Sold');

    expect(screen.getByRole('button', { name: 'Relist' })).toBeVisible();
  });
});

describe('Delete', () => {
  it.each([
    ['Delete listing', 1],
    ['Cancel', 0],
  ])('followed by %s sends %i requests', async (label, requestCount) => {
    await renderMyListing(buildMyListing({ status: 'sold' }));
    await pressControl('Delete');

    await pressControl(label);

    expect(server.history.delete).toHaveLength(requestCount);
  });
});

describe('Sell similar', () => {
  it('opens Sell with the fields and without the photos', async () => {
    const { store, navigation } = await renderMyListing(
      buildMyListing({ status: 'sold' }),
    );

    await pressControl('Sell similar');

    expect(navigation.getCurrentRoute()?.name).toBe('Sell');
    expect(selectDraftValues(store.getState())).toMatchObject({
      title: 'Street coilovers for S13',
      price: '680',
      photos: [],
    });
  });

  it.each([
    ['Cancel', 'Unfinished draft'],
    ['Replace draft', 'Street coilovers for S13'],
  ])('followed by %s leaves the draft titled %s', async (label, title) => {
    const { store } = await renderMyListing(buildMyListing({ status: 'sold' }));
    act(() => store.dispatch(prefillDraft({ title: 'Unfinished draft' })));
    await pressControl('Sell similar');

    await pressControl(label);

    expect(selectDraftValues(store.getState())?.title).toBe(title);
  });
});
