import type { Homeserver } from '@/server/Homeserver';
import { topics } from '@/server/Notifier';
import type { Sql, Transaction } from '@/server/storage/sql';
import { publishKeyChange } from './remote/publishChanges';

export interface DeviceListChanges {
  changed: string[];
  left: string[];
}

/** The encrypted rooms in which people encrypt for a user: invitees are sent keys too. */
const ENCRYPTED_ROOMS = `memberships theirs JOIN rooms ON rooms.room_id = theirs.room_id
  AND rooms.encryption IS NOT NULL AND theirs.membership IN ('join', 'invite')`;

/** Tells the user's own devices, and everyone here who encrypts for them, to query their keys again. */
export async function recordKeyChange(
  server: Homeserver,
  tx: Transaction,
  userId: string,
): Promise<number> {
  const position = await tx.nextPosition();
  await tx.run(
    `INSERT INTO key_changes (user_id, position) VALUES (?, ?)
     ON CONFLICT (user_id) DO UPDATE SET position = excluded.position`,
    [userId, position],
  );
  const rooms = await tx.all<{ room_id: string }>(
    `SELECT rooms.room_id FROM ${ENCRYPTED_ROOMS} WHERE theirs.user_id = ?`,
    [userId],
  );
  server.notifier.notifyAfterCommit(
    tx,
    topics.user(userId),
    ...rooms.map((room) => topics.room(room.room_id)),
  );
  return position;
}

/** Tells other servers as well. With no `deviceId`, it is the cross-signing keys that changed. */
export async function announceKeyChange(
  server: Homeserver,
  tx: Transaction,
  userId: string,
  deviceId?: string,
): Promise<void> {
  const position = await recordKeyChange(server, tx, userId);
  await publishKeyChange(server, tx, { userId, deviceId }, position);
}

async function userIds(rows: Promise<{ user_id: string }[]>): Promise<string[]> {
  return (await rows).map((row) => row.user_id);
}

async function wasJoinedAt(
  sql: Sql,
  roomId: string,
  userId: string,
  position: number,
): Promise<boolean> {
  const row = await sql.get<{ value: string | null }>(
    `SELECT value FROM state_changes
     WHERE room_id = ? AND type = 'm.room.member' AND state_key = ? AND position <= ?
     ORDER BY position DESC LIMIT 1`,
    [roomId, userId, position],
  );
  return row?.value === 'join';
}

/** Those with whom the viewer may have begun or ceased to share an encrypted room. */
async function movedUsers(
  sql: Sql,
  viewerId: string,
  after: number,
  upTo: number,
  roomIds: readonly string[],
): Promise<string[]> {
  if (roomIds.length === 0) return [];
  // Someone who left and came back has not been told of the keys that changed meanwhile.
  const rooms = await sql.all<{
    room_id: string;
    membership: string;
    position: number;
    starts_afresh: number;
  }>(
    `SELECT m.room_id, m.membership, m.position,
       MAX(CASE WHEN c.type = 'm.room.encryption' OR (c.state_key = m.user_id AND c.value <> 'join')
         THEN 1 ELSE 0 END) AS starts_afresh
     FROM state_changes c
     JOIN rooms ON rooms.room_id = c.room_id AND rooms.encryption IS NOT NULL
     JOIN memberships m ON m.room_id = c.room_id AND m.user_id = ?
     WHERE c.room_id IN (?) AND c.position > ? AND c.position <= ?
       AND c.type IN ('m.room.member', 'm.room.encryption')
     GROUP BY m.room_id, m.membership, m.position`,
    [viewerId, roomIds, after, upTo],
  );
  const moved: string[][] = [];
  for (const room of rooms) {
    const isJoined = room.membership === 'join';
    const wasJoined = await wasJoinedAt(sql, room.room_id, viewerId, after);
    if (!isJoined && !wasJoined) continue;
    const everyone = isJoined !== wasJoined || room.starts_afresh === 1;
    const members = sql.all<{ user_id: string }>(
      `SELECT DISTINCT state_key AS user_id FROM state_changes
       WHERE room_id = ? AND type = 'm.room.member' AND position > ? AND position <= ?`,
      [room.room_id, everyone ? Number.MIN_SAFE_INTEGER : after, isJoined ? upTo : room.position],
    );
    moved.push(await userIds(members));
  }
  return moved.flat();
}

/** `roomIds` are the viewer's rooms with events in the window; if absent, they are looked up. */
export async function deviceListChanges(
  sql: Sql,
  viewerId: string,
  after: number,
  upTo: number,
  roomIds?: readonly string[],
): Promise<DeviceListChanges> {
  roomIds ??= (
    await sql.all<{ room_id: string }>(
      'SELECT room_id FROM memberships JOIN rooms USING (room_id) WHERE user_id = ? AND last_position > ?',
      [viewerId, after],
    )
  ).map((room) => room.room_id);
  const moved = await movedUsers(sql, viewerId, after, upTo, roomIds);
  // Only each user's latest change is kept, so one after `upTo` may hide one before it.
  const rekeyed = await sql.all<{ user_id: string; signed: number }>(
    `SELECT user_id, 0 AS signed FROM key_changes WHERE position > ?
     UNION ALL SELECT user_id, 1 FROM user_signatures WHERE signer_id = ? AND position > ?`,
    [after, viewerId, after],
  );
  const sharingWith = (rooms: string, among: string[]): Promise<string[]> =>
    among.length === 0
      ? Promise.resolve([])
      : userIds(
          sql.all(
            `SELECT DISTINCT theirs.user_id FROM ${rooms}
             JOIN memberships ours ON ours.room_id = theirs.room_id AND ours.user_id = ? AND ours.membership = 'join'
             WHERE theirs.user_id IN (?) AND theirs.membership IN ('join', 'invite')`,
            [viewerId, among],
          ),
        );
  // People verify each other in plain rooms too, so new keys count in any.
  const changed = new Set([
    ...(await sharingWith(ENCRYPTED_ROOMS, moved)),
    ...(await sharingWith(
      'memberships theirs',
      rekeyed.map((row) => row.user_id),
    )),
    ...rekeyed.filter((row) => row.signed || row.user_id === viewerId).map((row) => row.user_id),
  ]);
  return {
    changed: [...changed],
    left: [...new Set(moved)].filter((userId) => userId !== viewerId && !changed.has(userId)),
  };
}
