import type { Feature } from '@/server/Feature';
import { createRoomRoute } from './create/createRoom';
import { sendRoutes } from './events/sendRoutes';
import { eventStored } from './hooks';
import { memberListRoutes } from './members/memberListRoutes';
import { membershipRoutes } from './members/membershipRoutes';
import { removeGuestsIfBarred } from './members/removeGuests';
import { createRooms } from './schema';
import { loadSigningKey } from './signingKey';
import { stateRoutes } from './state/stateRoutes';
import { timelineRoutes } from './timeline/timelineRoutes';

export const roomsFeature: Feature = {
  migrations: [createRooms],
  routes: [
    createRoomRoute,
    ...membershipRoutes,
    ...memberListRoutes,
    ...sendRoutes,
    ...stateRoutes,
    ...timelineRoutes,
  ],
  async start(server) {
    await loadSigningKey(server);
    eventStored.on(server, (tx, stored) => removeGuestsIfBarred(server, tx, stored));
  },
};
