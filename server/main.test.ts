import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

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
  return { output: () => output, exitCode: async () => (await closed)[0] };
}

it('names a bad setting, and exits', async () => {
  const server = launch({ PORT: 'eighty' });
  expect(await server.exitCode()).toBe(1);
  expect(server.output()).toBe(
    'Parley cannot start. PORT must be a whole number from 0 to 65535.\n',
  );
}, 90_000);
