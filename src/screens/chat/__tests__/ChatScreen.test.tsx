import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildConversation,
  buildMessage,
  buildOffer,
  CONVERSATION_ID,
} from '../../../../test/factories/chat';
import {
  acknowledgeMessage,
  connectSocket,
  listSentPayloads,
  receiveEvent,
  refuseMessage,
  serveConversation,
} from '../../../../test/fakeChat';
import { createFakePlatform } from '../../../../test/fakePlatform';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import { getSocket } from '../../../../test/fakeSocket';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { createTestStore } from '../../../../test/testStore';
import { selectMessageHistory } from '../../../services/api/chatApi';
import { networkChanged } from '../../../store/connectivitySlice';

const user = buildCurrentUser();

async function openChat(platform = createFakePlatform()) {
  const params = { listingId: 'listing-1' };
  const result = await renderScreen('Chat', params, { user, platform });
  await connectSocket();
  await advanceTimers();
  return result;
}

async function sendText(text: string) {
  await enterText('Message', text);
  await pressControl('Send');
}

type TextNode = ReturnType<typeof screen.getByText>;

function getRowIndex(node: TextNode): number {
  return (node.props.index as number | undefined) ?? getRowIndex(node.parent!);
}

/** FlashList recycles its cells, so the tree's order is not the order on screen. */
function listShownTexts() {
  return screen
    .getAllByText(/^Message [0-9]/)
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map(node => node.props.children as string);
}

function buildMessages(count: number) {
  return Array.from({ length: count }, (_value, index) =>
    buildMessage(index + 1),
  );
}

describe('receiving', () => {
  it('shows two missed messages and a later one once each, in order', async () => {
    const messages = serveConversation();
    await openChat();
    act(() => getSocket().dropConnection());
    messages.push(buildMessage(2), buildMessage(3), buildMessage(4));

    act(() => getSocket().acceptConnection());
    await receiveEvent('message:new', buildMessage(4));

    expect(listShownTexts()).toEqual(buildMessages(4).map(({ text }) => text));
  });

  it('fetches every page of a gap before a live message', async () => {
    const messages = serveConversation();
    const { store } = await openChat();
    messages.push(...buildMessages(70).slice(1));

    await receiveEvent('message:new', buildMessage(70));

    const history = selectMessageHistory(store.getState(), CONVERSATION_ID);
    expect(history?.messages).toHaveLength(70);
  });

  it('reports a shown message as read', async () => {
    serveConversation();
    await openChat();

    await receiveEvent('message:new', buildMessage(2));

    expect(getSocket().emit).toHaveBeenCalledWith('conversation:read', {
      conversationId: CONVERSATION_ID,
      sequence: 2,
    });
  });

  it('shows typing until the notices stop', async () => {
    serveConversation();
    await openChat();

    await receiveEvent('typing', { conversationId: CONVERSATION_ID });
    expect(screen.getByText('typing…')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByText('typing…')).toBeNull();
  });

  it('keeps a closed conversation when the network returns', async () => {
    serveConversation();
    const { store, navigation } = await openChat();
    act(() => navigation.reset({ routes: [{ name: 'Profile' }] }));
    await advanceTimers();

    act(() => void store.dispatch(networkChanged(false)));
    act(() => void store.dispatch(networkChanged(true)));
    await advanceTimers();

    expect(
      selectMessageHistory(store.getState(), CONVERSATION_ID)?.messages,
    ).toMatchObject([{ text: 'Message 1' }]);
  });

  it('keeps an opened conversation for an offline restart', async () => {
    serveConversation();
    const { platform, persistor } = await openChat();
    await act(() => persistor.flush());

    const { store } = await createTestStore(platform);

    expect(
      selectMessageHistory(store.getState(), CONVERSATION_ID)?.messages,
    ).toMatchObject([{ text: 'Message 1' }]);
  });
});

describe('sending', () => {
  beforeEach(async () => {
    serveConversation();
    await openChat();
  });

  it('moves a message from Sending to Sent to Read', async () => {
    await sendText('Hello');
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    await acknowledgeMessage(2);
    expect(screen.getByText(/^Sent · /)).toBeOnTheScreen();

    await receiveEvent('conversation:read', {
      conversationId: CONVERSATION_ID,
      userId: 'seller-1',
      sequence: 2,
    });

    expect(screen.getByText(/^Read · /)).toBeOnTheScreen();
  });

  it('shows a message once when it arrives as an acknowledgement and an event', async () => {
    await sendText('Hello');

    await receiveEvent('message:new', await acknowledgeMessage(2));

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('keeps a rate-limited text with its reason, and resends it on Retry', async () => {
    await sendText('Hello');
    await refuseMessage(buildErrorBody('too_many_requests'));
    expect(screen.getByRole('alert')).toHaveTextContent(/a lot at once/);

    await pressControl('Retry');

    expect(listSentPayloads()).toMatchObject([
      { text: 'Hello' },
      { text: 'Hello' },
    ]);
  });

  it('removes a refused text on Delete', async () => {
    await sendText('Hello');
    await refuseMessage(buildErrorBody('too_many_requests'));

    await pressControl('Delete');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('keeps an overlong text in the composer and says by how much', async () => {
    await enterText('Message', '🔧'.repeat(2003));

    expect(screen.getByText(/3 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('blocks the other member only after confirmation', async () => {
    server.onPut('/me/blocks/seller-1').reply(204, '');
    await pressControl('More options');
    await pressControl('Block User');
    expect(server.history.put).toHaveLength(0);

    await pressControl('Block');

    expect(server.history.put).toHaveLength(1);
  });
});

describe('an incoming offer', () => {
  const offer = buildOffer();

  beforeEach(async () => {
    serveConversation(buildConversation({ latestOffer: offer }), [
      buildMessage(1, { kind: 'offer_made', text: null, offer }),
    ]);
    await openChat();
  });

  it('loses its buttons when a later message withdraws it', async () => {
    const withdrawal = buildMessage(2, {
      kind: 'offer_withdrawn',
      offer: { ...offer, status: 'withdrawn' },
    });

    await receiveEvent('message:new', withdrawal);

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('explains an answer that came too late', async () => {
    server
      .onPost('/offers/offer-1/accept')
      .reply(409, buildErrorBody('offer_not_open'));

    await pressControl('Accept');

    expect(screen.getByText('That offer is no longer open.')).toBeOnTheScreen();
  });

  it('is countered with the typed amount in minor units', async () => {
    await pressControl('Counter');
    await enterText('Your offer', '$1,200');

    await pressControl('Send offer');

    expect(listRequestBodies('post', '/offers/offer-1/counter')).toMatchObject([
      { amountCents: 120_000 },
    ]);
  });
});

it('fills the composer with a suggested first message', async () => {
  serveConversation(buildConversation({ lastSequence: 0 }), []);
  await openChat();

  fireEvent.press(screen.getByRole('button', { name: /still available/ }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Is this still available?',
  );
});

it('keeps a conversation about a deleted listing readable and says so', async () => {
  serveConversation(
    buildConversation({ sendRestriction: 'listing_unavailable' }),
  );

  await openChat();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByText(/conversation is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
