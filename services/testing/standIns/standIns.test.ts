import { expect, it } from 'vitest';
import { scrollToEnd } from '@/services/testing/rooms';
import { textsOf, until } from '@/services/testing/TestDevice';
import { StandInServer, TEST_USER } from './StandInServer';

it('signs in the test user and a guest, and fails when told to', async () => {
  const server = new StandInServer();
  await expect(server.accounts.signIn({ ...TEST_USER, password: 'wrong' })).rejects.toMatchObject({
    reason: 'wrongCredentials',
  });
  server.failWith = 'timeout';
  await expect(server.signIn()).rejects.toMatchObject({ reason: 'unreachable' });
  server.failWith = undefined;
  const guest = await server.accounts.continueAsGuest(TEST_USER.server);
  expect(guest.account.isGuest).toBe(true);
  server.failWith = 401;
  await guest.sync.catchUp().catch(() => {});
  await until(guest.status, (status) => status === 'signedOut');
});

it('pages history, drops a repeated transaction, and carries realtime events', async () => {
  const server = new StandInServer();
  const roomId = server.rooms.create('Trip', [TEST_USER.userId, '@bob:stand.in']);
  const bodies = Array.from({ length: 70 }, (_, index) => `m${index}`);
  for (const body of bodies) server.rooms.say(roomId, '@bob:stand.in', body);
  const session = await server.signIn();
  const timeline = session.timelines.open(roomId);
  await expect.poll(() => textsOf(timeline)).toEqual(bodies.slice(-30));

  const txnId = await session.outbox.sendText(roomId, { body: 'once' });
  await session.http.request('PUT', `/rooms/${roomId}/send/m.room.message/${txnId}`, {
    body: { body: 'once' },
  });
  await session.sync.catchUp();
  await scrollToEnd(timeline, 'older');
  expect(textsOf(timeline)).toEqual([...bodies, 'once']);

  server.socket.deliver('typing', { room_id: roomId, user_ids: ['@bob:stand.in'] });
  await until(session.typing.watch(roomId), (typists) => typists.length === 1);
  await session.close();
});
