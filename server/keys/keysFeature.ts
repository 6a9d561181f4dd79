import { deviceDeleted, deviceRenamed } from '@/server/accounts/hooks';
import type { Feature } from '@/server/Feature';
import { backupKeyRoutes } from './backup/backupKeyRoutes';
import { backupVersionRoutes } from './backup/versions';
import { dehydratedRoutes } from './dehydratedRoutes';
import { forgetDevice } from './deviceKeys';
import { announceKeyChange } from './keyChanges';
import { keyRoutes } from './keyRoutes';
import { keysSync } from './keysSync';
import { createKeys } from './migration';
import { sendToDeviceRoute } from './toDevice/sendRoute';

export const keysFeature: Feature = {
  routes: [
    ...keyRoutes,
    sendToDeviceRoute,
    ...backupVersionRoutes,
    ...backupKeyRoutes,
    ...dehydratedRoutes,
  ],
  migrations: [createKeys],
  unstableFeatures: ['org.matrix.e2e_cross_signing', 'org.matrix.msc3814'],
  sync: keysSync,
  start(server) {
    deviceDeleted.on(server, (tx, device) => forgetDevice(server, tx, device));
    deviceRenamed.on(server, (tx, { userId }) => announceKeyChange(server, tx, userId));
  },
};
