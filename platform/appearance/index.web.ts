import { create } from 'zustand';
import { palettes, themeVariables, type ColorScheme } from '@/utils/theme';
import type { ApplyAppearance } from './types';

export const applyAppearance: ApplyAppearance = (scheme) => {
  // Modals are drawn outside the app's root element, so the page itself needs the variables.
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(themeVariables(scheme))) {
    style.setProperty(name, value);
  }
  style.colorScheme = scheme;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', palettes[scheme].bar);
};

// Read once. Chromium drops the event of a change that a render has read first, as React Native's hook can.
const prefersDark = matchMedia('(prefers-color-scheme: dark)');
const useIsDark = create(() => prefersDark.matches);
prefersDark.addEventListener('change', ({ matches }) => useIsDark.setState(matches));

export function useSystemScheme(): ColorScheme {
  return useIsDark() ? 'dark' : 'light';
}
