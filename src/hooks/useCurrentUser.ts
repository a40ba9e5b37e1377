import { type CurrentUser, useGetMeQuery } from '../services/api/accountsApi';
import { selectCurrentUser, selectIsVerified } from '../store/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/sessionSlice';

export type CurrentUserState = {
  /** Null for a guest, and until the account has loaded. */
  user: CurrentUser | null;
  isGuest: boolean;
  /** True when every step of the sign-up is complete. */
  isVerified: boolean;
  error: unknown;
  refetch: () => void;
};

export function useCurrentUser(): CurrentUserState {
  const isGuest = useAppSelector(selectUserId) === null;
  const { error, refetch } = useGetMeQuery(undefined, { skip: isGuest });
  const user = useAppSelector(selectCurrentUser);
  const isVerified = useAppSelector(selectIsVerified);
  return { user, isGuest, isVerified, error, refetch: () => void refetch() };
}
