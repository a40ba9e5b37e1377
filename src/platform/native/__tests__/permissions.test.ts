import { check, request } from 'react-native-permissions';

import { createPermissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)(
  'reports the system status %s as %s',
  async (systemStatus, expected) => {
    jest.mocked(check).mockResolvedValue(systemStatus);

    expect(await createPermissions().getStatus('camera')).toBe(expected);
  },
);

it('reports a refused permission as denied although the system could ask again', async () => {
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('denied');
  const permissions = createPermissions();

  await permissions.request('location');

  expect(await permissions.getStatus('location')).toBe('denied');
});

it('asks Android for the approximate location only', async () => {
  await jest.isolateModulesAsync(async () => {
    const { Platform } =
      jest.requireActual<typeof import('react-native')>('react-native');
    Platform.OS = 'android';
    const adapter =
      jest.requireActual<typeof import('../permissions')>('../permissions');
    const library = jest.requireMock<typeof import('react-native-permissions')>(
      'react-native-permissions',
    );

    await adapter.createPermissions().request('location');

    expect(library.request).toHaveBeenLastCalledWith(
      'android.permission.ACCESS_COARSE_LOCATION',
    );
  });
});
