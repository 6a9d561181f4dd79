import { createContext } from 'react';
import { Platform } from 'react-native';

export interface Appearance {
  /** `on-accent` inside one's own bubble. */
  tone: 'ink' | 'muted' | 'on-accent';
  /** Links take touches, so they pass a long press on to the message. */
  onLongPress?: () => void;
}

export const AppearanceContext = createContext<Appearance>({ tone: 'ink' });

export const MONOSPACE = {
  fontFamily: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, monospace',
  }),
};
