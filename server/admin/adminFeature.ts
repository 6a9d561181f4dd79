import type { Feature } from '@/server/Feature';
import { membershipChanged } from '@/server/rooms/hooks';
import { migration } from '@/server/storage/migration';
import { refuseIfRemoved } from './removedRooms';

const createAdmin = migration('Admin1790000001900', () => [
  'CREATE TABLE removed_rooms (room_id TEXT PRIMARY KEY)',
]);

export const adminFeature: Feature = {
  migrations: [createAdmin],
  start(server) {
    membershipChanged.on(server, async (tx, { roomId, membership }) => {
      if (membership !== 'leave' && membership !== 'ban') await refuseIfRemoved(tx, roomId);
    });
  },
};
