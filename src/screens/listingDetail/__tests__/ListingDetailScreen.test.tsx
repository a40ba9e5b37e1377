import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildImage, buildListing } from '../../../../test/factories/listings';
import { buildErrorBody, server } from '../../../../test/fakeServer';
import { type RenderOptions, renderScreen } from '../../../../test/render';
import type { Schemas } from '../../../services/api/types';

const CARD = buildListing();
const LISTING_URL = `/listings/${CARD.id}`;

function renderFromCard(options?: RenderOptions) {
  return renderScreen(
    'ListingDetail',
    { listingId: CARD.id, card: CARD },
    options,
  );
}

async function renderLoaded(
  fields: Partial<Schemas['ListingDetail']> = {},
  options?: RenderOptions,
) {
  server.onGet(LISTING_URL).reply(200, buildListing(fields));
  const result = await renderFromCard(options);
  await screen.findByText(CARD.description);
  return result;
}

it('shows the card’s data before the response arrives', async () => {
  server.onGet(LISTING_URL).reply(() => new Promise(() => undefined));

  await renderFromCard();

  expect(screen.getByRole('heading', { name: CARD.title })).toBeOnTheScreen();
  expect(screen.getByText('$680')).toBeOnTheScreen();
});

it.each<[string, Partial<Schemas['ListingDetail']>]>([
  ['Fixed', {}],
  ['#coilovers', {}],
  ['Dani Reyes', {}],
  ['Sold', { status: 'sold' }],
  ['3-piece', { category: 'wheels', wheelPieces: 'three' }],
  [
    '142,000 mi',
    { category: 'vehicles', vehicleMileage: 142_000, mileageUnit: 'mi' },
  ],
])('shows "%s"', async (expectedText, fields) => {
  await renderLoaded(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('repeats the title in the header once the photo has scrolled away', async () => {
  await renderLoaded();

  fireEvent.scroll(screen.getByTestId('listing-detail'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });

  expect(screen.getAllByText(CARD.title)).toHaveLength(2);
});

it('opens the viewer at the carousel’s photo', async () => {
  await renderLoaded({ images: [buildImage('front'), buildImage('rear')] });
  fireEvent(screen.getByTestId('pager'), 'indexChange', 1);

  fireEvent.press(screen.getByRole('button', { name: 'Enlarge photo 2 of 2' }));

  expect(
    within(screen.getByLabelText('Photos')).getByText('2 / 2'),
  ).toBeOnTheScreen();
});

it('opens YouTube when the player fails', async () => {
  await renderLoaded({ youtubeVideoId: 'abcdefghijk' });
  fireEvent.press(screen.getByRole('button', { name: /Watch the video/ }));
  fireEvent(await screen.findByLabelText('YouTube player'), 'error');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  fireEvent.press(screen.getByRole('button', { name: 'Open in YouTube' }));

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.youtube.com/watch?v=abcdefghijk',
  );
});

it('says that a deleted listing is no longer available', async () => {
  server.onGet(LISTING_URL).reply(404, buildErrorBody('not_found'));

  await renderFromCard();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('loads the details on Retry after a failure', async () => {
  server.onGet(LISTING_URL).replyOnce(500);
  server.onGet(LISTING_URL).reply(200, CARD);
  await renderFromCard();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(CARD.description)).toBeOnTheScreen();
});

it('opens the form for the owner', async () => {
  const user = buildCurrentUser({ id: CARD.sellerId });
  const { navigation } = await renderLoaded({}, { user });

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EditListing',
      params: { listingId: CARD.id },
    }),
  );
});

it('offers no Edit to another user', async () => {
  await renderLoaded({}, { user: buildCurrentUser() });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
