import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

const tokenKey = 'dareecha.sessionToken';

// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this marker
// belongs to an earlier installation.
const installationMarkerKey = 'dareecha.hasStoredToken';

// The background task reads the token while the phone is locked.
const keychainOptions: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  async getToken() {
    if ((await AsyncStorage.getItem(installationMarkerKey)) === null) {
      await tokenStorage.clearToken();
      return null;
    }
    return SecureStore.getItemAsync(tokenKey, keychainOptions);
  },

  async setToken(token) {
    await AsyncStorage.setItem(installationMarkerKey, 'true');
    await SecureStore.setItemAsync(tokenKey, token, keychainOptions);
  },

  clearToken: () => SecureStore.deleteItemAsync(tokenKey, keychainOptions),
};
