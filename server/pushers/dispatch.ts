import { perServer, type Homeserver } from '@/server/Homeserver';
import { Lanes } from '@/server/outbound/Lanes';
import type { Sql, Transaction } from '@/server/storage/sql';
import { push } from './gateway';
import { findNotifications, type Notification } from './notifications';
import { findPusher, removePusher } from './pushers';
import { unreadTotal } from './unreadTotal';

const LONGEST_WAIT_MS = 10 * 60_000;
const STALE_MS = 24 * 60 * 60_000;

/** Whether they have read, joined or left anything, which may have lowered their count. */
async function hasActedSince(sql: Sql, userId: string, position: number): Promise<boolean> {
  const since = 'WHERE user_id = ? AND position > ?';
  const select = `SELECT 1 FROM receipts ${since} UNION ALL SELECT 1 FROM memberships ${since} LIMIT 1`;
  return (await sql.get(select, [userId, position, userId, position])) !== undefined;
}

/** Pushes one stretch past a pusher's cursor, which follows each push that the gateway took. */
async function pushNext(server: Homeserver, id: number): Promise<boolean> {
  const { db } = server;
  const upTo = await db.position();
  const start = await findPusher(db, id);
  if (!start) return false;
  const { userId } = start;
  let told = start.unread;
  const advance = (position: number): Promise<number> =>
    db.write((tx) =>
      tx.run('UPDATE pushers SET position = ?, unread = ? WHERE id = ?', [position, told, id]),
    );
  const send = async (unread: number, news?: Notification): Promise<void> => {
    if (await push(server, start, unread, news)) told = unread;
    else await db.write((tx) => removePusher(tx, userId, start.pusher));
  };

  const { found, stoppedAt } = await findNotifications(db, userId, {
    after: start.position,
    upTo,
    order: 'ASC',
  });
  const due = found.filter(
    ({ isRead, event }) => !isRead && event.originServerTs >= server.now() - STALE_MS,
  );
  const isToCount =
    due.length > 0 || (told > 0 && (await hasActedSince(db, userId, start.position)));
  const unread = isToCount ? await unreadTotal(server, userId) : told;
  for (const notification of due) {
    await send(unread, notification);
    if (!(await advance(notification.event.position))) return false;
  }
  if (unread < told) await send(unread);
  if (upTo > start.position) await advance(stoppedAt ?? upTo);
  return stoppedAt !== undefined;
}

export const pusherLanesOf = perServer(
  (server) =>
    new Lanes(server, {
      name: 'A push',
      longestWaitMs: LONGEST_WAIT_MS,
      async waiting() {
        const pushers = await server.db.all<{ id: number }>('SELECT id FROM pushers');
        return pushers.map(({ id }) => String(id));
      },
      step: (id) => pushNext(server, Number(id)),
    }),
);

/** Finds whom a room's news concerns after the commit, so that a send costs the same in any room. */
export const roomLanesOf = perServer(
  (server) =>
    new Lanes(server, {
      name: "Finding a room's pushers",
      longestWaitMs: LONGEST_WAIT_MS,
      async step(roomId) {
        if (!(await server.db.get('SELECT 1 FROM pushers LIMIT 1'))) return false;
        const pushers = await server.db.all<{ id: number }>(
          `SELECT id FROM pushers JOIN memberships USING (user_id)
           WHERE room_id = ? AND membership IN ('join', 'invite')`,
          [roomId],
        );
        for (const { id } of pushers) pusherLanesOf(server).wake(String(id));
        return false;
      },
    }),
);

/** Has the count on a user's devices looked at again. */
export async function recountOnCommit(
  server: Homeserver,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const select = 'SELECT id FROM pushers WHERE user_id = ?';
  for (const { id } of await tx.all<{ id: number }>(select, [userId])) {
    pusherLanesOf(server).wakeOnCommit(tx, String(id));
  }
}
