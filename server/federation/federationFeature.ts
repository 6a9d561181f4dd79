import type { Feature } from '@/server/Feature';
import { createFederation } from './schema';
import { senderOf } from './transactions/Sender';
import { transactionRoute } from './transactions/transactionRoute';
import { identityRoutes } from './transport/identityRoutes';
import { addTlsListener } from './transport/tlsListener';

export const federationFeature: Feature = {
  migrations: [createFederation],
  routes: [...identityRoutes, transactionRoute],
  mount: (app, server) => addTlsListener(app, server.settings),
  async start(server) {
    if (!server.settings.federates) return;
    await senderOf(server).start();
  },
  stop: (server) => senderOf(server).stop(),
};
