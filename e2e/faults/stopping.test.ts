import { API_PASSWORD, apiAccount, storedTexts } from '@/e2e/support/apiAccount';
import { freePort } from '@/e2e/support/freePort';
import { startParley } from '@/e2e/support/parleyProcess';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';

const KILLS = 5;
const SENDERS = 8;

it('keeps each acknowledged message once, in order, through one kill after another', async () => {
  const PORT = String(await freePort());
  let server = await startParley({ PORT });
  onTestFinished(() => server.close());
  const user = await apiAccount(server.url);
  const roomId = await user.createRoom();
  const firstToken = (await user.sync()).next_batch;
  const filter = { room: { timeline: { limit: 1000 } } };
  const textsIn = (reply): string[] =>
    reply.rooms?.join?.[roomId]?.timeline.events.map((event) => event.content.body) ?? [];

  let isSending = true;
  onTestFinished(() => void (isSending = false));
  const acknowledged: string[] = [];
  const senders = Array.from({ length: SENDERS }, async (_, sender) => {
    for (let count = 0; isSending; count++) {
      const body = `${sender}-${count}`;
      const path = `/rooms/${roomId}/send/m.room.message/${body}`;
      const send = () => user.ok('PUT', path, { msgtype: 'm.text', body }).catch(() => sleep(20));
      // As a client does: the same transaction ID until there is an answer.
      while (!(await send()));
      acknowledged.push(body);
      await sleep(10);
    }
  });
  const followed: string[] = [];
  const follower = (async () => {
    while (isSending) {
      followed.push(
        ...textsIn(await user.sync({ filter, timeout: 100 }).catch(() => sleep(20, {}))),
      );
    }
  })();

  for (let kill = 0; kill < KILLS; kill++) {
    const target = acknowledged.length + 40;
    await expect.poll(() => acknowledged.length, { interval: 1 }).toBeGreaterThan(target);
    await server.kill('SIGKILL');
    server = await startParley({ PORT, DATA_DIR: server.dataDir });
  }
  isSending = false;
  await Promise.all([...senders, follower]);
  followed.push(...textsIn(await user.sync({ filter })));

  const stored = await storedTexts(user, roomId);
  expect(stored.toSorted()).toEqual(acknowledged.toSorted());
  for (let sender = 0; sender < SENDERS; sender++) {
    const isTheirs = (text) => text.startsWith(`${sender}-`);
    expect(stored.filter(isTheirs)).toEqual(acknowledged.filter(isTheirs));
  }
  expect(followed).toEqual(stored);
  expect(textsIn(await user.sync({ filter, since: firstToken }))).toEqual(stored.slice(-1000));
});

it('finishes what it has begun on SIGTERM, and has logged no secret', async () => {
  let server = await startParley({ PORT: String(await freePort()), LOG_LEVEL: 'debug' });
  onTestFinished(() => server.close());
  const user = await apiAccount(server.url);
  const roomId = await user.createRoom();
  await user.send(roomId, 'a private remark');
  await user.request('GET', `/nowhere?access_token=${user.accessToken}`);
  await user.request('POST', '/login', { type: 'm.login.password', password: API_PASSWORD });
  await user.request('GET', `${server.url}/search?q=private+remark`);
  await user.sync();

  /** Resolves once the server has read the head of the request. */
  async function begin(method: string, path: string) {
    const headers = { authorization: `Bearer ${user.accessToken}`, expect: '100-continue' };
    const call = request(server.url + path, { method, headers });
    const answer = once(call, 'response').then(([reply]) => reply.resume().statusCode);
    await once(call, 'continue');
    return { call, answer };
  }
  const { next_batch: since } = await user.sync();
  const poll = await begin('GET', `/sync?since=${since}&timeout=200000`);
  poll.call.end();
  const send = await begin('PUT', `/_matrix/client/v3/rooms/${roomId}/send/m.room.message/last`);

  const exit = server.kill('SIGTERM');
  expect(await poll.answer).toBe(200);
  send.call.end(JSON.stringify({ msgtype: 'm.text', body: 'last words' }));
  expect(await send.answer).toBe(200);
  expect(await exit).toBe(0);
  for (const secret of [API_PASSWORD, user.accessToken, 'remark', 'last words']) {
    expect(server.output()).not.toContain(secret);
  }

  server = await startParley({ PORT: new URL(server.url).port, DATA_DIR: server.dataDir });
  expect(await storedTexts(user, roomId)).toEqual(['a private remark', 'last words']);
});
