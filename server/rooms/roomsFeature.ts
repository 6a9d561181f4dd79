import type { Feature } from '@/server/Feature';

export const roomsFeature: Feature = {};
