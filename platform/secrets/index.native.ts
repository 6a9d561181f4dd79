import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './types';

// A device's identity must not be restored onto another phone from a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: async (key) => (await SecureStore.getItemAsync(key, options)) ?? undefined,
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
