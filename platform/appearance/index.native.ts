import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useColorScheme } from 'react-native';
import { palettes, type ColorScheme } from '@/utils/theme';
import type { ApplyAppearance } from './types';

export const applyAppearance: ApplyAppearance = (scheme, followsSystem) => {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(palettes[scheme].bar);
};

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}
