import { fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../test/factories/accounts';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
} from '../../test/factories/chat';
import { buildListings } from '../../test/factories/listings';
import { serveConversation } from '../../test/fakeChat';
import { buildPage, server } from '../../test/fakeServer';
import { advanceTimers, flushRequests } from '../../test/interactions';
import { renderScreen } from '../../test/render';

const ROW_COUNT = 1000;
/** The sizes that FlashList's Jest setup reports. */
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };
/** Nine rows are visible, and the rest are drawn ahead or wait to be recycled. */
const MAX_MOUNTED_ROW_COUNT = 30;
const SCROLL_INDEXES = [100, 500, 900, 300];

async function scrollToRow(listTestId: string, index: number) {
  fireEvent.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { ...VIEWPORT, height: ROW_COUNT * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTimers();
}

/** Returns the texts of the mounted rows at each scroll position. */
async function scrollThroughList(listTestId: string, textPattern: RegExp) {
  const rowTexts = [];
  for (const index of SCROLL_INDEXES) {
    await scrollToRow(listTestId, index);
    rowTexts.push(
      screen.getAllByText(textPattern).map(row => row.props.children as string),
    );
  }
  return rowTexts;
}

function expectRecycledRows(rowTexts: string[][]) {
  const mountedCounts = rowTexts.map(texts => texts.length);
  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  // More rows were shown than were ever mounted at once, so the list did scroll.
  expect(new Set(rowTexts.flat()).size).toBeGreaterThan(MAX_MOUNTED_ROW_COUNT);
}

async function renderBrowse(options?: Parameters<typeof renderScreen>[2]) {
  const app = await renderScreen('Tabs', { screen: 'Browse' }, options);
  await advanceTimers();
  return app;
}

it('mounts a bounded number of rows while scrolling 1,000 listings', async () => {
  server.onGet('/listings').reply(200, buildPage(buildListings(ROW_COUNT)));
  await renderBrowse();

  const rowTexts = await scrollThroughList('listing-list', /^Listing \d+$/);

  expectRecycledRows(rowTexts);
});

it('mounts a bounded number of rows while scrolling 1,000 messages', async () => {
  const messages = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildMessage(ROW_COUNT - index),
  );
  serveConversation(
    buildConversation({ lastSequence: ROW_COUNT, readSequence: ROW_COUNT }),
  );
  server
    .onGet(`/conversations/${CONVERSATION_ID}/messages`)
    .reply(200, buildPage(messages));
  const params = { conversationId: CONVERSATION_ID };
  await renderScreen('Chat', params, { user: buildCurrentUser() });
  await flushRequests();

  const rowTexts = await scrollThroughList('message-list', /^Message \d+$/);

  expectRecycledRows(rowTexts);
});

it('shows cached cards at launch before any request or position returns', async () => {
  server.onGet('/listings').reply(200, buildPage(buildListings(3)));
  const { platform, persistor } = await renderBrowse();
  screen.unmount();
  await persistor.flush();
  server.reset();
  server.onAny().reply(() => new Promise(() => undefined));
  platform.location.getPosition = () => new Promise(() => undefined);

  await renderBrowse({ platform });

  expect(screen.getAllByText(/^Listing \d$/)).toHaveLength(3);
});
