import { api } from '../services/api/api';
import {
  privateDataCleared,
  sessionExpired,
  sessionStarted,
} from './sessionSlice';
import type { AppStartListening, AppThunk } from './types';

/** Call after rehydration. The iOS keychain outlasts a reinstall, so a token needs its stored user. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { userId } = getState().session;
    // The keychain is unreadable after some restores from backup; the user then signs in again.
    const token = await platform.tokenStorage.loadToken().catch(() => null);
    if (token !== null && userId !== null) {
      dispatch(sessionStarted({ userId, token }));
    } else if (token !== null) {
      // A failure must not stop the launch. The next sign-in overwrites the token.
      await platform.tokenStorage.deleteToken().catch(() => undefined);
    }
  };
}

export function startSession(
  userId: string,
  token: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await platform.tokenStorage.saveToken(token);
    const previousUserId = getState().session.userId;
    if (previousUserId !== null && previousUserId !== userId) {
      dispatch(privateDataCleared());
    }
    dispatch(sessionStarted({ userId, token }));
    dispatch(api.util.resetApiState());
  };
}

/** Removes the token, the cache and all private data from this phone. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(privateDataCleared());
    dispatch(api.util.resetApiState());
    await platform.tokenStorage.deleteToken();
  };
}

/** An expired session loses its token and cache, but keeps the draft and unsent messages. */
export function listenForSessionExpiry(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: sessionExpired,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await extra.platform.tokenStorage.deleteToken();
    },
  });
}
