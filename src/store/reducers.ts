import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../platform/types';
import { api } from '../services/api/api';
import { persistApiCache } from './apiCachePersistence';
import { areaSlice, storedAreaSchema } from './areaSlice';
import { chatSlice } from './chatSlice';
import { composerSlice, storedComposerSchema } from './composerSlice';
import { connectivitySlice } from './connectivitySlice';
import { draftSlice, storedDraftSchema } from './draftSlice';
import { favoritesSlice } from './favoritesSlice';
import {
  listingUploadsSlice,
  storedListingUploadsSchema,
} from './listingUploadsSlice';
import {
  messageQueueSlice,
  storedMessageQueueSchema,
} from './messageQueueSlice';
import { persistSlice } from './persistence';
import { searchSlice, storedSearchSchema } from './searchSlice';
import { sessionSlice, storedSessionSchema } from './sessionSlice';

export type RootState = {
  api: ReturnType<typeof api.reducer>;
  area: ReturnType<typeof areaSlice.reducer>;
  chat: ReturnType<typeof chatSlice.reducer>;
  composer: ReturnType<typeof composerSlice.reducer>;
  connectivity: ReturnType<typeof connectivitySlice.reducer>;
  draft: ReturnType<typeof draftSlice.reducer>;
  favorites: ReturnType<typeof favoritesSlice.reducer>;
  listingUploads: ReturnType<typeof listingUploadsSlice.reducer>;
  messageQueue: ReturnType<typeof messageQueueSlice.reducer>;
  search: ReturnType<typeof searchSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
};

export function createRootReducer(
  storage: KeyValueStorage,
): Reducer<RootState> {
  const reducer = combineReducers({
    api: api.reducer,
    area: persistSlice(areaSlice, storage, {
      schema: storedAreaSchema,
      version: 1,
    }),
    chat: chatSlice.reducer,
    composer: persistSlice(composerSlice, storage, {
      schema: storedComposerSchema,
      version: 1,
    }),
    connectivity: connectivitySlice.reducer,
    draft: persistSlice(draftSlice, storage, {
      schema: storedDraftSchema,
      version: 1,
    }),
    favorites: favoritesSlice.reducer,
    listingUploads: persistSlice(listingUploadsSlice, storage, {
      schema: storedListingUploadsSchema,
      version: 1,
    }),
    messageQueue: persistSlice(messageQueueSlice, storage, {
      schema: storedMessageQueueSchema,
      version: 1,
    }),
    search: persistSlice(searchSlice, storage, {
      schema: storedSearchSchema,
      version: 1,
    }),
    session: persistSlice(sessionSlice, storage, {
      schema: storedSessionSchema,
      version: 1,
    }),
  });
  return persistApiCache<RootState>(reducer, storage);
}
