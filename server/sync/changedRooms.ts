import type { Membership } from '@/protocol/events';
import type { SqlParam } from '@/server/storage/sql';
import { withClauses } from '@/server/storage/withClauses';
import type { RoomsLook } from './RoomsLook';
import type { UserWatch } from './UserWatch';

/** A room's stored summary, with the user's place in it. */
export interface UserRoom {
  roomId: string;
  membership: Membership;
  position: number;
  sender: string;
  displayName: string | null;
  title: string | null;
  joinedCount: number;
  invitedCount: number;
  lastPosition: number;
}

const selectWith = withClauses(`SELECT m.room_id AS "roomId", m.membership, m.position, m.sender,
  m.display_name AS "displayName", COALESCE(r.name, r.canonical_alias) AS title,
  r.joined_count AS "joinedCount", r.invited_count AS "invitedCount",
  r.last_position AS "lastPosition"
  FROM memberships AS m JOIN rooms AS r ON r.room_id = m.room_id WHERE m.user_id = ? AND`);

/** The joined rooms that have events or receipts after a position. */
export async function activeRoomIds(
  { sql, changes }: RoomsLook,
  { joinedRooms }: UserWatch,
  after: number,
): Promise<string[]> {
  const recent = changes.activeRooms(after, joinedRooms);
  if (recent) return recent;
  const rows = await sql.all<{ room_id: string }>(
    `SELECT room_id FROM rooms AS r WHERE room_id IN (?) AND (last_position > ? OR EXISTS (
       SELECT 1 FROM receipts WHERE room_id = r.room_id AND position > ?))`,
    [[...joinedRooms.keys()], after, after],
  );
  return rows.map((row) => row.room_id);
}

/** The rooms named, and those that the device lacks or in which the user's membership changed. */
export async function readUserRooms(
  { server, session, since, filter, fullState }: RoomsLook,
  watch: UserWatch,
  roomIds: string[],
): Promise<UserRoom[]> {
  const rooms = new Map<string, UserRoom>();
  async function add(condition: string, ...params: SqlParam[]): Promise<void> {
    const select = selectWith(condition);
    for (const room of await server.db.all<UserRoom>(select, [session.userId, ...params])) {
      rooms.set(room.roomId, room);
    }
  }

  if (!since || fullState) {
    if (filter.room?.include_leave) await add('m.forgotten = 0');
    else await add(`m.membership NOT IN ('leave', 'ban')`);
  }
  if (roomIds.length > 0) await add('m.room_id IN (?)', roomIds);
  if (since && watch.position > since.position) await add('m.position > ?', since.position);
  return [...rooms.values()];
}
