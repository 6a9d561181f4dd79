import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startFederatedServer, whileCutOff } from '@/server/federation/testing/federatedServers';
import { addressedRoom, said } from '@/server/federation/testing/sharedRoomCases';
import { moderate, putState } from '@/server/rooms/testing/roomActions';
import type { TestServer } from '@/server/testing/startTestServer';
import type { TestUser } from '@/server/testing/TestUser';

// As in a room with more history than is fetched after a join.
vi.mock('./backfill', async (original) => ({ ...(await original()), backfillAfterJoin() {} }));

let home: TestServer, away: TestServer;
let alice: TestUser, bob: TestUser;

beforeAll(async () => {
  [home, away] = [await startFederatedServer(), await startFederatedServer()];
  [alice, bob] = [await home.register(), await away.register()];
});
afterAll(() => Promise.all([home.close(), away.close()]));

const chatter = (room: string, count: number) =>
  Promise.all(Array.from({ length: count }, (_, n) => alice.send(room, `line ${n}`)));

test('a link to an old event fetches history as far as it, and views do not grow by that', async () => {
  const { room, enter } = await addressedRoom(alice);
  const eventId = await alice.send(room, 'long ago');
  await chatter(room, 250);
  await enter(bob);
  const context = await bob.ok('GET', `/rooms/${room}/context/${eventId}`);
  expect(context.event.content.body).toBe('long ago');
  expect(context.state).toContainEqual(expect.objectContaining({ state_key: alice.userId }));
  expect(await said(bob, room)).toEqual(await said(alice, room));
  const logged = await away.homeserver.db.all(
    'SELECT 1 FROM state_changes WHERE room_id = ? AND state_key = ? AND position < 0',
    [room, bob.userId],
  );
  expect(logged).toHaveLength(1);
});

test('history that is out of reach is an error, and not the start of the room', async () => {
  const { room, enter } = await addressedRoom(alice);
  await alice.send(room, 'before');
  await enter(bob);
  await whileCutOff(away, () => expect(said(bob, room)).rejects.toThrow('502'));
  expect(await said(bob, room)).toEqual(['before']);
});

test('what was fetched for one person is not shown to their neighbour', async () => {
  const dora = await away.register();
  const room = await alice.createRoom();
  await putState(alice, room, 'm.room.history_visibility', { history_visibility: 'invited' });
  await alice.send(room, 'for nobody');
  await moderate(alice, room, 'invite', bob);
  await chatter(room, 120);
  await moderate(alice, room, 'invite', dora);
  await alice.send(room, 'for both');
  await bob.join(room);
  await dora.join(room);
  expect(await said(bob, room)).toEqual((await said(alice, room)).slice(1));
  expect(await said(dora, room)).toEqual(['for both']);
});
