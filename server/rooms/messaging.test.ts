import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '@/server/testing/startTestServer';
import type { TestUser } from '@/server/testing/TestUser';

let server: TestServer;
let alice: TestUser;
let bob: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  [alice, bob] = await Promise.all([server.register('alice'), server.register('bob')]);
});
afterAll(() => server.close());

const bodies = (events: any[]) => events.flatMap((event) => event.content.body ?? []);

test.each(['6', '9', '10', '11', '12'])('two people chat in a version %s room', async (version) => {
  const room = await alice.createRoom({ name: 'Trip', room_version: version });
  expect((await bob.request('POST', `/rooms/${room}/join`, {})).status).toBe(403);
  await alice.ok('POST', `/rooms/${room}/invite`, { user_id: bob.userId });
  await bob.join(room);
  await alice.send(room, 'hello');
  const mistake = await bob.send(room, 'oops');
  await bob.ok('PUT', `/rooms/${room}/redact/${mistake}/r1`, { reason: 'typo' });

  const { chunk, end } = await bob.ok('GET', `/rooms/${room}/messages?dir=b&limit=50`);
  expect(bodies(chunk)).toEqual(['hello']);
  expect(chunk[0]).toMatchObject({ redacts: mistake, content: { redacts: mistake } });
  expect(chunk[1].unsigned.redacted_because.content.reason).toBe('typo');
  expect(chunk.at(-1).type).toBe('m.room.create');
  expect(end).toBeUndefined();
  for (const path of ['m.room.name', 'm.room.name/']) {
    expect(await bob.ok('GET', `/rooms/${room}/state/${path}`)).toEqual({ name: 'Trip' });
  }
});
