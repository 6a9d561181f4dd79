import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { palettes } from '@/utils/theme';
import type { ApplyAppearance } from './types';

export const applyAppearance: ApplyAppearance = (scheme, followsSystem) => {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(palettes[scheme].bar);
};
