import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** In a browser, a tab behind the open one would otherwise still take keyboard focus. */
export function HiddenUnlessFocused({ children }: PropsWithChildren): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
