import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const consumePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => consumePress(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
