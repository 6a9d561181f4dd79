import { deviceDeleted } from '@/server/accounts/hooks';
import type { Feature } from '@/server/Feature';
import { eventStored, membershipChanged } from '@/server/rooms/hooks';
import { pusherLanesOf, roomLanesOf } from './dispatch';
import { notificationsRoute } from './notificationsRoute';
import { pusherRoutes } from './pusherRoutes';
import { createPushers } from './pushers';

export const pushersFeature: Feature = {
  migrations: [createPushers],
  routes: [...pusherRoutes, notificationsRoute],
  async start(server) {
    const rooms = roomLanesOf(server);
    eventStored.on(server, (tx, { room }) => rooms.wakeOnCommit(tx, room.roomId));
    // An invite to a room that is only on other servers joins no timeline.
    membershipChanged.on(server, (tx, { roomId, membership }) => {
      if (membership === 'invite') rooms.wakeOnCommit(tx, roomId);
    });
    deviceDeleted.on(server, async (tx, { userId, deviceId }) => {
      await tx.run('DELETE FROM pushers WHERE user_id = ? AND device_id = ?', [userId, deviceId]);
    });
    await rooms.start();
    await pusherLanesOf(server).start();
  },
  async stop(server) {
    await Promise.all([roomLanesOf(server).stop(), pusherLanesOf(server).stop()]);
  },
};
