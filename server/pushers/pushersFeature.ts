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
    eventStored.on(server, (tx, { room }) => tx.afterCommit(() => rooms.wake(room.roomId)));
    // An invite to a room that is only on other servers joins no timeline.
    membershipChanged.on(server, (tx, { roomId, membership }) => {
      if (membership === 'invite') tx.afterCommit(() => rooms.wake(roomId));
    });
    deviceDeleted.on(server, async (tx, { userId, deviceId }) => {
      await tx.run('DELETE FROM pushers WHERE user_id = ? AND device_id = ?', [userId, deviceId]);
    });
    for (const { id } of await server.db.all<{ id: number }>('SELECT id FROM pushers')) {
      pusherLanesOf(server).wake(String(id));
    }
  },
  async stop(server) {
    await Promise.all([roomLanesOf(server).stop(), pusherLanesOf(server).stop()]);
  },
};
