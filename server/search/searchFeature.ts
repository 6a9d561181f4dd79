import type { Feature } from '@/server/Feature';

export const searchFeature: Feature = {};
