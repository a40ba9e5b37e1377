import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildErrorBody, server } from '../../../../test/fakeServer';
import { flushRequests, pressControl } from '../../../../test/interactions';
import { renderScreen, renderWithProviders } from '../../../../test/render';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { networkChanged } from '../../../store/connectivitySlice';
import { ListingRow } from '../../listing/ListingRow';
import { useFavoriteSynchronization } from '../useFavoriteSynchronization';

const ADD = { name: 'Add to favorites' };
const REMOVE = { name: 'Remove from favorites' };
const URL = '/me/favorites/a';
const recordRender = jest.fn();

function Cards({ ids }: { ids: string[] }) {
  return ids.map((id, index) => (
    <Profiler key={index} id={id} onRender={() => void recordRender(id)}>
      <ListingRow listing={buildListing({ id })} />
    </Profiler>
  ));
}

function Subscriptions() {
  useCurrentUser();
  useFavoriteSynchronization();
  return null;
}

async function renderCards(ids: string[], favoriteIds: string[] = []) {
  server.onGet('/me/favorite-ids').reply(200, { listingIds: favoriteIds });
  const result = await renderWithProviders(
    <>
      <Subscriptions />
      <Cards ids={ids} />
    </>,
    {
      user: buildCurrentUser(),
    },
  );
  await flushRequests();
  return result;
}

function pressFirstHeart() {
  fireEvent.press(screen.getAllByRole('button', { name: /favorites$/ })[0]!);
}

it('fills every heart of the listing before the server answers', async () => {
  server.onPut(URL).reply(() => new Promise(() => {}));
  await renderCards(['a', 'a', 'b']);

  pressFirstHeart();

  expect(screen.getAllByRole('button', REMOVE)).toHaveLength(2);
});

it('re-renders only the toggled card', async () => {
  server.onPut(URL).reply(204, '');
  await renderCards(['a', 'b', 'c'], ['c']);
  recordRender.mockClear();

  pressFirstHeart();
  await flushRequests();

  expect(recordRender.mock.calls).toEqual([['a']]);
});

it('reverts a refused change and says why', async () => {
  server.onPut(URL).reply(409, buildErrorBody('favorite_limit_reached'));
  await renderCards(['a']);

  await pressControl(ADD.name);

  expect(screen.getByRole('button', ADD)).toBeOnTheScreen();
  expect(screen.getByText(/favorites are full/)).toBeOnTheScreen();
});

it('sends a second tap only after the first is answered', async () => {
  let answer = () => {};
  server
    .onPut(URL)
    .reply(() => new Promise(resolve => (answer = () => resolve([204, '']))));
  server.onDelete(URL).reply(204, '');
  await renderCards(['a']);
  await pressControl(ADD.name);
  await pressControl(REMOVE.name);
  expect(server.history.delete).toHaveLength(0);

  answer();
  await flushRequests();

  expect(server.history.delete).toHaveLength(1);
  expect(screen.getByRole('button', ADD)).toBeOnTheScreen();
});

it('restores a removed favorite with Undo', async () => {
  server.onAny(URL).reply(204, '');
  await renderCards(['a'], ['a']);
  await pressControl(REMOVE.name);

  await pressControl('Undo');

  expect(server.history.put).toHaveLength(1);
  expect(screen.getByRole('button', REMOVE)).toBeOnTheScreen();
});

it('explains itself offline and sends nothing', async () => {
  const { store } = await renderCards(['a']);
  act(() => void store.dispatch(networkChanged(false)));

  await pressControl(ADD.name);

  expect(
    screen.getByText(/Connect to change your favorites/),
  ).toBeOnTheScreen();
  expect(server.history.put).toHaveLength(0);
});

it('asks a guest on Listing Detail to sign up', async () => {
  const card = buildListing();
  server.onGet(`/listings/${card.id}`).reply(200, card);
  const { navigation } = await renderScreen('ListingDetail', {
    listingId: card.id,
    card,
  });

  await pressControl(ADD.name);

  expect(navigation.getCurrentRoute()?.name).toBe('Auth');
});
