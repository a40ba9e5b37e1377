import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

import { createPushAdapter } from '../push';

jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(),
  getInitialNotification: jest.fn(),
}));

const library = jest.mocked(PushNotificationIOS);
const DATA = { targetType: 'conversation', targetId: 'conversation-1' };
const NOTIFICATION = { getData: () => DATA };

function emitEvent(eventName: string, payload: unknown) {
  const calls: unknown[][] = library.addEventListener.mock.calls;
  const handler = calls.find(([name]) => name === eventName)?.[1];
  (handler as (payload: unknown) => void)(payload);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.requestPermissions.mockResolvedValue({ alert: true });
  library.getInitialNotification.mockResolvedValue(null);
});

it('gives concurrent callers the token that APNs issues', async () => {
  const push = createPushAdapter()!;
  const tokens = Promise.all([push.getToken(), push.getToken()]);

  emitEvent('register', 'abc123');

  const expected = { token: 'abc123', platform: 'ios' };
  expect(await tokens).toEqual([expected, expected]);
});

it('has no token when the registration fails', async () => {
  const token = createPushAdapter()!.getToken();

  emitEvent('registrationError', { message: 'No aps-environment' });

  expect(await token).toBeNull();
});

it('has no token when the permission request fails', async () => {
  library.requestPermissions.mockRejectedValue(new Error('Unavailable'));

  expect(await createPushAdapter()!.getToken()).toBeNull();
});

it('reports the data of a tapped push', () => {
  const listener = jest.fn();
  createPushAdapter()!.subscribeToTaps(listener);

  emitEvent('localNotification', NOTIFICATION);

  expect(listener).toHaveBeenCalledWith(DATA);
});

it('reports the push that started the app to the first subscriber only', async () => {
  library.getInitialNotification.mockResolvedValue(NOTIFICATION as never);
  const push = createPushAdapter()!;
  const listener = jest.fn();

  push.subscribeToTaps(listener);
  push.subscribeToTaps(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('has no service on Android', () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');

  const push = createPushAdapter();
  os.restore();

  expect(push).toBeNull();
});
