import type { KeyValueStorage, TokenStorage } from '../../src/platform/types';

const TOKEN_KEY = 'boltyard.token';

export const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};

export const tokenStorage: TokenStorage = {
  loadToken: () => storage.getItem(TOKEN_KEY),
  saveToken: token => storage.setItem(TOKEN_KEY, token),
  deleteToken: () => storage.removeItem(TOKEN_KEY),
};
