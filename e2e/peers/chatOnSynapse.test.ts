import { afterAll, beforeAll } from 'vitest';
import { startSynapse } from '@/e2e/support/synapse';
import { chatScenario } from '@/services/testing/chatScenario';

let synapse: Awaited<ReturnType<typeof startSynapse>>;

beforeAll(
  async () =>
    void (synapse = await startSynapse({ allow_guest_access: true, default_room_version: '12' })),
);
afterAll(() => synapse.close());

chatScenario(() => synapse.url);
