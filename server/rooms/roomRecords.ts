import { notFound } from '@/protocol/MatrixError';
import { nearestRoomVersion, type RoomVersion } from '@/protocol/roomVersions';
import type { Sql, SqlParam } from '@/server/storage/sql';
import { withClauses } from '@/server/storage/withClauses';

/** A room's stored summary, and the tip of its graph. */
export interface Room {
  roomId: string;
  version: RoomVersion;
  /** The events that nothing follows yet. */
  extremities: string[];
  depth: number;
  /** The snapshot of its current state. */
  snapshotId: number | null;
  lastPosition: number;
  joinedCount: number;
  /** Those of the joined who are on this server. */
  localCount: number;
  invitedCount: number;
  published: 0 | 1;
  /** "This server only". */
  localOnly: 0 | 1;
  roomType: string | null;
  predecessorId: string | null;
  joinRule: string | null;
  historyVisibility: string | null;
  guestAccess: string | null;
  /** The algorithm. Once set, it stays. */
  encryption: string | null;
  name: string | null;
  topic: string | null;
  avatarUrl: string | null;
  canonicalAlias: string | null;
}

type RoomRow = Omit<Room, 'version' | 'extremities'> & { version: string; extremities: string };

const selectWith = withClauses(`SELECT room_id AS "roomId", version, extremities, depth,
  snapshot_id AS "snapshotId", last_position AS "lastPosition", joined_count AS "joinedCount",
  local_count AS "localCount", invited_count AS "invitedCount", published, local_only AS "localOnly", room_type AS "roomType",
  predecessor_id AS "predecessorId", join_rule AS "joinRule",
  history_visibility AS "historyVisibility", guest_access AS "guestAccess", encryption, name, topic,
  avatar_url AS "avatarUrl", canonical_alias AS "canonicalAlias" FROM rooms`);

export async function selectRooms(sql: Sql, clauses: string, params: SqlParam[]): Promise<Room[]> {
  const rows = await sql.all<RoomRow>(selectWith(clauses), params);
  return rows.map((row) => ({
    ...row,
    version: nearestRoomVersion(row.version),
    extremities: JSON.parse(row.extremities) as string[],
  }));
}

export async function findRoom(sql: Sql, roomId: string): Promise<Room | undefined> {
  return (await selectRooms(sql, 'WHERE room_id = ?', [roomId]))[0];
}

export async function requireRoom(sql: Sql, roomId: string): Promise<Room> {
  const room = await findRoom(sql, roomId);
  if (!room) throw notFound('This server knows no such room.');
  return room;
}
