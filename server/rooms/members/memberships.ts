import { NOT_A_MEMBER } from '@/protocol/auth/membershipRules';
import type { Membership } from '@/protocol/events';
import { forbidden } from '@/protocol/MatrixError';
import type { Sql } from '@/server/storage/sql';

const MAX_HEROES = 5;

export async function membershipOf(
  sql: Sql,
  roomId: string,
  userId: string,
): Promise<Membership | undefined> {
  const row = await sql.get<{ membership: Membership }>(
    'SELECT membership FROM memberships WHERE user_id = ? AND room_id = ?',
    [userId, roomId],
  );
  return row?.membership;
}

export async function requireJoined(sql: Sql, roomId: string, userId: string): Promise<void> {
  if ((await membershipOf(sql, roomId, userId)) !== 'join') throw forbidden(NOT_A_MEMBER);
}

export async function joinedRoomIds(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.all<{ room_id: string }>(
    `SELECT room_id FROM memberships WHERE user_id = ? AND membership = 'join'`,
    [userId],
  );
  return rows.map((row) => row.room_id);
}

export async function joinedUserIds(sql: Sql, roomId: string): Promise<string[]> {
  const rows = await sql.all<{ user_id: string }>(
    `SELECT user_id FROM memberships WHERE room_id = ? AND membership = 'join'`,
    [roomId],
  );
  return rows.map((row) => row.user_id);
}

/** The people after whom an unnamed room is called: those present, or else those who were. */
export async function heroesOf(sql: Sql, roomId: string, userId: string): Promise<string[]> {
  for (const memberships of [
    ['join', 'invite'],
    ['leave', 'ban'],
  ]) {
    const found: { user_id: string; position: number }[] = [];
    for (const membership of memberships) {
      const earliest = await sql.all<(typeof found)[number]>(
        `SELECT user_id, position FROM memberships
        WHERE room_id = ? AND membership = ? AND user_id <> ? ORDER BY position LIMIT ${MAX_HEROES}`,
        [roomId, membership, userId],
      );
      found.push(...earliest);
    }
    found.sort((left, right) => left.position - right.position);
    if (found.length > 0) return found.slice(0, MAX_HEROES).map((row) => row.user_id);
  }
  return [];
}
