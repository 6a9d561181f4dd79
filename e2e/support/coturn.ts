import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';

const LOOPBACK = '127.0.0.1';

/** Debian's coturn, which listens on loopback and relays to nowhere else. Returns its stop. */
export async function startCoturn(port: number, secret: string): Promise<() => Promise<void>> {
  const directory = mkdtempSync(join(tmpdir(), 'parley-coturn-'));
  const options = [
    `listening-ip=${LOOPBACK}`,
    `listening-port=${port}`,
    `relay-ip=${LOOPBACK}`,
    'allow-loopback-peers',
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    `allowed-peer-ip=${LOOPBACK}`,
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'realm=localhost',
    'no-cli',
    'no-tls',
    'no-dtls',
    'log-file=stdout',
    `pidfile=${join(directory, 'pid')}`,
    `db=${join(directory, 'db')}`,
  ];
  const relay = spawn('turnserver', ['-n', ...options.map((option) => `--${option}`)], {
    stdio: 'ignore',
  });
  const closed = once(relay, 'close');
  async function stop() {
    relay.kill('SIGKILL');
    await closed;
    rmSync(directory, { recursive: true });
  }
  async function knock() {
    const socket = connect(port, LOOPBACK);
    await once(socket, 'connect');
    socket.destroy();
  }
  await vi.waitFor(knock, 30_000).catch((error) => stop().then(() => Promise.reject(error)));
  return stop;
}
