import { SERVER_BUNDLE } from '@/scripts/build/server';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Homeserver } from './synapse';

export interface ParleyProcess extends Homeserver {
  dataDir: string;
  /** All that it has printed. */
  output(): string;
  /** Keeps the data. Resolves to the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs the built server as operators do, in a process of its own, on loopback. `launcher` is a
 * command that ends by executing its arguments.
 */
export async function startParley(
  env: Record<string, string> = {},
  launcher: string[] = [],
): Promise<ParleyProcess> {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(path.join(tmpdir(), 'parley-')));
  const [command = '', ...args] = [...launcher, process.execPath, SERVER_BUNDLE];
  const defaults = { NODE_ENV: 'production', PORT: '0', RATE_LIMITS: 'off' } as const;
  const child = spawn(command, args, {
    env: { ...defaults, PATH: process.env.PATH, DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killOnExit = (): boolean => child.kill();
  process.once('exit', killOnExit);
  const closed = once(child, 'close').finally(() => process.off('exit', killOnExit));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  child.stderr.pipe(process.stderr);

  async function kill(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return (await closed)[0];
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /running at (https?:\/\/[^/\s]+)/.exec(line)?.[1];
    if (!url) continue;
    // A test that sets the level reads the log itself.
    if (env.LOG_LEVEL) setImmediate(() => child.stdout.resume());
    else child.stdout.pipe(process.stderr);
    return {
      url,
      dataDir,
      serverName: env.SERVER_NAME ?? 'localhost',
      pid: Number(child.pid),
      output: () => output,
      kill,
      async close() {
        await kill('SIGTERM');
        await rm(dataDir, { recursive: true, force: true });
      },
    };
  }
  throw new Error(`The server stopped before it listened. ${output}`);
}
