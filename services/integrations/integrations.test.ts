import { expect, it } from 'vitest';
import { enableEncryption } from '@/services/rooms/actions/settings';
import { pair, post } from '@/services/testing/rooms';
import type { TestDevice } from '@/services/testing/TestDevice';
import { useServer } from '@/services/testing/useServer';
import { addWebhook, findBots, removeWebhook, webhooksOf, widgetsOf } from './integrations';

const server = useServer();
const call = async (url: string, body: object) =>
  (await fetch(url, { method: 'POST', body: JSON.stringify(body) })).status;

async function detailsOn({ session }: TestDevice, roomId: string) {
  await session.sync.catchUp();
  return session.rooms.details(roomId);
}

it('posts through a webhook as its bot, until it is removed', async () => {
  const { alice, bob, roomId } = await pair(server().url);
  const url = await addWebhook(alice.session, roomId, ' Builds ');
  expect(await call(url, { text: '<b>Passed</b>' })).toBe(200);
  expect(await call(url, { text: ' ' })).toBe(400);
  expect(await call(url, { text: 'long '.repeat(20_000) })).toBe(413);
  expect(await call(`${url}x`, { text: 'Hello' })).toBe(404);

  const [webhook] = webhooksOf(await detailsOn(bob, roomId));
  expect(bob.session.rooms.get(roomId)?.preview).toMatchObject({
    sender: webhook!.userId,
    senderName: 'Builds',
    text: '<b>Passed</b>',
  });

  await expect(removeWebhook(bob.session, roomId, webhook!.id)).rejects.toThrow('admins');
  await removeWebhook(alice.session, roomId, webhook!.id);
  expect(await call(url, { text: 'Hello' })).toBe(404);
  expect(webhooksOf(await detailsOn(bob, roomId))).toEqual([]);
  expect(bob.session.rooms.get(roomId)?.joinedCount).toBe(2);
});

it('keeps webhooks to admins, and out of encrypted rooms', async () => {
  const { alice, bob, roomId } = await pair(server().url);
  await expect(addWebhook(bob.session, roomId, 'Mine')).rejects.toThrow('admins');
  const url = await addWebhook(alice.session, roomId, 'Builds');
  await enableEncryption(alice.session, roomId);
  expect(await call(url, { text: 'Hello' })).toBe(403);
  await expect(addWebhook(alice.session, roomId, 'More')).rejects.toThrow('encrypted');
});

it('lists bots, and the widgets that are web pages', async () => {
  const { alice, bob, roomId } = await pair(server().url);
  await post(bob, roomId, [{ msgtype: 'm.notice', body: 'Beep' }]);
  const urls = { pad: 'https://pad.example/$name?user=$matrix_user_id', other: 'file:///notes' };
  for (const [id, url] of Object.entries(urls)) {
    const body = { name: id, url, data: { name: 'a b' } };
    await alice.session.http.request('PUT', `/rooms/${roomId}/state/m.widget/${id}`, { body });
  }
  const details = await detailsOn(alice, roomId);
  expect(widgetsOf(details)).toMatchObject([
    { name: 'pad', url: 'https://pad.example/a%20b?user=' },
  ]);
  expect(await findBots(alice.session, details)).toMatchObject([{ userId: bob.userId }]);
});
