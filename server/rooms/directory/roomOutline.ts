import { allowsKnocking } from '@/protocol/auth/membershipRules';
import type { JsonObject } from '@/protocol/json';
import { membershipOf } from '@/server/rooms/members/memberships';
import { allowedRoomIds, isInAllowedRoom } from '@/server/rooms/members/restrictedJoins';
import type { Room } from '@/server/rooms/roomRecords';
import type { Sql } from '@/server/storage/sql';
import { directoryEntry } from './publicRooms';

/** A room's name, topic and size are shown to those who are in it, or could read, join or knock. */
export async function maySeeOutline(
  sql: Sql,
  room: Room,
  userId: string | undefined,
): Promise<boolean> {
  if (room.historyVisibility === 'world_readable') return true;
  if (room.joinRule === 'public' || allowsKnocking(room.joinRule, room.version)) return true;
  if (!userId) return false;
  const membership = await membershipOf(sql, room.roomId, userId);
  if (membership === 'join' || membership === 'invite') return true;
  return membership !== 'ban' && isInAllowedRoom(sql, room, userId);
}

export async function outlineOf(sql: Sql, room: Room): Promise<JsonObject> {
  const allowed = await allowedRoomIds(sql, room);
  return {
    ...directoryEntry(room),
    room_version: room.version.id,
    encryption: room.encryption ?? undefined,
    allowed_room_ids: allowed.length > 0 ? allowed : undefined,
  };
}
