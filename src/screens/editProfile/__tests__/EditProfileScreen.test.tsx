import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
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

const USER_WITH_AVATAR = buildCurrentUser({
  avatarUrl: 'https://boltyard.example/avatar.jpg',
});

async function openEditor(user = buildCurrentUser()) {
  await renderScreen('Profile', undefined, { user });
  await advanceTimers();
  await pressControl('Edit');
}

async function pickPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose from gallery');
}

it('shows the saved name on Profile', async () => {
  server.onPatch('/me').reply(200, buildCurrentUser({ displayName: 'Kai M.' }));
  await openEditor();
  await enterText('Display name', 'Kai M.');

  await pressControl('Save');

  expect(screen.getByText('Kai M.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Display name')).toBeNull();
});

it('keeps a refused name beside its error', async () => {
  server
    .onPatch('/me')
    .reply(
      422,
      buildErrorBody('validation_failed', { displayName: 'Enter a name' }),
    );
  await openEditor();
  await enterText('Display name', '???');

  await pressControl('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('???');
});

it('asks before Back discards a change', async () => {
  await openEditor();
  await enterText('Display name', 'Kai M.');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('uploads a picked photo and makes it the avatar', async () => {
  server.onPost('/images').reply(201, { id: 'image-1' });
  server
    .onPut('/me/avatar', { imageId: 'image-1' })
    .reply(200, USER_WITH_AVATAR);
  await openEditor();

  await pickPhoto();

  expect(screen.getByRole('button', { name: 'Change photo' })).toBeEnabled();
});

it('explains a refused photo', async () => {
  server.onPost('/images').reply(422, buildErrorBody('image_too_large'));
  await openEditor();

  await pickPhoto();

  expect(screen.getByText(/photo is too large/)).toBeOnTheScreen();
});

it('removes the avatar', async () => {
  server.onPut('/me/avatar').reply(200, buildCurrentUser());
  await openEditor(USER_WITH_AVATAR);

  await pressControl('Remove');

  expect(listRequestBodies('put', '/me/avatar')).toEqual([{ imageId: null }]);
});
