import type { Feature } from '@/server/Feature';
import { followRemoteUpgrade } from '@/server/rooms/create/carryPreferences';
import { eventStored, membershipChanged } from '@/server/rooms/hooks';
import { directoryRoutes } from './directory/directoryRoutes';
import { publishEvent } from './events/publishEvent';
import { awaitedLanesOf } from './events/retryAwaited';
import { backfillStopped } from './history/backfill';
import { historyRoutes } from './history/historyRoutes';
import { emailInviteRoutes } from './membership/emailInvites';
import { handshakeRoutes } from './membership/handshakeRoutes';
import { inviteRoutes } from './membership/invites';
import { declineLanesOf } from './membership/untoldDeclines';
import { createAwaitedState, createFederation } from './schema';
import { senderOf } from './transactions/sender';
import { transactionRoute } from './transactions/transactionRoute';
import { identityRoutes } from './transport/identityRoutes';
import { addTlsListener } from './transport/tlsListener';

export const federationFeature: Feature = {
  migrations: [createFederation, createAwaitedState],
  routes: [
    ...identityRoutes,
    transactionRoute,
    ...handshakeRoutes,
    ...inviteRoutes,
    ...emailInviteRoutes,
    ...historyRoutes,
    ...directoryRoutes,
  ],
  mount: (app, server) => addTlsListener(app, server.settings),
  async start(server) {
    if (!server.settings.federates) return;
    eventStored.on(server, (tx, stored) => publishEvent(server, tx, stored));
    membershipChanged.on(server, (tx, change) => followRemoteUpgrade(server, tx, change));
    await senderOf(server).start();
    await declineLanesOf(server).start();
    await awaitedLanesOf(server).start();
  },
  async stop(server) {
    await Promise.all([
      senderOf(server).stop(),
      declineLanesOf(server).stop(),
      awaitedLanesOf(server).stop(),
      backfillStopped(server),
    ]);
  },
};
