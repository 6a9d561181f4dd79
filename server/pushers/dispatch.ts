import { perServer, type Homeserver } from '@/server/Homeserver';
import { Lanes } from '@/server/outbound/Lanes';
import { push } from './gateway';
import { findNotifications } from './notifications';
import { findPusher, removePusher } from './pushers';

const LONGEST_WAIT_MS = 10 * 60_000;
const STALE_MS = 24 * 60 * 60_000;

/** Pushes one stretch past a pusher's cursor, which follows each push that the gateway took. */
async function pushNext(server: Homeserver, id: number): Promise<boolean> {
  const { db } = server;
  const upTo = await db.position();
  const start = await findPusher(db, id);
  if (!start) return false;
  const advance = (position: number): Promise<number> =>
    db.write((tx) => tx.run('UPDATE pushers SET position = ? WHERE id = ?', [position, id]));

  const { found, stoppedAt } = await findNotifications(db, start.userId, {
    after: start.position,
    upTo,
    order: 'ASC',
  });
  for (const notification of found) {
    const { position, originServerTs } = notification.event;
    if (notification.isRead || originServerTs < server.now() - STALE_MS) continue;
    if (!(await push(server, start, notification))) {
      await db.write((tx) => removePusher(tx, start.userId, start.pusher));
    }
    if (!(await advance(position))) return false;
  }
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
