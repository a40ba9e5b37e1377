import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../types';

const service = 'com.boltyard.app.session';

export const tokenStorage: TokenStorage = {
  async loadToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword('token', token, { service, accessible });
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
