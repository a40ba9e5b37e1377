import { cacheCurrentUser } from '../services/api/accountsApi';
import type { Schemas } from '../services/api/types';
import { selectToken } from './sessionSlice';
import { endSession, startSession } from './sessionThunks';
import type { AppThunk } from './types';

/** Starts the session that a sign-up, sign-in or password reset returned. */
export function openSession({
  token,
  user,
}: Schemas['SessionResponse']): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(startSession(user.id, token));
    dispatch(cacheCurrentUser(user));
  };
}

/** Clears the phone at once. Offline, the server's session stays until it expires, with no token left. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const headers = { Authorization: `Bearer ${selectToken(getState())}` };
    // Not an endpoint, since clearing the API state aborts the endpoints' requests.
    const revocation = httpClient
      .post('/auth/sign-out', undefined, { headers })
      .catch(() => null);
    await dispatch(endSession());
    await revocation;
  };
}
