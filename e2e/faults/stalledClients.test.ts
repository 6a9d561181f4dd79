import { apiAccount } from '@/e2e/support/apiAccount';
import { startParley } from '@/e2e/support/parleyProcess';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { get, request } from 'node:http';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

const MIB = 1024 * 1024;

let server, user, headers;
beforeAll(async () => {
  server = await startParley({ METRICS_TOKEN: 'scrape' });
  user = await apiAccount(server.url);
  headers = { authorization: `Bearer ${user.accessToken}` };
});
afterAll(() => server.close());

async function gauge(name: string): Promise<number> {
  const reply = await fetch(`${server.url}/metrics`, {
    headers: { authorization: 'Bearer scrape' },
  });
  return Number(new RegExp(`^${name} (\\S+)`, 'm').exec(await reply.text())![1]);
}

it('drops a socket that never reads, and goes on serving the others', async () => {
  const roomId = await user.createRoom();
  const [stalled, reading] = await Promise.all(
    [0, 1].map(async () => {
      const auth = { token: user.accessToken };
      const socket = io(server.url, {
        auth,
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
      });
      onTestFinished(() => void socket.close());
      await new Promise<void>((resolve) => socket.once('connect', resolve));
      return socket;
    }),
  );
  let received = 0;
  reading.on('event', () => received++);
  const stalledWire = (stalled.io.engine.transport as any).ws;
  stalledWire.pause();

  let sent = 0;
  for (; sent < 1000 && (await gauge('parley_sockets')) === 2; sent += 20) {
    for (let count = 0; count < 20; count++)
      await user.send(roomId, { filler: 'x'.repeat(60_000) }, 'org.example.filler');
  }
  expect(await gauge('parley_sockets')).toBe(1);
  await expect.poll(() => received).toBe(sent);
  stalledWire.terminate();
});

it('holds little memory for downloads that are never read', async () => {
  const upload = { method: 'POST', headers, body: Buffer.alloc(40 * MIB) };
  const { mxcUri } = await (await fetch(`${server.url}/media/upload`, upload)).json();
  const address = `${server.url}/media/download/${mxcUri.split('/').pop()}`;
  const before = await gauge('process_resident_memory_bytes');
  for (let count = 0; count < 20; count++) {
    const call = get(address, { headers, agent: false }).on('error', () => {});
    onTestFinished(() => void call.destroy());
    expect((await once(call, 'response'))[0].statusCode).toBe(200);
  }
  const whole = await (await fetch(address, { headers })).arrayBuffer();
  expect(whole.byteLength).toBe(40 * MIB);
  // The twenty files come to 800 MiB.
  expect((await gauge('process_resident_memory_bytes')) - before).toBeLessThan(150 * MIB);
});

it('keeps nothing of an upload that a kill cut off', async () => {
  const incoming = `${server.dataDir}/media/incoming`;
  const call = request(`${server.url}/media/upload`, { method: 'POST', headers });
  call.on('error', () => {}).write('the first half');
  const partial = async () => readFile(`${incoming}/${(await readdir(incoming))[0]}`, 'utf8');
  await expect.poll(partial).toBe('the first half');
  await server.kill('SIGKILL');
  server = await startParley({ DATA_DIR: server.dataDir });
  expect(await readdir(incoming)).toEqual([]);
});
