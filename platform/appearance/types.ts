import type { ColorScheme } from '@/utils/theme';

/** Makes what the system draws around the app (keyboard, scroll bars, browser bars) match it. */
export type ApplyAppearance = (scheme: ColorScheme, followsSystem: boolean) => void;
