import type { Feature } from '@/server/Feature';
import { createMedia, Media } from './entities';
import { mediaRoutes } from './mediaRoutes';
import { openMediaStore } from './MediaStore';
import { servedMediaRoutes } from './remote/servedMedia';
import { uploadRoutes } from './uploadRoutes';

export const mediaFeature: Feature = {
  routes: [...uploadRoutes, ...mediaRoutes, ...servedMediaRoutes],
  entities: [Media],
  migrations: [createMedia],
  start: openMediaStore,
};
