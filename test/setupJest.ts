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
  jest.requireActual<unknown>('react-native-keyboard-controller/jest'),
);

setUpTests();
