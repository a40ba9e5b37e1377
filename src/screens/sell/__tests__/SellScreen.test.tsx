import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { buildImage, buildListing } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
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
import { renderScreen } from '../../../../test/render';
import * as fieldModule from '../../../components/ui/Field';
import { networkChanged } from '../../../store/connectivitySlice';
import { prefillDraft } from '../../../store/draftThunks';

async function renderSell(platform = createFakePlatform()) {
  const user = buildCurrentUser();
  const result = await renderScreen(
    'Tabs',
    { screen: 'Sell' },
    { platform, user },
  );
  await advanceTimers();
  return result;
}

async function addPhoto() {
  await pressControl('Add photos');
  await pressControl('Choose from gallery');
}

async function renderValidForm() {
  server.onPost('/images').replyOnce(201, buildImage('image-1'));
  const result = await renderSell();
  act(() =>
    result.store.dispatch(
      prefillDraft({
        title: 'Street coilovers',
        category: 'aftermarket',
        price: '$1,200',
        place: { placeName: 'Torrance, CA', lat: 33.84, lng: -118.34 },
      }),
    ),
  );
  await addPhoto();
  return result;
}

async function publishAndReadBody() {
  server.onPost('/listings').reply(201, buildListing());
  await pressControl('Publish for free');
  return listRequestBodies('post', '/listings')[0];
}

afterEach(() => jest.restoreAllMocks());

it('asks a guest to sign up', async () => {
  await renderScreen('Tabs', { screen: 'Sell' });
  await advanceTimers();

  expect(screen.getByText('Sell parts and cars for free')).toBeOnTheScreen();
});

it('shows the errors of an empty form at their fields', async () => {
  await renderSell();

  await pressControl('Publish for free');

  expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  expect(screen.getByText('Choose where the item is')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

it('opens the published listing and clears the draft', async () => {
  const { navigation, store } = await renderValidForm();

  await publishAndReadBody();

  expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail');
  expect(store.getState().draft.values).toBeNull();
});

it('counts text left in the tag input', async () => {
  await renderValidForm();
  await enterText('Tags', ' S13, s13,');
  await enterText('Tags', 'Coilovers');

  expect(await publishAndReadBody()).toMatchObject({
    tags: ['s13', 'coilovers'],
  });
});

it('ignores an invalid price once Free is chosen', async () => {
  await renderValidForm();
  await enterText('Price', 'ask');
  await pressControl('Publish for free');
  await pressControl('Free', 'radio');

  expect(await publishAndReadBody()).toMatchObject({ priceCents: 0 });
});

it('sends the photos in the chosen order', async () => {
  await renderValidForm();
  server.onPost('/images').replyOnce(201, buildImage('image-2'));
  await addPhoto();
  await pressControl('Arrange photo 2');
  await pressControl('Make it the cover');

  expect(await publishAndReadBody()).toMatchObject({
    imageIds: ['image-2', 'image-1'],
  });
});

it('repeats a failed submit with the same idempotency key', async () => {
  await renderValidForm();
  server.onPost('/listings').reply(502);

  await pressControl('Publish for free');
  await pressControl('Publish for free');

  const [firstBody, secondBody] = listRequestBodies('post', '/listings');
  expect(firstBody).toMatchObject({ idempotencyKey: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

it('shows a field error of the server', async () => {
  await renderValidForm();
  server
    .onPost('/listings')
    .reply(422, buildErrorBody('validation', { priceCents: 'Too high' }));

  await pressControl('Publish for free');

  expect(screen.getByText('Too high')).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  const { platform } = await renderSell();
  await enterText('Title', 'Miata hardtop');
  screen.unmount();

  await renderSell(platform);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Miata hardtop');
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

it('discards the draft with its local photos', async () => {
  const { platform } = await renderValidForm();

  await pressControl('Discard draft');
  await pressControl('Discard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryByText('Draft saved')).not.toBeOnTheScreen();
  expect(await platform.photoFiles.listNames()).toEqual([]);
});

it('disables publishing while offline', async () => {
  const { store } = await renderSell();

  act(() => void store.dispatch(networkChanged(false)));

  expect(
    screen.getByRole('button', { name: 'Connect to post' }),
  ).toBeDisabled();
});

it('re-renders one field for a keystroke', async () => {
  const renderField = jest.spyOn(fieldModule, 'Field');
  await renderSell();
  renderField.mockClear();

  await enterText('Title', 'M');

  const labels = renderField.mock.calls.map(([props]) => props.label);
  expect(new Set(labels)).toEqual(new Set(['Title']));
});

it('keeps a photo that was added while the gallery delivered another', async () => {
  server.onPost('/images').reply(201, buildImage('image-1'));
  const platform = createFakePlatform();
  jest
    .mocked(platform.photoPicker.pickPhotos)
    .mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(['file:///tmp/slow.jpg']), 20_000),
        ),
    );
  await renderSell(platform);
  await addPhoto();
  await addPhoto();

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});
