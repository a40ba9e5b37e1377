import { tokenStorage } from '../tokenStorage';

type Options = { service: string };

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESSIBLE: {},
    setGenericPassword: (
      _name: string,
      password: string,
      { service }: Options,
    ) => passwords.set(service, password),
    getGenericPassword: ({ service }: Options) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPassword: ({ service }: Options) => passwords.delete(service),
  };
});

it('loads the saved token', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.loadToken()).toBe('token-1');
});

it('loads null after the token is deleted', async () => {
  await tokenStorage.saveToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});
