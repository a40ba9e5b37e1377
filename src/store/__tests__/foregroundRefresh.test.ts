import { AppState, type AppStateStatus } from 'react-native';

import { server } from '../../../test/fakeServer';
import { createTestStore } from '../../../test/testStore';
import { api } from '../../services/api/api';

function changeAppState(appState: AppStateStatus) {
  jest.mocked(AppState).addEventListener.mock.lastCall?.[1](appState);
}

it.each([
  [10, 'before'],
  [60, 'after'],
])(
  'after %i seconds in the background, a visible query holds the response from %s',
  async (seconds, expected) => {
    const { store } = await createTestStore();
    server.onGet('/health').reply(200, 'before');
    await store.dispatch(api.endpoints.getHealth.initiate());
    server.onGet('/health').reply(200, 'after');

    changeAppState('background');
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    changeAppState('active');
    await jest.advanceTimersByTimeAsync(10);

    const { data } = api.endpoints.getHealth.select()(store.getState());
    expect(data).toBe(expected);
  },
);
