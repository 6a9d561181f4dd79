import { Type } from 'typebox';
import { SERVICES_FEATURE } from '@/protocol/integrations';
import { forbidden } from '@/protocol/MatrixError';
import { createAccount } from '@/server/accounts/register';
import { findAccount } from '@/server/accounts/users';
import type { Feature } from '@/server/Feature';
import { route } from '@/server/http/route';
import { createNetworkRooms, networkListingRoute } from '@/server/rooms/directory/networkRooms';
import { callService } from './callService';
import { followEphemeral, followEvents, listMembers } from './interest';
import { offerRoutes } from './offerRoutes';
import { createAppservices, serviceLanesOf } from './queue';
import { appservicesOf } from './registrations';
import { thirdPartyRoutes } from './thirdPartyRoutes';

const pingRoute = route({
  method: 'POST',
  under: 'v1',
  path: '/appservice/:serviceId/ping',
  auth: 'user',
  body: Type.Object({ transaction_id: Type.Optional(Type.String()) }),
  async handle({ server, session: { service }, params, body: { transaction_id } }) {
    if (service?.id !== params.serviceId) throw forbidden('A service can ping only itself.');
    const start = performance.now();
    await callService(server, service, 'POST', '/ping', { transaction_id });
    serviceLanesOf(server).retryNow(service.id);
    return { duration_ms: Math.round(performance.now() - start) };
  },
});

export const appservicesFeature: Feature = {
  migrations: [createAppservices, createNetworkRooms],
  unstableFeatures: [SERVICES_FEATURE],
  routes: [pingRoute, networkListingRoute, ...offerRoutes, ...thirdPartyRoutes],
  async start(server) {
    for (const service of appservicesOf(server)) {
      await server.db.write(async (tx) => {
        if (!(await findAccount(tx, service.senderId))) {
          await createAccount(server, tx, service.senderId, null, { isGuest: false, service });
        }
        await listMembers(tx, service);
      });
      if (!service.registration.url) continue;
      followEvents(server, service);
      if (service.registration.receive_ephemeral) followEphemeral(server, service);
    }
    await serviceLanesOf(server).start();
  },
  stop: (server) => serviceLanesOf(server).stop(),
};
