import type { Feature } from '@/server/Feature';
import { createRoomRoute } from './create/createRoom';
import { carryPreferences } from './create/carryPreferences';
import { upgradeRoute } from './create/upgradeRoute';
import { aliasRoutes } from './directory/aliasRoutes';
import { directoryRoutes } from './directory/directoryRoutes';
import { hierarchyRoute } from './directory/hierarchy';
import { sendRoutes } from './events/sendRoutes';
import { eventStored, membershipChanged } from './hooks';
import { memberListRoutes } from './members/memberListRoutes';
import { membershipRoutes } from './members/membershipRoutes';
import { removeGuestsIfBarred } from './members/removeGuests';
import { reportRoutes } from './reports';
import { fixPlannerEstimates } from './plannerEstimates';
import { createRooms } from './schema';
import { loadSigningKey } from './signingKey';
import { stateRoutes } from './state/stateRoutes';
import { previewRoutes } from './timeline/previewRoutes';
import { relationRoutes } from './timeline/relationRoutes';
import { timestampRoute } from './timeline/timestampRoute';
import { timelineRoutes } from './timeline/timelineRoutes';

export const roomsFeature: Feature = {
  migrations: [createRooms, fixPlannerEstimates],
  routes: [
    createRoomRoute,
    upgradeRoute,
    ...membershipRoutes,
    ...memberListRoutes,
    ...sendRoutes,
    ...stateRoutes,
    ...timelineRoutes,
    ...relationRoutes,
    timestampRoute,
    ...previewRoutes,
    ...aliasRoutes,
    ...directoryRoutes,
    hierarchyRoute,
    ...reportRoutes,
  ],
  async start(server) {
    await loadSigningKey(server);
    eventStored.on(server, (tx, stored) => removeGuestsIfBarred(server, tx, stored));
    membershipChanged.on(server, (tx, change) => carryPreferences(server, tx, change));
  },
};
