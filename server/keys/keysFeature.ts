import type { Feature } from '@/server/Feature';

export const keysFeature: Feature = {};
