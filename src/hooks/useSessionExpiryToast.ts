import { addListener, removeListener } from '@reduxjs/toolkit';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShowToast } from '../components/ui/Toast';
import { useAppDispatch } from '../store/hooks';
import { sessionExpired } from '../store/sessionSlice';

export function useSessionExpiryToast(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();

  useEffect(() => {
    const listener = {
      actionCreator: sessionExpired,
      effect: () =>
        showToast({
          message: 'Your session has ended.',
          isError: true,
          action: {
            label: 'Sign in',
            onPress: () =>
              navigation.navigate('Auth', { initialForm: 'signIn' }),
          },
        }),
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, navigation, showToast]);
}
