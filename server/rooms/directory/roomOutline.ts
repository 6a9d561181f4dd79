import { compareCodePoints } from '@/protocol/canonicalJson';
import type { StrippedStateEvent } from '@/protocol/events';
import { asArray, asString, type JsonObject } from '@/protocol/json';
import { fetchOutline } from '@/server/federation/directory/remoteOutlines';
import type { Homeserver } from '@/server/Homeserver';
import { membershipOf } from '@/server/rooms/members/memberships';
import { allowedRoomIds } from '@/server/rooms/members/restrictedJoins';
import { isCurrent, serversIn } from '@/server/rooms/members/roomServers';
import { findRoom, type Room } from '@/server/rooms/roomRecords';
import { currentStateOfType } from '@/server/rooms/state/readState';
import { strip } from '@/server/rooms/state/strippedState';
import type { Sql } from '@/server/storage/sql';
import { directoryEntry } from './publicRooms';

const OPEN_JOIN_RULES: unknown[] = ['public', 'knock', 'knock_restricted'];

/** Sorts after every valid `order`. */
const UNORDERED = '\x7f';

export type SpaceChild = StrippedStateEvent & { origin_server_ts: number };

/** A room's name, topic and size, as the standard spells them, and a space's rooms. */
export type Outline = JsonObject & { children_state: SpaceChild[] };

export async function outlineOf(sql: Sql, room: Room): Promise<Outline> {
  const allowed = await allowedRoomIds(sql, room);
  const children =
    room.roomType === 'm.space' ? await currentStateOfType(sql, room.roomId, 'm.space.child') : [];
  return {
    ...directoryEntry(room),
    room_version: room.version.id,
    encryption: room.encryption ?? undefined,
    allowed_room_ids: allowed.length > 0 ? allowed : undefined,
    children_state: children.map((child) => ({
      ...strip(child),
      origin_server_ts: child.originServerTs,
    })),
  };
}

function orderOf({ content }: SpaceChild): string {
  const order = asString(content.order) ?? UNORDERED;
  return /^[ -~]{0,50}$/.test(order) ? order : UNORDERED;
}

export function childrenOf({ children_state }: Outline, suggestedOnly: boolean): SpaceChild[] {
  return children_state
    .filter(({ content }) => asArray(content.via).length > 0)
    .filter(({ content }) => !suggestedOnly || content.suggested === true)
    .sort(
      (left, right) =>
        compareCodePoints(orderOf(left), orderOf(right)) ||
        left.origin_server_ts - right.origin_server_ts ||
        compareCodePoints(left.state_key, right.state_key),
    );
}

export function isOpenToAnyone({ world_readable, join_rule }: Outline): boolean {
  return world_readable === true || OPEN_JOIN_RULES.includes(join_rule);
}

/** An outline is shown to those who are in the room, or could read, join or knock. */
async function maySee(sql: Sql, outline: Outline, userId: string | undefined): Promise<boolean> {
  if (isOpenToAnyone(outline)) return true;
  if (!userId) return false;
  const membership = await membershipOf(sql, String(outline.room_id), userId);
  if (membership === 'join' || membership === 'invite') return true;
  for (const spaceId of membership === 'ban' ? [] : asArray(outline.allowed_room_ids)) {
    if ((await membershipOf(sql, String(spaceId), userId)) === 'join') return true;
  }
  return false;
}

/** From our own copy of the room if that is up to date, or else from the servers of `via`. */
export async function visibleOutline(
  server: Homeserver,
  roomId: string,
  via: string[],
  userId: string | undefined,
): Promise<Outline | undefined> {
  const { db } = server;
  const room = await findRoom(db, roomId);
  const outline =
    room && isCurrent(room)
      ? await outlineOf(db, room)
      : await fetchOutline(server, roomId, [...via, ...(await serversIn(db, roomId))]);
  return outline && (await maySee(db, outline, userId)) ? outline : undefined;
}
