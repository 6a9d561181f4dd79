import type { Feature } from '@/server/Feature';
import { eventStored } from '@/server/rooms/hooks';
import { directoryRoutes } from './directory/directoryRoutes';
import { publishEvent } from './events/publishEvent';
import { backfillStopped } from './history/backfill';
import { historyRoutes } from './history/historyRoutes';
import { emailInviteRoutes } from './membership/emailInvites';
import { handshakeRoutes } from './membership/handshakeRoutes';
import { inviteRoute } from './membership/invites';
import { createFederation } from './schema';
import { senderOf } from './transactions/sender';
import { transactionRoute } from './transactions/transactionRoute';
import { identityRoutes } from './transport/identityRoutes';
import { addTlsListener } from './transport/tlsListener';

export const federationFeature: Feature = {
  migrations: [createFederation],
  routes: [
    ...identityRoutes,
    transactionRoute,
    ...handshakeRoutes,
    inviteRoute,
    ...emailInviteRoutes,
    ...historyRoutes,
    ...directoryRoutes,
  ],
  mount: (app, server) => addTlsListener(app, server.settings),
  async start(server) {
    if (!server.settings.federates) return;
    eventStored.on(server, (tx, stored) => publishEvent(server, tx, stored));
    await senderOf(server).start();
  },
  async stop(server) {
    await Promise.all([senderOf(server).stop(), backfillStopped(server)]);
  },
};
