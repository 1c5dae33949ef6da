import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.rifqa.session';
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

/** @returns {import('../interfaces').TokenStore} */
export function createTokenStore() {
  // The iOS keychain survives an uninstall and this database does not. Without the marker, the
  // next person to install the app on the same phone would be signed in as the previous one.
  const installation = createAsyncStorage('installation');

  return {
    async getToken() {
      if (!(await installation.getItem(HAS_SIGNED_IN_KEY))) return null;
      const credentials = await Keychain.getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await Keychain.setGenericPassword('session', token, {
        service: SERVICE,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await installation.setItem(HAS_SIGNED_IN_KEY, 'true');
    },

    async clearToken() {
      await Keychain.resetGenericPassword({ service: SERVICE });
    },
  };
}
