import '@shopify/flash-list/jestSetup';

import { setUpTests } from 'react-native-reanimated';

// These libraries bind to native views at import, and publish mocks for Jest.
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default:
    jest.requireActual<typeof import('./FakeModal')>('./FakeModal').FakeModal,
}));

// react-native-modal reads InteractionManager, whose getter warns once for each key.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual<{
    default: (key: string, message: string) => void;
  }>('react-native/Libraries/Utilities/warnOnce');
  return {
    __esModule: true,
    default: (key: string, message: string) =>
      key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});

setUpTests();
