import { apiAccount } from '@/e2e/support/apiAccount';
import { startParley } from '@/e2e/support/parleyProcess';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const MIB = 1024 * 1024;
/** A refusal that needed more than this would end the server or the test. */
const CAPS = { heap: '--max-old-space-size=128', timeout: 30_000 };
const { timeout } = CAPS;

let server, user, roomId;
beforeAll(async () => {
  server = await startParley({ NODE_OPTIONS: CAPS.heap, RATE_LIMITS: 'on', MAX_UPLOAD_MB: '8' });
  user = await apiAccount(server.url);
  roomId = await user.createRoom();
});
afterAll(() => server.close());

/** Sends `body` over and over, `times` times, and stops at the answer. */
async function call(method: string, path: string, body: string | Buffer = '', times = 1) {
  const headers = { authorization: `Bearer ${user.accessToken}` };
  const outgoing = request(server.url + path, {
    method,
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  onTestFinished(() => void outgoing.destroy());
  outgoing.on('error', () => {});
  const answered = once(outgoing, 'response');
  for (let count = 1; count < times; count++) {
    const written = new Promise<undefined>((resolve) =>
      outgoing.write(body, () => resolve(undefined)),
    );
    if (await Promise.race([answered, written])) break;
  }
  outgoing.end(body);
  const [reply] = await answered;
  return { status: reply.statusCode, ...((await json(reply)) as any) };
}

const refusal = (status, errcode) => ({ status, errcode, error: expect.any(String) });

describe('sizes', { timeout }, () => {
  const send = (body, times?) =>
    call('PUT', `/_matrix/client/v3/rooms/${roomId}/send/a.b/${Math.random()}`, body, times);

  it('of an event', async () => {
    expect(await send(JSON.stringify({ a: 'x'.repeat(64_000) }))).toMatchObject({ status: 200 });
    expect(await send(JSON.stringify({ a: 'x'.repeat(65_536) }))).toEqual(
      refusal(413, 'M_TOO_LARGE'),
    );
  });

  it('of nesting', async () => {
    const nested = (depth) => `{"a":${'['.repeat(depth)}${']'.repeat(depth)}}`;
    expect(await send(nested(90))).toMatchObject({ status: 200 });
    for (const depth of [101, 500_000])
      expect(await send(nested(depth))).toEqual(refusal(400, 'M_BAD_JSON'));
  });

  it('of a body and an upload that do not say how long they are', async () => {
    const chunk = Buffer.alloc(MIB / 4, ' ');
    expect(await send(chunk, 4000)).toEqual(refusal(413, 'M_TOO_LARGE'));
    expect(await call('POST', '/media/upload', chunk, 4000)).toEqual(refusal(413, 'M_TOO_LARGE'));
  });

  it('of an address', async () => {
    expect(await call('GET', `/search?q=${'a'.repeat(100_000)}`)).toEqual(
      refusal(431, 'M_TOO_LARGE'),
    );
  });

  it('of an image', async () => {
    const create = { width: 8100, height: 8100, channels: 3, background: 'white' } as const;
    const image = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
    const { mxcUri } = await call('POST', '/media/upload', image);
    const path = `/_matrix/client/v1/media/thumbnail/${mxcUri.slice(6)}?width=96&height=96`;
    expect(await call('GET', path)).toEqual(refusal(413, 'M_TOO_LARGE'));
  });

  it('of a search', async () => {
    const words = Array.from({ length: 65 }, (_, index) => `w${index}`).join('+');
    for (const query of [words, 'a'.repeat(4001)]) {
      expect(await call('GET', `/search?q=${query}`)).toMatchObject({
        status: 400,
        error: expect.stringMatching(/\d/),
      });
    }
  });
});

it('gives an account 100 sockets', { timeout }, async () => {
  const connect = () =>
    new Promise((resolve) => {
      const auth = { token: user.accessToken };
      const socket = io(server.url, { auth, transports: ['websocket'], forceNew: true });
      onTestFinished(() => void socket.close());
      socket
        .on('connect', () => resolve('open'))
        .on('connect_error', (error: any) => resolve(error.data.errcode));
    });
  for (let count = 0; count < 100; count++) expect(await connect()).toBe('open');
  expect(await connect()).toBe('M_LIMIT_EXCEEDED');
});

// Requests count whether or not they succeed, so cheap ones serve.
it.each([
  ['logins', 120, 'POST', '/login'],
  ['registrations', 120, 'POST', '/register'],
  ['guests', 60, 'POST', '/register?kind=guest'],
  ['invites', 600, 'POST', '/rooms/!a:b/invite'],
  ['mails', 100, 'POST', '/account/password/email/requestToken'],
  ['messages', 1000, 'PUT', '/rooms/!a:b/send/a.b/1'],
])('limits the rate of %s', { timeout }, async (_name, allowed, method, path) => {
  const attempt = () => user.request(method, path, {});
  const replies: any[] = [];
  while (!replies.some(({ status }) => status === 429)) {
    replies.push(...(await Promise.all(Array.from({ length: 20 }, attempt))));
  }
  const refused = replies.filter(({ status }) => status === 429);
  // Setting up has used a few.
  expect(replies.length - refused.length).toBeGreaterThan(allowed - 10);
  expect(refused[0].body).toMatchObject({
    errcode: 'M_LIMIT_EXCEEDED',
    retry_after_ms: expect.any(Number),
  });
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
});
