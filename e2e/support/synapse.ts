import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort';

/** What a test needs to know of any homeserver, ours or another. */
export interface Homeserver {
  url: string;
  serverName: string;
  pid: number;
  close(): Promise<void>;
}

const DEFAULTS = {
  allow_guest_access: true,
  bcrypt_rounds: 4,
  presence: { enabled: false },
  // Else Synapse answers a repeated sync from its cache for two minutes.
  caches: { sync_response_cache_duration: 0 },
  experimental_features: { msc3814_enabled: true },
};

const control = (...args: string[]): Promise<unknown> =>
  promisify(execFile)('bash', ['e2e/support/synapse.sh', ...args]);

/** Starts a throwaway Synapse on loopback. `config` replaces top-level keys of its settings. */
export async function startSynapse(config: object = {}): Promise<Homeserver> {
  const directory = await mkdtemp(path.join(tmpdir(), 'parley-synapse-'));
  const configFile = path.join(directory, 'extra.yaml');
  await writeFile(configFile, JSON.stringify({ ...DEFAULTS, ...config }));
  const port = await freePort();
  await control('start', directory, String(port), '--config', configFile);
  return {
    url: `http://127.0.0.1:${port}`,
    serverName: `localhost:${port}`,
    pid: Number(await readFile(path.join(directory, 'pid'), 'utf8')),
    async close() {
      await control('stop', directory);
      await rm(directory, { recursive: true });
    },
  };
}
