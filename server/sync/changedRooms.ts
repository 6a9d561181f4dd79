import type { Membership } from '@/protocol/events';
import type { Sql } from '@/server/storage/sql';
import type { RoomsLook } from './RoomsLook';
import type { UserWatch } from './UserWatch';

/** Up to this many positions, reading the stream is cheaper than asking each of a user's rooms. */
const SHORT_WINDOW = 200;

/** A room's stored summary, with the user's place in it. */
export interface UserRoom {
  roomId: string;
  membership: Membership;
  position: number;
  sender: string;
  forgotten: 0 | 1;
  displayName: string | null;
  title: string | null;
  joinedCount: number;
  invitedCount: number;
  lastPosition: number;
}

const SELECT_USER_ROOMS = `SELECT m.room_id AS "roomId", m.membership, m.position, m.sender,
  m.forgotten, m.display_name AS "displayName", COALESCE(r.name, r.canonical_alias) AS title,
  r.joined_count AS "joinedCount", r.invited_count AS "invitedCount",
  r.last_position AS "lastPosition"
  FROM memberships AS m JOIN rooms AS r ON r.room_id = m.room_id WHERE m.user_id = ?`;

export function userRooms(sql: Sql, userId: string, roomIds: string[]): Promise<UserRoom[]> {
  return sql.all(`${SELECT_USER_ROOMS} AND m.room_id IN (?)`, [userId, roomIds]);
}

export function roomsWithNewMembership(
  sql: Sql,
  userId: string,
  after: number,
): Promise<UserRoom[]> {
  return sql.all(`${SELECT_USER_ROOMS} AND m.position > ?`, [userId, after]);
}

export function allUserRooms(sql: Sql, userId: string): Promise<UserRoom[]> {
  return sql.all(`${SELECT_USER_ROOMS} AND m.forgotten = 0`, [userId]);
}

/** The joined rooms that have new events or receipts. */
export async function activeRoomIds(
  { sql, upTo }: RoomsLook,
  { joinedRooms }: UserWatch,
  after: number,
): Promise<string[]> {
  if (after >= upTo || joinedRooms.size === 0) return [];
  const rows = await (upTo - after <= SHORT_WINDOW
    ? sql.all<{ room_id: string }>(
        `SELECT room_id FROM events WHERE position > ?
         UNION ALL SELECT room_id FROM receipts WHERE position > ?`,
        [after, after],
      )
    : sql.all<{ room_id: string }>(
        `SELECT room_id FROM rooms AS r WHERE room_id IN (?) AND (last_position > ? OR EXISTS (
           SELECT 1 FROM receipts WHERE room_id = r.room_id AND position > ?))`,
        [[...joinedRooms.keys()], after, after],
      ));
  return rows.map((row) => row.room_id).filter((roomId) => joinedRooms.has(roomId));
}
