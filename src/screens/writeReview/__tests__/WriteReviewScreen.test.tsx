import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildListing } from '../../../../test/factories/listings';
import { buildReview } from '../../../../test/factories/trust';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/render';
import { RootNavigator } from '../../../navigation/RootNavigator';
import { networkChanged } from '../../../store/connectivitySlice';

const LISTING = buildListing();
const REVIEWS_URL = `/listings/${LISTING.id}/reviews`;
const TEXT = 'Exactly as described.';

async function renderForm() {
  const result = await renderWithProviders(
    <RootNavigator />,
    { user: buildCurrentUser() },
    [
      { name: 'Profile' },
      { name: 'WriteReview', params: { listing: LISTING } },
    ],
  );
  await advanceTimers();
  return result;
}

async function submitReview(text = TEXT) {
  await pressControl('4 stars', 'radio');
  await enterText('Your review', text);
  await pressControl('Post review');
}

it('posts the review and closes', async () => {
  server.onPost(REVIEWS_URL).reply(201, buildReview());
  const { navigation } = await renderForm();

  await submitReview();

  expect(listRequestBodies('post', REVIEWS_URL)).toEqual([
    { stars: 4, text: TEXT },
  ]);
  expect(navigation.getCurrentRoute()?.name).toBe('Profile');
});

it('asks for stars', async () => {
  await renderForm();

  await pressControl('Post review');

  expect(screen.getByText('Choose 1 to 5 stars')).toBeOnTheScreen();
});

it.each([
  ['padded short text', '   too short   '],
  ['nine emoji', '👍'.repeat(9)],
  ['1,001 characters', 'a'.repeat(1001)],
])('rejects %s at the field', async (_name, text) => {
  await renderForm();

  await submitReview(text);

  expect(screen.getByText('Write 10 to 1,000 characters')).toBeOnTheScreen();
});

it('shows the server’s refusal and keeps the text', async () => {
  server.onPost(REVIEWS_URL).reply(409, buildErrorBody('already_reviewed'));
  await renderForm();

  await submitReview();

  expect(
    screen.getByText('You’ve already reviewed this listing.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderForm();
  await enterText('Your review', TEXT);

  await pressControl('Back');

  expect(screen.getByText('Your review hasn’t been posted.')).toBeOnTheScreen();
});

it('says why posting is disabled offline', async () => {
  const { store } = await renderForm();

  act(() => void store.dispatch(networkChanged(false)));

  expect(
    screen.getByRole('button', { name: 'Connect to post' }),
  ).toBeDisabled();
});
