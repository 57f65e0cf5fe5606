import * as Keychain from 'react-native-keychain';

import type { KeyValueStorage } from '../types';

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: key,
      // Readable while the app runs in the background, and never restored to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
