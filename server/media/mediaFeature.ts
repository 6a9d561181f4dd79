import type { Feature } from '@/server/Feature';

export const mediaFeature: Feature = {};
