import { CONVERSATION_ID } from '../../../../test/factories/chat';
import { buildImage } from '../../../../test/factories/listings';
import {
  acknowledgeMessage,
  connectSocket,
  listSentPayloads,
  refuseMessage,
} from '../../../../test/fakeChat';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { buildErrorBody, server } from '../../../../test/fakeServer';
import { getSocket } from '../../../../test/fakeSocket';
import { advanceTimers } from '../../../../test/interactions';
import { createTestStore } from '../../../../test/testStore';
import { networkChanged } from '../../../store/connectivitySlice';
import {
  MAX_QUEUED_MESSAGE_COUNT,
  selectQueuedMessages,
} from '../../../store/messageQueueSlice';
import { selectToken, sessionExpired } from '../../../store/sessionSlice';
import { endSession, startSession } from '../../../store/sessionThunks';
import { selectUnsentDataDescription } from '../../../store/unsentData';
import { queuePhoto, queueText } from '../messageQueue';

async function startWithQueue(
  texts: string[],
  platform = createFakePlatform(),
) {
  const handle = await createTestStore(platform);
  await handle.store.dispatch(startSession('user-1', 'token-1'));
  texts.forEach(text =>
    handle.store.dispatch(queueText(CONVERSATION_ID, text)),
  );
  await advanceTimers();
  return { ...handle, platform };
}

function listSentTexts() {
  return listSentPayloads().map(payload => payload.text);
}

describe('the queue', () => {
  it('sends a message only after the previous one is acknowledged', async () => {
    await startWithQueue(['First', 'Second']);

    await connectSocket();
    expect(listSentTexts()).toEqual(['First']);
    await acknowledgeMessage(1);

    expect(listSentTexts()).toEqual(['First', 'Second']);
  });

  it('sends nothing until the message is stored', async () => {
    const { store, platform } = await startWithQueue([]);
    await connectSocket();
    platform.storage.setItem = () => new Promise(() => undefined);

    store.dispatch(queueText(CONVERSATION_ID, 'Hello'));
    await advanceTimers();

    expect(listSentTexts()).toEqual([]);
  });

  it('resends under the same client id when the acknowledgement is lost', async () => {
    const { store } = await startWithQueue(['Hello']);
    await connectSocket();

    getSocket().sentMessages[0]!.loseAck();
    await connectSocket();
    await acknowledgeMessage(1);

    const [first, second] = listSentPayloads();
    expect(second).toEqual(first);
    expect(selectQueuedMessages(store.getState())).toEqual([]);
  });

  it('sends after a restart', async () => {
    const { platform, dispose } = await startWithQueue(['Hello']);
    dispose();

    await createTestStore(platform);
    await connectSocket();

    expect(listSentTexts()).toEqual(['Hello']);
  });

  it.each([
    ['user-1', ['Hello']],
    ['user-2', []],
  ])(
    'after user-1’s session expires, %s sends %j',
    async (userId, expected) => {
      const { store } = await startWithQueue(['Hello']);
      store.dispatch(sessionExpired());

      await store.dispatch(startSession(userId, 'token-2'));
      await connectSocket();

      expect(listSentTexts()).toEqual(expected);
    },
  );

  it('continues past a refused message', async () => {
    await startWithQueue(['First', 'Second']);
    await connectSocket();

    await refuseMessage(buildErrorBody('recipient_unavailable'));

    expect(listSentTexts()).toEqual(['First', 'Second']);
  });

  it('resends a message that an overloaded server refused before the next one', async () => {
    await startWithQueue(['First', 'Second']);
    await connectSocket();

    await refuseMessage(buildErrorBody('service_unavailable'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSentTexts()).toEqual(['First', 'First']);
  });

  it('refuses a message when it is full', async () => {
    const texts = Array<string>(MAX_QUEUED_MESSAGE_COUNT).fill('Hello');
    const { store } = await startWithQueue(texts);

    const error = store.dispatch(queueText(CONVERSATION_ID, 'One more'));

    expect(error).toMatch(/waiting to be sent/);
    expect(selectQueuedMessages(store.getState())).toHaveLength(texts.length);
  });

  it('is named in the sign-out warning', async () => {
    const { store } = await startWithQueue(['Hello']);

    expect(selectUnsentDataDescription(store.getState())).toBe(
      'your unsent messages',
    );
  });
});

describe('a photo', () => {
  async function startWithPhoto() {
    const handle = await startWithQueue([]);
    await handle.store.dispatch(queuePhoto(CONVERSATION_ID, 'file:///a.jpg'));
    return handle;
  }

  it('is uploaded, sent by its id, and then deleted from the phone', async () => {
    server.onPost('/images').reply(201, buildImage('image-7'));
    const { platform } = await startWithPhoto();

    await connectSocket();
    await acknowledgeMessage(1);

    expect(listSentPayloads()).toMatchObject([{ imageId: 'image-7' }]);
    expect(await platform.photoFiles.listNames()).toEqual([]);
  });

  it('keeps the reason when the server refuses its file', async () => {
    server.onPost('/images').reply(413, buildErrorBody('image_too_large'));
    const { store } = await startWithPhoto();

    await connectSocket();

    expect(selectQueuedMessages(store.getState())).toMatchObject([
      { failureReason: 'This photo is too large. Choose a smaller one.' },
    ]);
  });

  it('is uploaded again when the server is overloaded', async () => {
    server.onPost('/images').replyOnce(503);
    server.onPost('/images').replyOnce(201, buildImage('image-7'));
    await startWithPhoto();

    await connectSocket();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSentPayloads()).toMatchObject([{ imageId: 'image-7' }]);
  });

  it('is deleted on sign-out', async () => {
    const { store, platform } = await startWithPhoto();

    await store.dispatch(endSession());

    expect(await platform.photoFiles.listNames()).toEqual([]);
  });
});

describe('the socket', () => {
  it('closes on sign-out', async () => {
    const { store } = await startWithQueue([]);
    await connectSocket();

    await store.dispatch(endSession());

    expect(getSocket().active).toBe(false);
  });

  it('stays closed after sign-out when retries were pending', async () => {
    const { store } = await startWithQueue([]);
    const refusal = { data: buildErrorBody('service_unavailable') };
    getSocket().disconnect();
    getSocket().receive('connect_error', refusal);
    getSocket().receive('connect_error', refusal);

    await store.dispatch(endSession());
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSocket().active).toBe(false);
  });

  it('opens again with the token when the network returns', async () => {
    const { store } = await startWithQueue([]);
    store.dispatch(networkChanged(false));
    expect(getSocket().active).toBe(false);

    store.dispatch(networkChanged(true));

    expect(getSocket()).toMatchObject({ active: true, token: 'token-1' });
  });

  it('expires the session when the handshake is refused', async () => {
    const { store } = await startWithQueue([]);

    getSocket().receive('connect_error', {
      data: buildErrorBody('authentication_required'),
    });

    expect(selectToken(store.getState())).toBeNull();
  });
});
