import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from '@/platform/secrets/types';

export const preferences: SecretStore = {
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
