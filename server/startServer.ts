import { setMaxListeners } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Feature } from './Feature';
import { FEATURES } from './features';
import type { Homeserver } from './Homeserver';
import { createHttpApp, mountFeatures, type LogStream } from './http/httpApp';
import { Notifier } from './Notifier';
import type { Settings } from './settings';
import { StartupError } from './StartupError';
import { Database } from './storage/Database';
import { keepValue } from './storage/serverValues';

const DRAIN_MS = 5000;

export interface RunningServer {
  /** The address that it listens on. */
  url: string;
  homeserver: Homeserver;
  /** Answers the requests in flight, then closes the database. */
  close(): Promise<void>;
}

export interface StartOptions {
  now?: () => number;
  /** In place of standard output. */
  logStream?: LogStream;
}

async function checkServerName({ db, settings }: Homeserver): Promise<void> {
  const stored = await db.write((tx) => keepValue(tx, 'server_name', settings.serverName));
  if (stored !== settings.serverName) {
    throw new StartupError(`SERVER_NAME must stay ${stored}: it is part of every stored ID.`);
  }
}

export async function startServer(
  settings: Settings,
  { now = Date.now, logStream }: StartOptions = {},
): Promise<RunningServer> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const app = createHttpApp(settings, logStream);
  const db = await Database.open(
    join(settings.dataDir, 'parley.db'),
    {
      entities: FEATURES.flatMap((feature) => feature.entities ?? []),
      migrations: FEATURES.flatMap((feature) => feature.migrations ?? []),
    },
    (error) => app.log.error({ stack: (error as Error).stack }, 'An after-commit hook failed'),
  );
  const stop = new AbortController();
  setMaxListeners(0, stop.signal);
  let url = '';
  const server: Homeserver = {
    settings,
    db,
    notifier: new Notifier(),
    features: FEATURES,
    log: app.log,
    http: app.server,
    stopping: stop.signal,
    now,
    publicUrl: () => settings.publicUrl ?? url,
  };

  const started: Feature[] = [];
  async function close(): Promise<void> {
    stop.abort();
    const deadline = Date.now() + DRAIN_MS;
    const closeConnections = setInterval(() => {
      if (Date.now() < deadline) app.server.closeIdleConnections();
      else app.server.closeAllConnections();
    }, 20);
    await app.close();
    clearInterval(closeConnections);
    for (const feature of started.toReversed()) await feature.stop?.(server);
    await db.close();
  }

  try {
    await checkServerName(server);
    for (const feature of FEATURES) {
      await feature.start?.(server);
      started.push(feature);
    }
    await mountFeatures(app, server);
    // After a restart every client reconnects at once, which overflows the default backlog.
    await app.listen({ port: settings.port, host: settings.host, backlog: 4096 });
  } catch (error) {
    await close();
    throw error;
  }
  const host = /^(0\.0\.0\.0|::)$/.test(settings.host) ? 'localhost' : settings.host;
  const { port } = app.server.address() as AddressInfo;
  url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  return { url, homeserver: server, close };
}
