import { accountsApi, type CurrentUser } from '../services/api/accountsApi';
import { selectUserId } from './sessionSlice';
import type { RootState } from './types';

const selectMeResult = accountsApi.endpoints.getMe.select();

type AccountsApiState = Parameters<typeof selectMeResult>[0];

/** Null for a guest, and until the account has loaded. */
export function selectCurrentUser(state: RootState): CurrentUser | null {
  // RootState types the API state without the injected endpoints.
  const { data = null } = selectMeResult(state as RootState & AccountsApiState);
  return selectUserId(state) === null ? null : data;
}

/** True when every step of the sign-up is complete. */
export function selectIsVerified(state: RootState): boolean {
  const user = selectCurrentUser(state);
  return (
    user !== null &&
    user.emailVerified &&
    user.phoneVerified &&
    user.profileCompleted
  );
}
