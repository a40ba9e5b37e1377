import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { api } from '../services/api/api';
import { listenForChat } from '../services/chat/chatListeners';
import { networkChanged } from './connectivitySlice';
import { refreshOnForeground } from './foregroundRefresh';
import { startListeners } from './listeners';
import { createRootReducer } from './reducers';
import { restoreSession } from './sessionThunks';
import type {
  AppDispatch,
  AppStore,
  RootState,
  StoreDependencies,
} from './types';

export type StoreHandle = {
  store: AppStore;
  persistor: Persistor;
  /** Cancels the listeners and the subscriptions to the phone's state. */
  dispose: () => void;
};

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Resolves when the stored state and the token are loaded. It waits for no request. */
export async function createStore(
  dependencies: StoreDependencies,
): Promise<StoreHandle> {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: createRootReducer(dependencies.platform.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  startListeners(listeners.startListening);
  const persistor = await rehydrateStore(store);
  listenForChat(listeners.startListening, persistor);
  await store.dispatch(restoreSession());
  const unsubscribe = dependencies.platform.network.subscribe(isConnected => {
    store.dispatch(networkChanged(isConnected));
  });
  const stopRefreshing = refreshOnForeground(store.dispatch);
  const dispose = (): void => {
    unsubscribe();
    stopRefreshing();
    listeners.clearListeners();
  };
  return { store, persistor, dispose };
}
