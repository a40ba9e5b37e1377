import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectIsVerified } from '../store/accountSelectors';
import type { RootState } from '../store/types';

/**
 * Returns a function that runs an action at once for a verified user. For anyone else it opens
 * the missing sign-up step, then runs the action on return, unless the user backed out.
 * The action outlives its component, such as a list row, and sees the props of the original tap.
 *
 * @param reason One sentence for a guest on what an account gives.
 */
export function useVerifiedAction(
  reason: string,
): (action: () => void) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();

  return useCallback(
    action => {
      if (selectIsVerified(store.getState())) {
        action();
        return;
      }
      // The screen loses focus on the first tap, so a second tap cannot queue the action twice.
      if (!navigation.isFocused()) {
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (selectIsVerified(store.getState())) {
          action();
        }
      });
      navigation.navigate('Auth', { reason });
    },
    [navigation, reason, store],
  );
}
