import type { Feature } from '@/server/Feature';
import { profileRoutes } from './profileRoutes';

export const profilesFeature: Feature = { routes: profileRoutes };
