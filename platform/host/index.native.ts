import Constants from 'expo-constants';
import type { Host } from './types';

/** An installed app is a single process that is always on the device, so most of this is moot. */
export const host: Host = {
  isSecure: true,
  defaultServer: Constants.expoConfig?.extra?.defaultServer ?? '',
  claimDatabase: async () => true,
  keepOffline: async () => undefined,
  onJumpShortcut: () => () => undefined,
  setTitle: () => undefined,
};
