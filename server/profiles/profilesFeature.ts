import { profileStored } from '@/server/accounts/hooks';
import type { Feature } from '@/server/Feature';
import { profileRoutes } from './profileRoutes';
import { followRemoteNames } from './remoteNames';
import { createUserDirectory, listInDirectory, userDirectoryRoute } from './userDirectory';

export const profilesFeature: Feature = {
  routes: [...profileRoutes, userDirectoryRoute],
  migrations: [createUserDirectory],
  start(server) {
    profileStored.on(server, (tx, { userId }) => listInDirectory(tx, userId));
    if (server.settings.federates) followRemoteNames(server);
  },
};
