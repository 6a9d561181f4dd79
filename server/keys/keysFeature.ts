import { deviceDeleted, deviceRenamed } from '@/server/accounts/hooks';
import type { Feature } from '@/server/Feature';
import { onEdu } from '@/server/federation/transactions/edus';
import { isInAnyRoom, requireUserOf } from '@/server/profiles/remoteUsers';
import { membershipChanged } from '@/server/rooms/hooks';
import { backupKeyRoutes } from './backup/backupKeyRoutes';
import { backupVersionRoutes } from './backup/versions';
import { dehydratedRoutes } from './dehydratedRoutes';
import { forgetDevice } from './deviceKeys';
import { recordKeyChange } from './keyChanges';
import { keyRoutes } from './keyRoutes';
import { keysSync } from './keysSync';
import { createKeys } from './migration';
import { publishOnJoin } from './remote/publishChanges';
import { servedKeyRoutes } from './remote/servedKeys';
import { receiveRelayed, TO_DEVICE_EDU } from './toDevice/relay';
import { sendToDeviceRoute } from './toDevice/sendRoute';

export const keysFeature: Feature = {
  routes: [
    ...keyRoutes,
    ...servedKeyRoutes,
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
    deviceRenamed.on(server, async (tx, { userId }) => {
      await recordKeyChange(server, tx, userId);
    });
    if (!server.settings.federates) return;

    membershipChanged.on(server, (tx, change) => publishOnJoin(server, tx, change));
    onEdu(server, TO_DEVICE_EDU, (origin, content) => receiveRelayed(server, origin, content));
    for (const type of ['m.device_list_update', 'm.signing_key_update']) {
      onEdu(server, type, async (origin, content) => {
        const userId = requireUserOf(origin, content.user_id);
        if (!(await isInAnyRoom(server.db, userId))) return;
        await server.db.write((tx) => recordKeyChange(server, tx, userId));
      });
    }
  },
};
