import { afterAll, beforeAll } from 'vitest';
import type { TestServer } from '@/server/testing/startTestServer';
import { startFederatedServer } from './testing/federatedServers';
import { partitionCases } from './testing/partitionCases';
import { sharedRoomCases } from './testing/sharedRoomCases';

let servers: [TestServer, TestServer];
beforeAll(async () => {
  servers = [await startFederatedServer(), await startFederatedServer()];
});
afterAll(() => Promise.all(servers.map((server) => server.close())));

sharedRoomCases(() => servers, ['1', '3', '5', '6', '8', '10', '11', '12']);
partitionCases(() => servers);
