import type { ColorScheme } from '@/utils/theme';
import type { ApplyAppearance } from './types';

export const applyAppearance: ApplyAppearance;

/** The scheme that the device asks for. */
export declare function useSystemScheme(): ColorScheme;
