import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const KEYCHAIN_SERVICE = 'app.dayfold.session';
// The iOS keychain outlives the app, so this key marks a token as stored by this installation.
const INSTALLATION_KEY = 'hasStoredToken';

export const tokenStorage: TokenStorage = {
  async getToken() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      return null;
    }
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  async clearToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
