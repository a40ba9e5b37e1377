import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildHistoryItem,
  buildQueueItem,
  buildTarget,
} from '../../../../test/factories/trust';
import { buildPage, server } from '../../../../test/fakeServer';
import { advanceTimers } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const QUEUE_URL = '/moderation/queue';

function buildReport(title: string) {
  return buildQueueItem(buildTarget({ id: title, title }));
}

it('lists the restrictions after the last page of reports', async () => {
  const restriction = buildHistoryItem({
    target: buildTarget({ title: 'Item 3', state: 'restricted' }),
  });
  server
    .onGet(QUEUE_URL, { params: { cursor: 'page-2' } })
    .reply(200, buildPage([buildReport('Item 2')]));
  server
    .onGet(QUEUE_URL)
    .reply(200, buildPage([buildReport('Item 1')], 'page-2'));
  server.onGet('/moderation/actions').reply(200, buildPage([restriction]));
  await renderScreen('Moderation', undefined, {
    user: buildCurrentUser({ role: 'moderator' }),
  });
  await advanceTimers();

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await advanceTimers();

  const titles = screen.getAllByText(/^Item \d$/);
  expect(titles.flatMap(title => title.children)).toEqual([
    'Item 1',
    'Item 2',
    'Item 3',
  ]);
});
