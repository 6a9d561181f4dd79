import { isUserId, serverNameOf } from '@/protocol/ids';
import { forbidden } from '@/protocol/MatrixError';
import { requireAllowedByAcl } from '@/server/federation/serverAcl';
import { requireJoined } from '@/server/rooms/members/memberships';
import type { Sql } from '@/server/storage/sql';

/** A server speaks for its own users alone. */
export function requireUserOf(origin: string, userId: unknown): string {
  if (isUserId(userId) && serverNameOf(String(userId)) === origin) return String(userId);
  throw forbidden('That user belongs to another server.');
}

/** Refuses unless `origin` may say what this user does in the room. */
export async function requireMemberFrom(
  sql: Sql,
  origin: string,
  roomId: string,
  userId: string,
): Promise<void> {
  await requireJoined(sql, roomId, requireUserOf(origin, userId));
  await requireAllowedByAcl(sql, roomId, origin);
}

/** Whether the user is in, or invited to, any room that this server knows. */
export async function isInAnyRoom(sql: Sql, userId: string): Promise<boolean> {
  const select = `SELECT 1 FROM memberships WHERE user_id = ? AND membership IN ('join', 'invite') LIMIT 1`;
  return (await sql.get(select, [userId])) !== undefined;
}

/** The other servers that have members in the user's rooms. */
export async function serversAround(
  sql: Sql,
  userId: string,
  exceptRoomId = '',
): Promise<string[]> {
  const rows = await sql.all<{ server_name: string }>(
    `SELECT DISTINCT server_name FROM memberships JOIN room_servers USING (room_id)
     WHERE user_id = ? AND membership = 'join' AND room_id <> ?`,
    [userId, exceptRoomId],
  );
  return rows.map((row) => row.server_name);
}
