import type { Feature } from '@/server/Feature';
import { createMedia, Media } from './entities';
import { mediaRoutes } from './mediaRoutes';
import { mediaStoreOf } from './MediaStore';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  entities: [Media],
  migrations: [createMedia],
  start: (server) => mediaStoreOf(server).prepare(),
};
