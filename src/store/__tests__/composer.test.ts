import { createFakePlatform } from '../../../test/fakePlatform';
import { createTestStore } from '../../../test/testStore';
import {
  composerChanged,
  MAX_COMPOSER_TEXT_COUNT,
  selectComposerText,
} from '../composerSlice';
import { endSession } from '../sessionThunks';
import { selectUnsentDataDescription } from '../unsentData';

async function startWithText(platform = createFakePlatform()) {
  const handle = await createTestStore(platform);
  handle.store.dispatch(
    composerChanged({ conversationId: 'first', text: 'Would you take' }),
  );
  return handle;
}

it('keeps its text after a restart', async () => {
  const platform = createFakePlatform();
  const { persistor } = await startWithText(platform);
  await persistor.flush();

  const { store } = await createTestStore(platform);

  expect(selectComposerText(store.getState(), 'first')).toBe('Would you take');
});

it('is named in the sign-out warning', async () => {
  const { store } = await startWithText();

  expect(selectUnsentDataDescription(store.getState())).toBe(
    'your unsent messages',
  );
});

it('loses its text on sign-out', async () => {
  const { store } = await startWithText();

  await store.dispatch(endSession());

  expect(selectComposerText(store.getState(), 'first')).toBe('');
});

it('drops the oldest text beyond the limit', async () => {
  const { store } = await startWithText();

  for (let index = 0; index < MAX_COMPOSER_TEXT_COUNT; index += 1) {
    store.dispatch(composerChanged({ conversationId: `${index}`, text: 'Hi' }));
  }

  expect(selectComposerText(store.getState(), 'first')).toBe('');
  expect(selectComposerText(store.getState(), '0')).toBe('Hi');
});
