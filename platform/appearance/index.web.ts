import { palettes, themeVariables } from '@/utils/theme';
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
