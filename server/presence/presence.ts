import { Type, type Static } from 'typebox';
import { serverNameOf } from '@/protocol/ids';
import type { JsonObject } from '@/protocol/json';
import { queueEdu } from '@/server/federation/transactions/outbox';
import type { Homeserver } from '@/server/Homeserver';
import { serversAround } from '@/server/profiles/remoteUsers';
import { migration } from '@/server/storage/migration';
import type { Sql, Transaction } from '@/server/storage/sql';

/** How long someone stays online or away with no further sign of them. */
export const LOCAL_LIFETIME_MS = 10 * 60_000;
const REMOTE_LIFETIME_MS = 30 * 60_000;

export const PresenceState = Type.Enum(['online', 'unavailable', 'offline']);
export type PresenceState = Static<typeof PresenceState>;
export const StatusMessage = Type.Optional(
  Type.Union([Type.String({ maxLength: 1024 }), Type.Null()]),
);

export interface Presence {
  user_id: string;
  state: PresenceState;
  status_msg: string | null;
  active_ts: number | null;
}

export const createPresence = migration('Presence1790000000810', () => [
  `CREATE TABLE presence (
    user_id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    status_msg TEXT,
    active_ts BIGINT,
    expires_ts BIGINT,
    position BIGINT NOT NULL
  )`,
  'CREATE INDEX presence_in_stream ON presence (position)',
  'CREATE INDEX presence_by_expiry ON presence (expires_ts)',
]);

/** A condition on `subject`, a user ID. It takes the viewer's ID twice. */
export const isVisible = (subject: string): string => `(${subject} = ? OR EXISTS (
  SELECT 1 FROM memberships AS theirs JOIN memberships AS mine ON mine.room_id = theirs.room_id
  WHERE theirs.user_id = ${subject} AND theirs.membership = 'join'
    AND mine.user_id = ? AND mine.membership = 'join'))`;

export async function presenceOf(sql: Sql, userId: string): Promise<Presence> {
  const stored = await sql.get<Presence>('SELECT * FROM presence WHERE user_id = ?', [userId]);
  return stored ?? { user_id: userId, state: 'offline', status_msg: null, active_ts: null };
}

export function describePresence(
  server: Homeserver,
  { state, status_msg, active_ts }: Presence,
): JsonObject {
  return {
    presence: state,
    status_msg: status_msg ?? undefined,
    currently_active: state === 'online',
    last_active_ago: active_ts === null ? undefined : Math.max(0, server.now() - active_ts),
  };
}

/** Wakes nobody: it goes out with each client's next reply, so a crowd's comings cost no polls. */
export async function storePresence(
  server: Homeserver,
  tx: Transaction,
  presence: Presence,
): Promise<void> {
  const { user_id, state, status_msg, active_ts } = presence;
  const isLocal = serverNameOf(user_id) === server.settings.serverName;
  const lifetimeMs = isLocal ? LOCAL_LIFETIME_MS : REMOTE_LIFETIME_MS;
  const expiresTs = state === 'offline' ? null : server.now() + lifetimeMs;
  await tx.run(
    `INSERT INTO presence (user_id, state, status_msg, active_ts, expires_ts, position)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (user_id) DO UPDATE SET state = excluded.state,
       status_msg = excluded.status_msg, active_ts = excluded.active_ts,
       expires_ts = excluded.expires_ts, position = excluded.position`,
    [user_id, state, status_msg, active_ts, expiresTs, await tx.nextPosition()],
  );
  if (!isLocal) return;
  await queueEdu(server, tx, await serversAround(tx, user_id), {
    type: 'm.presence',
    topic: `presence ${user_id}`,
    lifetimeMs: REMOTE_LIFETIME_MS,
    content: { push: [{ user_id, last_active_ago: 0, ...describePresence(server, presence) }] },
  });
}

export async function expirePresence(server: Homeserver): Promise<void> {
  const select = 'SELECT * FROM presence WHERE expires_ts <= ?';
  if (!(await server.db.get(select, [server.now()]))) return;
  await server.db.write(async (tx) => {
    for (const lapsed of await tx.all<Presence>(select, [server.now()])) {
      await storePresence(server, tx, { ...lapsed, state: 'offline' });
    }
  });
}
