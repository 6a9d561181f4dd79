import { expect, test } from 'vitest';
import { EMAIL_ROUTES } from '@/protocol/email';
import { passwordOf, usePost } from '@/server/mail/testing/usePost';
import { twoInARoom } from '@/server/testing/twoInARoom';

const post = usePost();

test('changing the password takes the old one, and signs the other devices out', async () => {
  const ann = await post.server.register();
  const laptop = await post.server.login(ann);
  const change = (auth: object) =>
    ann.request('POST', '/account/password', { new_password: 'the new one', auth });
  expect((await change({ ...passwordOf(ann), password: 'wrong' })).status).toBe(401);
  expect((await change(passwordOf(ann))).status).toBe(200);

  expect((await ann.request('GET', '/account/whoami')).status).toBe(200);
  expect((await laptop.request('GET', '/account/whoami')).status).toBe(401);
  await expect(post.server.login(ann)).rejects.toThrow('M_FORBIDDEN');
  await post.server.login(ann, { password: 'the new one' });
});

test('a deactivated account leaves its rooms, frees its address and keeps its name', async () => {
  const { alice, bob, roomId } = await twoInARoom(post.server);
  const address = await post.verify(bob);
  const invitedTo = await alice.createRoom({ invite: [bob.userId] });
  expect((await bob.request('POST', '/account/deactivate', {})).status).toBe(401);
  await bob.ok('POST', '/account/deactivate', { auth: passwordOf(bob) });

  for (const room of [roomId, invitedTo]) {
    const member = await alice.ok('GET', `/rooms/${room}/state/m.room.member/${bob.userId}`);
    expect(member.membership).toBe('leave');
  }
  expect(await alice.ok('POST', `${EMAIL_ROUTES}/lookup`, { address })).toEqual({});
  expect((await bob.request('GET', '/account/whoami')).status).toBe(401);
  await expect(post.server.login(bob)).rejects.toThrow('M_USER_DEACTIVATED');
  await expect(post.server.register(bob.userId)).rejects.toThrow('M_USER_IN_USE');
});
