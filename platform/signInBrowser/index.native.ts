import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { OpenSignInPage } from './types';

export const openSignInPage: OpenSignInPage = async (url, returnUrl) => {
  const result = await openAuthSessionAsync(url, returnUrl);
  // Android delivers the return as a link by itself. iOS gives it only to this call.
  if (result.type === 'success' && Platform.OS === 'ios') await Linking.openURL(result.url);
};
