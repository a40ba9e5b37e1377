import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildHistoryItem,
  buildQueueItem,
  buildTarget,
} from '../../../../test/factories/trust';
import {
  buildErrorBody,
  buildPage,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const ACTIONS_URL = '/moderation/actions';
const LISTING_KEY = { targetType: 'listing', targetId: 'listing-9' };

async function renderModeration(
  queue = [buildQueueItem()],
  history: ReturnType<typeof buildHistoryItem>[] = [],
) {
  server.onGet('/moderation/queue').reply(200, buildPage(queue));
  server.onGet(ACTIONS_URL).reply(200, buildPage(history));
  await renderScreen('Moderation', undefined, {
    user: buildCurrentUser({ role: 'moderator' }),
  });
  await advanceTimers();
}

function listDecisions() {
  return listRequestBodies('post', ACTIONS_URL);
}

beforeEach(() => {
  server.onPost(ACTIONS_URL).reply(204, '');
});

it.each([
  ['moderator', 1],
  ['user', 0],
] as const)(
  'gives the Profile of a %s %d Moderation rows',
  async (role, expectedCount) => {
    await renderScreen('Profile', undefined, {
      user: buildCurrentUser({ role }),
    });
    await advanceTimers();

    expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
  },
);

it('says that an empty queue is clear', async () => {
  await renderModeration([]);

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

it('dismisses reports with one tap', async () => {
  await renderModeration();

  await pressControl('Dismiss');

  expect(listDecisions()).toEqual([
    { ...LISTING_KEY, type: 'dismiss', reason: '' },
  ]);
});

it('does not hide without a reason', async () => {
  await renderModeration();

  await pressControl('Hide');
  await pressControl('Hide listing');

  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
  expect(listDecisions()).toEqual([]);
});

async function hideAsScam() {
  await pressControl('Hide');
  await pressControl('Looks like a scam');
  await pressControl('Hide listing');
}

it('hides with a suggested reason', async () => {
  await renderModeration();

  await hideAsScam();

  expect(listDecisions()).toEqual([
    { ...LISTING_KEY, type: 'hide', reason: 'Looks like a scam' },
  ]);
});

it('restores a hidden listing on Undo', async () => {
  await renderModeration();
  await hideAsScam();

  await pressControl('Undo');

  expect(listDecisions().slice(1)).toEqual([
    { ...LISTING_KEY, type: 'restore', reason: '' },
  ]);
});

it.each([
  ['listing', 'Restore', 'restore'],
  ['user', 'Reinstate', 'reinstate'],
] as const)(
  'lifts the restriction of a %s with %s',
  async (type, label, expectedType) => {
    const target = buildTarget({ type, state: 'restricted' });
    await renderModeration([], [buildHistoryItem({ target })]);

    await pressControl(label);

    expect(listDecisions()).toMatchObject([{ type: expectedType }]);
  },
);

it('shows the content and the quoted messages in context', async () => {
  await renderModeration();

  await pressControl(/Brand new turbo/);

  expect(screen.getByText('Wire a deposit first.')).toBeOnTheScreen();
  expect(screen.getByText('Pay first')).toBeOnTheScreen();
});

it('suspends the owner of a reported listing', async () => {
  await renderModeration();

  await pressControl(/Brand new turbo/);
  await pressControl(/Suspend Rex/);
  await pressControl('Scamming buyers');
  await pressControl('Suspend user');

  expect(listDecisions()).toMatchObject([
    { type: 'suspend', targetType: 'user', targetId: 'seller-9' },
  ]);
});

it('says when another moderator decided first', async () => {
  server
    .onPost(ACTIONS_URL)
    .reply(409, buildErrorBody('action_not_applicable'));
  await renderModeration();

  await pressControl('Dismiss');

  expect(
    screen.getByText('Another moderator has already dealt with this.'),
  ).toBeOnTheScreen();
});

it('names the moderator and the reason in the history', async () => {
  await renderModeration([], [buildHistoryItem({ isInEffect: false })]);

  await pressControl('History', 'radio');

  expect(screen.getByText('Sam Okafor: “May be stolen”')).toBeOnTheScreen();
});
