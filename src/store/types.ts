import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { PlatformServices } from '../platform/types';
import type { SocketFactory } from '../services/chat/socket';
import type { RootState } from './reducers';

export type { RootState };

/** The `extra` argument of thunks, listeners and endpoints. */
export type StoreDependencies = {
  platform: PlatformServices;
  httpClient: AxiosInstance;
  createSocket: SocketFactory;
};

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
