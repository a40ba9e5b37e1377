import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

import type { PushAdapter, PushToken } from '../push';

/** The library registers with APNs as part of its permission request, which shows no prompt once answered. */
function requestToken(): Promise<PushToken | null> {
  return new Promise<PushToken | null>(resolve => {
    PushNotificationIOS.addEventListener('register', token =>
      resolve({ token, platform: 'ios' }),
    );
    PushNotificationIOS.addEventListener('registrationError', () =>
      resolve(null),
    );
    PushNotificationIOS.requestPermissions().catch(() => resolve(null));
  }).finally(() => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  });
}

/** Null on Android, which has no source of push tokens without a vendor's SDK. */
export function createPushAdapter(): PushAdapter | null {
  if (Platform.OS !== 'ios') {
    return null;
  }
  // The library tracks one handler for each event, so concurrent callers share a request.
  let tokenRequest: Promise<PushToken | null> | null = null;
  // The library reports the push that started the app for as long as the process lives.
  let isInitialPushHandled = false;
  return {
    getToken() {
      tokenRequest ??= requestToken().finally(() => {
        tokenRequest = null;
      });
      return tokenRequest;
    },
    subscribeToTaps(listener) {
      // The library emits a tap on a remote notification under this name too.
      PushNotificationIOS.addEventListener('localNotification', notification =>
        listener(notification.getData()),
      );
      if (!isInitialPushHandled) {
        isInitialPushHandled = true;
        void PushNotificationIOS.getInitialNotification().then(
          notification => notification && listener(notification.getData()),
        );
      }
      return () => PushNotificationIOS.removeEventListener('localNotification');
    },
  };
}
