import { buildImage } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { buildErrorBody, server } from '../../../../test/fakeServer';
import { createTestStore } from '../../../../test/testStore';
import { networkChanged } from '../../../store/connectivitySlice';
import { draftSaved } from '../../../store/draftSlice';
import { createEmptyFormValues } from '../../../store/listingFormValues';
import { endSession, startSession } from '../../../store/sessionThunks';
import type { AppStore } from '../../../store/types';
import { addPhotos, releasePhotos } from '../listingPhotos';
import { submitWithPhotos, UploadsIncompleteError } from '../submitWithPhotos';

const ALL_RETRIES_MS = 60_000;

async function startUpload({
  platform = createFakePlatform(),
  isConnected = true,
} = {}) {
  const { store, dispose } = await createTestStore(platform);
  await store.dispatch(startSession('user-1', 'token'));
  store.dispatch(networkChanged(isConnected));
  const photos = store.dispatch(addPhotos(['file:///tmp/picked.jpg']));
  store.dispatch(
    draftSaved({ ...createEmptyFormValues(platform.locale), photos }),
  );
  await jest.advanceTimersByTimeAsync(10);
  return { store, dispose, platform, photos };
}

function listUploads(store: AppStore) {
  return Object.values(store.getState().listingUploads.unfinished);
}

function listImageIds(store: AppStore) {
  return Object.values(store.getState().listingUploads.imageIds);
}

it('retries a server failure three times, then marks the photo failed', async () => {
  server.onPost('/images').reply(503);
  const { store } = await startUpload();

  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(server.history.post).toHaveLength(4);
  expect(listUploads(store)).toMatchObject([
    { status: 'failed', canRetry: true },
  ]);
});

it('does not retry a refused file, and says why', async () => {
  server.onPost('/images').reply(413, buildErrorBody('image_too_large'));
  const { store } = await startUpload();

  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(server.history.post).toHaveLength(1);
  expect(listUploads(store)).toMatchObject([
    { canRetry: false, message: expect.stringContaining('too large') },
  ]);
});

it('stops retrying a removed photo', async () => {
  server.onPost('/images').reply(503);
  const { store, photos } = await startUpload();

  await store.dispatch(releasePhotos(photos.map(photo => photo.id)));
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(server.history.post).toHaveLength(1);
});

it('uploads a photo added offline when the connection returns', async () => {
  server.onPost('/images').reply(201, buildImage('image-1'));
  const { store } = await startUpload({ isConnected: false });

  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(10);

  expect(listImageIds(store)).toEqual(['image-1']);
});

it('resumes the upload after a restart', async () => {
  server.onPost('/images').reply(201, buildImage('image-1'));
  const { platform, dispose } = await startUpload({ isConnected: false });
  dispose();

  const { store } = await createTestStore(platform);
  await jest.advanceTimersByTimeAsync(10);

  expect(listImageIds(store)).toEqual(['image-1']);
});

it('deletes the local photos on sign-out', async () => {
  const { store, platform } = await startUpload({ isConnected: false });

  await store.dispatch(endSession());
  await jest.advanceTimersByTimeAsync(10);

  expect(await platform.photoFiles.listNames()).toEqual([]);
});

it('does not submit while a photo has failed', async () => {
  server.onPost('/images').reply(422, buildErrorBody('invalid_image'));
  const { store, photos } = await startUpload();

  const result = submitWithPhotos(store, photos, jest.fn());

  await expect(result).rejects.toThrow(UploadsIncompleteError);
});

it('uploads an expired image again, and submits its new id', async () => {
  server.onPost('/images').replyOnce(201, buildImage('expired'));
  server.onPost('/images').replyOnce(201, buildImage('fresh'));
  const { store, photos } = await startUpload();
  const submit = jest.fn().mockRejectedValueOnce({
    status: 422,
    code: 'images_missing',
    fields: { expired: 'Upload this photo again' },
  });

  await submitWithPhotos(store, photos, submit);

  expect(submit.mock.calls).toEqual([[['expired']], [['fresh']]]);
});
