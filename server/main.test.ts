import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { sendRequest, TestUser } from './testing/TestUser';

let dataDir: string;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'parley-'));
});
afterAll(() => rm(dataDir, { recursive: true }));

function launch(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'debug', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const closed = once(child, 'close');
  onTestFinished(() => void child.kill('SIGKILL'));
  async function url() {
    await expect.poll(() => output, { timeout: 60_000 }).toMatch(/running at \S+\n/);
    return /running at (\S+)/.exec(output)![1];
  }
  return { child, url, output: () => output, exitCode: async () => (await closed)[0] };
}

it('names a bad setting, and exits', async () => {
  const server = launch({ PORT: 'eighty' });
  expect(await server.exitCode()).toBe(1);
  expect(server.output()).toBe(
    'Parley cannot start. PORT must be a whole number from 0 to 65535.\n',
  );
}, 90_000);

it('keeps what it acknowledged through a kill, drains on SIGTERM, and logs no secret', async () => {
  const first = launch();
  const account = { password: 'hunter2', auth: { type: 'm.login.dummy' } };
  const credentials = (await sendRequest(await first.url(), 'POST', '/register', account)).body;
  let user = new TestUser(await first.url(), credentials);
  const roomId = await user.createRoom();
  const since = (await user.sync()).next_batch;
  const acknowledged: string[] = [];
  await Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (;;) {
        if (acknowledged.push(await user.send(roomId, 'a secret')) === 100)
          first.child.kill('SIGKILL');
      }
    }),
  );
  await first.exitCode();

  const second = launch();
  user = new TestUser(await second.url(), credentials);
  const { rooms } = await user.sync({ since, filter: { room: { timeline: { limit: 500 } } } });
  const stored = rooms.join[roomId].timeline.events.map((event: any) => event.event_id);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect(acknowledged.length).toBeGreaterThanOrEqual(100);

  await user.request('GET', `/nowhere?access_token=${user.accessToken}`);
  second.child.kill('SIGTERM');
  expect(await second.exitCode()).toBe(0);
  expect(first.output() + second.output()).not.toMatch(/hunter2|a secret|parley_/);
}, 150_000);
