import { SERVER_BUNDLE } from '@/scripts/build/server';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Homeserver } from './synapse';

/** Runs the built server as operators do, in a process of its own, on loopback. */
export async function startParley(env: Record<string, string> = {}): Promise<Homeserver> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'parley-'));
  const child = spawn(process.execPath, [SERVER_BUNDLE], {
    env: { NODE_ENV: 'production', PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  for await (const line of createInterface(child.stdout)) {
    const url = /running at (https?:\/\/[^/\s]+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.pipe(process.stderr);
    return {
      url,
      serverName: env.SERVER_NAME ?? 'localhost',
      pid: Number(child.pid),
      async close() {
        child.kill();
        await exited;
        await rm(dataDir, { recursive: true });
      },
    };
  }
  throw new Error('The server stopped before it listened.');
}
