import type { ApplyAppearance } from './types';

export const applyAppearance: ApplyAppearance;
