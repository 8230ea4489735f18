// Keeps the session token in the iOS keychain or the Android keystore.
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeychainAdapter } from '../services/device';

const SERVICE = 'iq.maqadi.app.session';

export const keychain: KeychainAdapter = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('token', token, {
      service: SERVICE,
      // Readable while a driver's screen is locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
